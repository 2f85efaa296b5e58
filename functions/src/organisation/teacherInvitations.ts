import { AppError } from '@/domain/errors';
import * as contracts from '@/domain/organisation/contracts';
import { teamPath } from '@/domain/organisation/practice';
import { sendTeamInvitation, withdrawTeamInvitation } from './invitations';
import { db } from '../lib/admin';
import { implement } from '../lib/implement';
import { assertManagesTeam, requireStaff } from '../lib/staff';
import { SENDS_MAIL } from '../mail/send';

export const inviteTeacher = implement(
  contracts.inviteTeacher,
  async ({ practiceId, email }, caller) => {
    const staff = await requireStaff(caller.uid, practiceId);
    assertManagesTeam(staff);
    // Otherwise someone who registered another person's address could leave an admin behind in it.
    if (!caller.emailVerified) throw new AppError('confirmBeforeInviting');
    const members = await db.collection(teamPath(practiceId)).where('email', '==', email).get();
    if (!members.empty) throw new AppError('alreadyOnTeam');
    await sendTeamInvitation(staff.practice, email);
  },
  SENDS_MAIL,
);

export const withdrawTeacherInvitation = implement(
  contracts.withdrawTeacherInvitation,
  async ({ practiceId, email }, { uid }) => {
    assertManagesTeam(await requireStaff(uid, practiceId));
    await withdrawTeamInvitation(practiceId, email);
  },
);
