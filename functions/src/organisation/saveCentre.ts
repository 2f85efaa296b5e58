import * as contracts from '@/domain/organisation/contracts';
import { db } from '../lib/admin';
import { implement } from '../lib/implement';
import { assertAdmin, assertManagesTeam, practicePath, requireStaff } from '../lib/staff';
import { workingIn } from './workplace';

export const saveCentre = implement(contracts.saveCentre, ({ practiceId, ...details }, { uid }) =>
  db.runTransaction(async (transaction) => {
    const staff = await requireStaff(uid, practiceId, transaction);
    assertAdmin(staff);
    if (staff.practice.plan === 'organisation') assertManagesTeam(staff);
    transaction.update(db.doc(practicePath(practiceId)), { ...details, isCentre: true });
    transaction.update(
      db.doc(`profiles/${uid}`),
      workingIn({ id: practiceId, isCentre: true }, 'admin'),
    );
  }),
);
