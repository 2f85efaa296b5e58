import * as z from 'zod';
import { contract } from '../contract';
import { documentId, emailAddress, personName, timeZoneName } from '../fields';
import { teamMemberSchema } from './practice';

export const centreDetails = z.object({ name: personName, timezone: timeZoneName });
export const teacherInvitation = z.object({ email: emailAddress });

const teamAction = <Shape extends z.ZodRawShape>(name: string, shape: Shape) =>
  contract({
    name,
    audience: 'account',
    input: z.object({ practiceId: documentId, ...shape }),
    output: z.null(),
  });

/** Turns a private practice into a centre, or edits a centre. */
export const saveCentre = teamAction('saveCentre', centreDetails.shape);

export const switchPractice = teamAction('switchPractice', {});

/** Inviting the same address again replaces its invitation. */
export const inviteTeacher = teamAction('inviteTeacher', teacherInvitation.shape);

export const withdrawTeacherInvitation = teamAction(
  'withdrawTeacherInvitation',
  teacherInvitation.shape,
);

export const setTeamRole = teamAction('setTeamRole', {
  uid: documentId,
  role: teamMemberSchema.shape.role,
});

/** With the caller's own uid, this is leaving. */
export const removeFromTeam = teamAction('removeFromTeam', { uid: documentId });
