import { hasActivePlan } from '@/domain/organisation/practice';
import { seesTeam } from '@/domain/organisation/staff';
import { db } from '../lib/admin';
import { findStaff } from '../lib/staff';
import { activeCodes, revokeCodes } from './codes';
import { dismissAll, listMembers } from './members';

// The rules check the team and the plan on every request, so access ends with them. These also
// close boards that are open, and delete the copies on the person's devices.

const memberships = () => db.collectionGroup('members');
const staffIn = (practiceId: string) => memberships().where('practiceId', '==', practiceId);

/** Call this once a teacher is off the team. */
export async function removeTeacherFromBoards(practiceId: string, uid: string): Promise<void> {
  await revokeCodes(
    activeCodes().where('practiceId', '==', practiceId).where('createdBy', '==', uid),
  );
  await dismissAll(await listMembers(staffIn(practiceId).where('uid', '==', uid)));
}

/** Call this once a change of plan, or of someone's role, is saved. */
export async function reviewTeamAccess(practiceId: string): Promise<void> {
  const visitors = await listMembers(staffIn(practiceId).where('via', 'in', ['admin', 'team']));
  for (const uid of new Set(visitors.map((member) => member.uid))) {
    const staff = await findStaff(uid, practiceId);
    const holds = (via: string) =>
      staff && (via === 'admin' ? seesTeam(staff) : hasActivePlan(staff.practice));
    await dismissAll(visitors.filter((member) => member.uid === uid && !holds(member.via)));
  }
}

/** Call this when an account is deleted. */
export async function removeFromAllBoards(uid: string): Promise<void> {
  await dismissAll(await listMembers(memberships().where('uid', '==', uid)));
}
