import type { Transaction } from 'firebase-admin/firestore';
import { profilePath } from '@/domain/accounts/profile';
import { teamMemberPath } from '@/domain/organisation/practice';
import { isAdmin } from '@/domain/organisation/staff';
import { closeCentreCodes, removeTeacherFromBoards } from '../boards/staffAccess';
import { db } from '../lib/admin';
import { defineFollowUp, runWithFollowUps } from '../lib/followUps';
import { requireProfile } from '../lib/rows';
import { findStaff } from '../lib/staff';
import { changeContacts, contactsWith } from '../people/contacts';
import { openPractice } from './openPractice';
import { workingIn } from './workplace';

/** Closes a former teacher's boards and codes, and frees their students for someone else. */
const handBackWork = defineFollowUp('formerTeacher', async (practiceId, uid) => {
  if (await findStaff(uid, practiceId)) return;
  await removeTeacherFromBoards(practiceId, uid);
  await changeContacts(async (transaction) =>
    (await contactsWith('practiceId', practiceId, transaction))
      .filter(({ teacherIds }) => teacherIds.includes(uid))
      .map((contact) => ({
        ...contact,
        teacherIds: contact.teacherIds.filter((id) => id !== uid),
      })),
  );
});

/** Ends a teacher's access. A founder whose only practice became this centre gets a new one. */
export async function dropFromTeam(transaction: Transaction, practiceId: string, uid: string) {
  const profile = await requireProfile(uid, transaction);
  const leaver = await findStaff(uid, practiceId, transaction);
  if (!leaver) return;
  const kept = profile.practiceIds.filter((id) => id !== practiceId);
  const other = kept[0] ? await findStaff(uid, kept[0], transaction) : null;
  const next = other?.practice ?? { id: openPractice(transaction, profile), isCentre: false };

  transaction.delete(db.doc(teamMemberPath(practiceId, uid)));
  transaction.update(db.doc(profilePath(uid)), {
    practiceIds: other ? kept : [next.id],
    ...(profile.practiceId === practiceId && workingIn(next, other?.member.role ?? 'admin')),
  });
  handBackWork.after(transaction, [practiceId, uid]);
  if (isAdmin(leaver)) closeCentreCodes.after(transaction, [practiceId]);
}

export const leaveCentre = (practiceId: string, uid: string) =>
  runWithFollowUps((transaction) => dropFromTeam(transaction, practiceId, uid));
