import { profilePath } from '@/domain/accounts/profile';
import { AppError } from '@/domain/errors';
import * as contracts from '@/domain/organisation/contracts';
import { teamMemberPath } from '@/domain/organisation/practice';
import { isAdmin } from '@/domain/organisation/staff';
import { closeCentreCodes, reviewTeamAccess } from '../boards/staffAccess';
import { db } from '../lib/admin';
import { runWithFollowUps } from '../lib/followUps';
import { implement } from '../lib/implement';
import { requireProfile } from '../lib/rows';
import { assertManagesTeam, findStaff, requireStaff } from '../lib/staff';
import { assertAnotherAdmin } from '../lib/teamAdmins';
import { workingIn } from './workplace';

export const setTeamRole = implement(contracts.setTeamRole, async (input, caller) => {
  const { practiceId, uid, role } = input;
  await runWithFollowUps(async (transaction) => {
    const staff = await requireStaff(caller.uid, practiceId, transaction);
    assertManagesTeam(staff);
    const profile = await requireProfile(uid, transaction);
    const colleague = await findStaff(uid, practiceId, transaction);
    if (!colleague) throw new AppError('notFound');
    if (isAdmin(colleague) && role === 'teacher') {
      await assertAnotherAdmin(transaction, practiceId, uid);
      closeCentreCodes.after(transaction, [practiceId]);
    }

    transaction.update(db.doc(teamMemberPath(practiceId, uid)), { role });
    if (profile.practiceId === practiceId) {
      transaction.update(db.doc(profilePath(uid)), workingIn(staff.practice, role));
    }
  });
  await reviewTeamAccess(practiceId);
});
