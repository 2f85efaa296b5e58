import { profilePath } from '@/domain/accounts/profile';
import { AppError } from '@/domain/errors';
import * as contracts from '@/domain/organisation/contracts';
import { teamMemberPath } from '@/domain/organisation/practice';
import { requireProfile } from '../accounts/profiles';
import { reviewTeamAccess } from '../boards/staffAccess';
import { db } from '../lib/admin';
import { implement } from '../lib/implement';
import { assertManagesTeam, requireStaff } from '../lib/staff';
import { assertAnotherAdmin } from './admins';
import { workingIn } from './workplace';

export const setTeamRole = implement(contracts.setTeamRole, async (input, caller) => {
  const { practiceId, uid, role } = input;
  await db.runTransaction(async (transaction) => {
    const staff = await requireStaff(caller.uid, practiceId, transaction);
    assertManagesTeam(staff);
    const profile = await requireProfile(uid, transaction);
    if (!profile.practiceIds.includes(practiceId)) throw new AppError('notFound');
    if (role === 'teacher') await assertAnotherAdmin(transaction, practiceId, uid);

    transaction.update(db.doc(teamMemberPath(practiceId, uid)), { role });
    if (profile.practiceId === practiceId) {
      transaction.update(db.doc(profilePath(uid)), workingIn(staff.practice, role));
    }
  });
  await reviewTeamAccess(practiceId);
});
