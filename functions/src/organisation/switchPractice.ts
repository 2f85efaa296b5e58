import { profilePath } from '@/domain/accounts/profile';
import * as contracts from '@/domain/organisation/contracts';
import { db } from '../lib/admin';
import { implement } from '../lib/implement';
import { requireStaff } from '../lib/staff';
import { workingIn } from './workplace';

export const switchPractice = implement(contracts.switchPractice, ({ practiceId }, { uid }) =>
  db.runTransaction(async (transaction) => {
    const { practice, member } = await requireStaff(uid, practiceId, transaction);
    transaction.update(db.doc(profilePath(uid)), workingIn(practice, member.role));
  }),
);
