import * as contracts from '@/domain/accounts/contracts';
import { profilePath } from '@/domain/accounts/profile';
import { practicePath, teamMemberPath } from '@/domain/organisation/practice';
import { contactPath } from '@/domain/people/contact';
import { db } from '../lib/admin';
import { implement } from '../lib/implement';
import { requireProfile } from '../lib/rows';
import { findStaff } from '../lib/staff';
import { contactsWith, spreadPracticeName } from '../people/contacts';
import { renameOnLessons } from './profiles';

/** A name or a zone also goes wherever it is copied for others to read. */
export const updateProfile = implement(contracts.updateProfile, async (changes, { uid }) => {
  const { newName, ownPractices } = await db.runTransaction(async (transaction) => {
    const before = await requireProfile(uid, transaction);
    const { displayName, timezone, reminders } = { ...before, ...changes };
    const contacts = await contactsWith('userId', uid, transaction);
    const places = await Promise.all(
      before.practiceIds.map((id) => findStaff(uid, id, transaction)),
    );
    const practices = places.flatMap((staff) => staff?.practice ?? []);
    const ownPractices = practices.filter(({ isCentre }) => !isCentre);

    transaction.update(db.doc(profilePath(uid)), { displayName, timezone, reminders });
    for (const { id } of contacts) transaction.update(db.doc(contactPath(id)), { timezone });
    for (const { id } of practices) {
      transaction.update(db.doc(teamMemberPath(id, uid)), { displayName });
    }
    for (const { id } of ownPractices) {
      transaction.update(db.doc(practicePath(id)), { name: displayName, timezone });
    }
    return { newName: displayName !== before.displayName && displayName, ownPractices };
  });

  if (!newName) return;
  await renameOnLessons(uid, newName);
  await Promise.all(ownPractices.map(({ id }) => spreadPracticeName(id, newName)));
});
