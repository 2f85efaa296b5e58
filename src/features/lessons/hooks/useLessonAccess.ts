import type { Lesson } from '@/domain/lessons/lesson';
import { mayRun } from '@/domain/organisation/staff';
import { attendedBy, taughtBy, type LessonScope } from '@/services/api/lessons.api';
import { useAccount } from '@/state/session';

/** The lessons that the viewer teaches or attends. Null while their address is unconfirmed. */
export function useOwnScope(): LessonScope | null {
  const { uid, staff, emailVerified } = useAccount();
  if (staff) return taughtBy(staff.practice.id, uid);
  return emailVerified ? attendedBy(uid) : null;
}

export function useMayRun(): (lesson: Lesson) => boolean {
  const { staff } = useAccount();
  return (lesson) => mayRun(staff, lesson);
}
