import * as contracts from '@/domain/organisation/contracts';
import { runWithFollowUps } from '../lib/followUps';
import { implement } from '../lib/implement';
import { assertManagesTeam, requireStaff } from '../lib/staff';
import { assertAnotherAdmin } from '../lib/teamAdmins';
import { dropFromTeam } from './leaveCentre';

export const removeFromTeam = implement(contracts.removeFromTeam, async (input, caller) => {
  const { practiceId, uid } = input;
  await runWithFollowUps(async (transaction) => {
    const staff = await requireStaff(caller.uid, practiceId, transaction);
    // Anyone may leave, whatever the plan.
    if (uid !== caller.uid) assertManagesTeam(staff);
    await assertAnotherAdmin(transaction, practiceId, uid);
    await dropFromTeam(transaction, practiceId, uid);
  });
});
