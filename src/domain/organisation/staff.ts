import * as z from 'zod';
import { hasActivePlan, planStateOf, practiceSchema, teamMemberSchema } from './practice';

/** One person at work in one practice. firestore.rules draws the same lines for reading. */
export const staffSchema = z.object({ practice: practiceSchema, member: teamMemberSchema });
export type Staff = z.infer<typeof staffSchema>;

/** An independent tutor is the admin of their own practice. Only admins touch its ledger. */
export const isAdmin = ({ member }: Staff) => member.role === 'admin';

export const runsCentre = (staff: Staff) => isAdmin(staff) && staff.practice.isCentre;

/** May read other teachers' students, lessons and records. */
export const seesTeam = (staff: Staff) =>
  isAdmin(staff) && ['active', 'past_due'].includes(planStateOf(staff.practice));

/** May also change them, and the team. */
export const managesTeam = (staff: Staff) => isAdmin(staff) && hasActivePlan(staff.practice);

export const maySee = (staff: Staff, teacherIds: readonly string[]) =>
  teacherIds.includes(staff.member.id) || seesTeam(staff);

export const mayChange = (staff: Staff, teacherIds: readonly string[]) =>
  teacherIds.includes(staff.member.id) || managesTeam(staff);

/** May start, change, cancel and wrap up a lesson. Screens show only one practice's data. */
export const mayRun = (staff: Staff | null, lesson: { practiceId: string; teacherId: string }) =>
  staff?.practice.id === lesson.practiceId && mayChange(staff, [lesson.teacherId]);
