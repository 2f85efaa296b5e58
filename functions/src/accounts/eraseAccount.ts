import { profilePath } from '@/domain/accounts/profile';
import { AppError } from '@/domain/errors';
import { planStateOf, teamPath } from '@/domain/organisation/practice';
import { removeFromAllBoards } from '../boards/staffAccess';
import { auth, db } from '../lib/admin';
import { findProfile } from '../lib/rows';
import { requireStaff } from '../lib/staff';
import { destroyBoards } from '../library/destroyBoard';
import { leaveCentre } from '../organisation/leaveCentre';
import { anonymised, changeContacts, contactsWith } from '../people/contacts';
import { closePractice, FORMER_TEACHER } from './closePractice';
import { lessonsTaughtBy, renameOnLessons } from './profiles';

const practicesOf = async (uid: string) => (await findProfile(uid))?.practiceIds ?? [];

/** Whether colleagues will carry the practice on. Refuses to strand them, or a running plan. */
async function outlives(uid: string, practiceId: string): Promise<boolean> {
  const { practice } = await requireStaff(uid, practiceId);
  const team = await db.collection(teamPath(practiceId)).get();
  const colleagues = team.docs.filter(({ id }) => id !== uid);
  if (colleagues.some((colleague) => colleague.get('role') === 'admin')) return true;
  const centre = practice.name;
  if (colleagues.length > 0) throw new AppError('centreNeedsAdmin', { centre });
  const isPaidFor = ['active', 'past_due'].includes(planStateOf(practice));
  if (isPaidFor) throw new AppError('planStillRunning', { centre });
  return false;
}

async function retire(uid: string) {
  const live = await lessonsTaughtBy(uid).where('state', '==', 'live').get();
  const practiceIds = await practicesOf(uid);
  if (live.docs.some((lesson) => practiceIds.includes(lesson.get('practiceId')))) {
    throw new AppError('lessonStillLive');
  }
  const lasting = await Promise.all(practiceIds.map((id) => outlives(uid, id)));

  for (const id of practiceIds.filter((_, index) => lasting[index])) await leaveCentre(id, uid);
  for (const id of await practicesOf(uid)) await closePractice(id, uid);
  await renameOnLessons(uid, FORMER_TEACHER);
}

/**
 * Removes a person. Records and transactions hold only ids, so they stay as they are. The login
 * goes last, so that an attempt which fails halfway can be made again.
 */
export async function eraseAccount(uid: string): Promise<void> {
  await retire(uid);
  await changeContacts(async (transaction) =>
    (await contactsWith('userId', uid, transaction)).map(anonymised),
  );
  await destroyBoards(
    db.collection('boards').where('practiceId', '==', null).where('ownerId', '==', uid),
  );
  await removeFromAllBoards(uid);
  await db.recursiveDelete(db.doc(profilePath(uid)));
  await auth.deleteUser(uid);
}
