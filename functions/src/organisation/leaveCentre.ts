import type { Transaction } from 'firebase-admin/firestore';
import { profilePath } from '@/domain/accounts/profile';
import { teamMemberPath } from '@/domain/organisation/practice';
import { requireProfile } from '../accounts/profiles';
import { removeTeacherFromBoards } from '../boards/staffAccess';
import { db } from '../lib/admin';
import { findStaff } from '../lib/staff';
import { changeContacts, contactsWith } from '../people/contacts';
import { openPractice } from './openPractice';
import { workingIn } from './workplace';

/** Ends a teacher's access. A founder whose only practice became this centre gets a new one. */
export async function dropFromTeam(transaction: Transaction, practiceId: string, uid: string) {
  const profile = await requireProfile(uid, transaction);
  if (!profile.practiceIds.includes(practiceId)) return;
  const kept = profile.practiceIds.filter((id) => id !== practiceId);
  const other = kept[0] ? await findStaff(uid, kept[0], transaction) : null;
  const next = other?.practice ?? { id: openPractice(transaction, profile), isCentre: false };

  transaction.delete(db.doc(teamMemberPath(practiceId, uid)));
  transaction.update(db.doc(profilePath(uid)), {
    practiceIds: other ? kept : [next.id],
    ...(profile.practiceId === practiceId && workingIn(next, other?.member.role ?? 'admin')),
  });
}

/** Closes a former teacher's boards and codes, and frees their students for someone else. */
export async function handBackWork(practiceId: string, uid: string): Promise<void> {
  await removeTeacherFromBoards(practiceId, uid);
  await changeContacts(async (transaction) =>
    (await contactsWith('practiceId', practiceId, transaction))
      .filter(({ teacherIds }) => teacherIds.includes(uid))
      .map((contact) => ({
        ...contact,
        teacherIds: contact.teacherIds.filter((id) => id !== uid),
      })),
  );
}

export async function leaveCentre(practiceId: string, uid: string): Promise<void> {
  await db.runTransaction((transaction) => dropFromTeam(transaction, practiceId, uid));
  await handBackWork(practiceId, uid);
}
