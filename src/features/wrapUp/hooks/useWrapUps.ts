import type { Loadable } from '@/components';
import type { WrapUp } from '@/domain/wrapUp/wrapUp';
import { useLiveDocument, useLiveList } from '@/services/api/hooks';
import { attendedBy, taughtBy, visibleTo } from '@/services/api/lessons.api';
import { latestHomework, lessonNotesOf, wrapUpsOfLesson } from '@/services/api/wrapUp.api';
import { useAccount, type Account } from '@/state/session';

const MOST_HOMEWORK = 20;

function scopeOf({ uid, staff, emailVerified }: Account) {
  if (staff) return visibleTo(staff);
  return emailVerified ? attendedBy(uid) : null;
}

/** One for each of the lesson's students whom the viewer may see. */
export function useWrapUpsOf(lessonId: string): Loadable<WrapUp[]> {
  const scope = scopeOf(useAccount());
  return useLiveList(scope && wrapUpsOfLesson(scope, lessonId));
}

/** The viewer's own notes on a lesson. Empty if they have none, as a family never has. */
export function usePrivateNotes(lessonId: string): Loadable<string> {
  const { uid, staff } = useAccount();
  const { data, error, refetch } = useLiveDocument(staff && lessonNotesOf(uid, lessonId));
  const loading = staff !== null && data === undefined;
  return { data: loading ? undefined : (data?.text ?? ''), error, refetch };
}

function homeworkScope(account: Account, studentId?: string) {
  const scope = scopeOf(account);
  if (studentId) return scope && [...scope, ['studentId', '==', studentId] as const];
  return account.staff ? taughtBy(account.staff.practice.id, account.uid) : scope;
}

/** One student's homework, or else all that the viewer has set or been set. */
export function useHomework(studentId?: string): Loadable<WrapUp[]> {
  const scope = homeworkScope(useAccount(), studentId);
  return useLiveList(scope && latestHomework(scope, MOST_HOMEWORK));
}
