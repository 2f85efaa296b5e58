import { hasActivePlan } from '@/domain/organisation/practice';
import { seesTeam } from '@/domain/organisation/staff';
import { isTaughtBy } from '@/domain/sharing/board';
import { db } from '../lib/admin';
import { writeEach } from '../lib/bulk';
import { finishAll } from '../lib/finishAll';
import { defineFollowUp } from '../lib/followUps';
import { findBoard } from '../lib/rows';
import { findStaff } from '../lib/staff';
import { activeCodes, closeCode, listCodes, revokeCode } from './codes';
import { dismissAll, listMembers } from './members';

// The rules check the team and the plan on every request, so access ends with them. These also
// close boards that are open, and delete the copies on the person's devices.

const memberships = () => db.collectionGroup('members');
const staffIn = (practiceId: string) => memberships().where('practiceId', '==', practiceId);
const codesIn = (practiceId: string) =>
  listCodes(activeCodes().where('practiceId', '==', practiceId));

/** For a teacher who is off the team. Revokes the codes they made, and closes those they saw. */
export async function removeTeacherFromBoards(practiceId: string, uid: string): Promise<void> {
  const withdrawals = (await codesIn(practiceId)).map(async (code) => {
    if (code.createdBy === uid) return revokeCode(code);
    const board = await findBoard(code.boardId);
    const couldRead = code.formerTeacherIds.includes(uid) || (board && isTaughtBy(board, uid));
    if (couldRead) await writeEach([code], closeCode);
  });
  await finishAll(withdrawals);
  await dismissAll(await listMembers(staffIn(practiceId).where('uid', '==', uid)));
}

/** For when someone stops being an admin, who could read every code of the centre. */
export const closeCentreCodes = defineFollowUp('centreCodes', async (practiceId) =>
  writeEach(await codesIn(practiceId), closeCode),
);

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
