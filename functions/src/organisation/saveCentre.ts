import { profilePath } from '@/domain/accounts/profile';
import * as contracts from '@/domain/organisation/contracts';
import { practicePath } from '@/domain/organisation/practice';
import { db } from '../lib/admin';
import { implement } from '../lib/implement';
import { assertAdmin, assertManagesTeam, requireStaff } from '../lib/staff';
import { spreadPracticeName } from '../people/contacts';
import { workingIn } from './workplace';

export const saveCentre = implement(contracts.saveCentre, async (input, { uid }) => {
  const { practiceId, name, timezone } = input;
  await db.runTransaction(async (transaction) => {
    const staff = await requireStaff(uid, practiceId, transaction);
    assertAdmin(staff);
    if (staff.practice.plan === 'organisation') assertManagesTeam(staff);
    const centre = { id: practiceId, isCentre: true };
    transaction.update(db.doc(practicePath(practiceId)), { name, timezone, isCentre: true });
    transaction.update(db.doc(profilePath(uid)), workingIn(centre, 'admin'));
  });
  await spreadPracticeName(practiceId, name);
});
