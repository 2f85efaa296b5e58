import { profilePath, type Profile, type ProfileChoices } from '@/domain/accounts/profile';
import { db } from '../lib/admin';
import { updateAll } from '../lib/bulk';
import type { Stored } from '../lib/documents';
import type { Caller } from '../lib/implement';
import { findProfile } from '../lib/rows';
import { openPractice } from '../organisation/openPractice';

/** The role is chosen once: for a login that has a profile, this changes nothing. */
export function ensureProfile(
  { uid, email, emailVerified }: Omit<Caller, 'guestBoardId'>,
  choices: ProfileChoices,
): Promise<void> {
  return db.runTransaction(async (transaction) => {
    if (await findProfile(uid, transaction)) return;
    const practiceId =
      choices.role === 'teacher' ? openPractice(transaction, { ...choices, id: uid, email }) : null;
    const profile: Stored<Profile> = {
      ...choices,
      email,
      emailConfirmed: emailVerified,
      orgId: null,
      parentId: null,
      practiceId,
      practiceIds: practiceId ? [practiceId] : [],
      reminders: false,
    };
    transaction.create(db.doc(profilePath(uid)), profile);
  });
}

export const lessonsTaughtBy = (uid: string) =>
  db.collection('lessons').where('teacherId', '==', uid);

export const renameOnLessons = (uid: string, teacherName: string) =>
  updateAll(lessonsTaughtBy(uid), { teacherName });
