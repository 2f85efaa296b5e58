import { FieldValue } from 'firebase-admin/firestore';
import { teamInvitationsPath } from '@/domain/accounts/links';
import { profilePath } from '@/domain/accounts/profile';
import { practicePath, teamMemberPath } from '@/domain/organisation/practice';
import { contactPath } from '@/domain/people/contact';
import { destroyBoards } from '../library/destroyBoard';
import { db } from '../lib/admin';
import { deleteAll, updateAll, writeEach } from '../lib/bulk';
import { anonymised, contactsWith } from '../people/contacts';

export const FORMER_TEACHER = 'Former teacher';

/** A family with a login keeps its own names, so that it can still read its records. */
async function retireContacts(practiceId: string) {
  await writeEach(await contactsWith('practiceId', practiceId), (transaction, contact) => {
    const { id, ...fields } = contact.viewerIds.length > 0 ? contact : anonymised(contact);
    const retired = { practiceName: FORMER_TEACHER, packageId: null, invitedAt: null };
    transaction.set(db.doc(contactPath(id)), { ...fields, ...retired, archived: true });
  });
}

/** Deletes the work of a practice whose only teacher is leaving, and keeps its ledgers. */
export async function closePractice(practiceId: string, uid: string): Promise<void> {
  const its = (name: string) => db.collection(name).where('practiceId', '==', practiceId);
  await destroyBoards(its('boards'));
  await deleteAll(its('lessons').where('state', 'in', ['scheduled', 'cancelled']));
  await Promise.all([
    // A title often names the student.
    updateAll(its('lessons'), { title: 'Lesson' }),
    deleteAll(its('wrapUps')),
    deleteAll(its('ratePackages')),
    deleteAll(db.collection(teamInvitationsPath(practiceId))),
    retireContacts(practiceId),
  ]);
  await db
    .batch()
    .update(db.doc(practicePath(practiceId)), { name: FORMER_TEACHER })
    .delete(db.doc(teamMemberPath(practiceId, uid)))
    .update(db.doc(profilePath(uid)), { practiceIds: FieldValue.arrayRemove(practiceId) })
    .commit();
}
