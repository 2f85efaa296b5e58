import type { Lesson } from '@/domain/lessons/lesson';
import { mayChange } from '@/domain/organisation/staff';
import { attendedBy, taughtBy, type LessonScope } from '@/services/api/lessons.api';
import { useAccount } from '@/state/session';

/** The lessons that the viewer teaches or attends. Null while their address is unconfirmed. */
export function useOwnScope(): LessonScope | null {
  const { uid, staff, emailVerified } = useAccount();
  if (staff) return taughtBy(staff.practice.id, uid);
  return emailVerified ? attendedBy(uid) : null;
}

/** Says whether the viewer may start, change and cancel a lesson. */
export function useMayRun(): (lesson: Lesson) => boolean {
  const { staff } = useAccount();
  return ({ practiceId, teacherId }) =>
    staff?.practice.id === practiceId && mayChange(staff, [teacherId]);
}
