import type { Transaction } from 'firebase-admin/firestore';
import { AppError } from '@/domain/errors';
import { hasActivePlan } from '@/domain/organisation/practice';
import { managesTeam, seesTeam, type Staff } from '@/domain/organisation/staff';
import { isTaughtBy, type Board } from '@/domain/sharing/board';
import type { Member } from '@/domain/sharing/member';
import type { Caller } from '../lib/implement';
import { findBoard } from '../lib/rows';
import { findStaff } from '../lib/staff';
import { findMember } from './members';
import { familyRoleOf } from './people';
import { removedAt } from './removals';

type Grant = Pick<Member, 'role' | 'scope' | 'via' | 'practiceId' | 'inviteId'>;

const RUNS = { role: 'teacher', scope: 'all' } as const;
const LOOKS = { role: 'colleague', scope: 'view' } as const;

function staffGrant(board: Board, staff: Staff): Grant | null {
  const team = { practiceId: staff.practice.id, inviteId: null };
  if (isTaughtBy(board, staff.member.id)) return { ...team, ...RUNS, via: 'owner' };
  if (seesTeam(staff)) return { ...team, ...(managesTeam(staff) ? RUNS : LOOKS), via: 'admin' };
  const isShared = board.sharedWithTeam && hasActivePlan(staff.practice);
  return isShared ? { ...team, ...LOOKS, via: 'team' } : null;
}

async function familyGrant(board: Board, caller: Caller, within?: Transaction) {
  const role = caller.emailVerified && familyRoleOf(board, caller.uid);
  if (!role || (await removedAt(board.id, caller.uid, within))) return null;
  const scope = role === 'student' ? board.defaultScope : 'view';
  return { role, scope, via: 'family', practiceId: null, inviteId: null } satisfies Grant;
}

/** A notebook's guest keeps one uid through every code, so their token also names the code. */
const isGuestOf = (member: Member, { guestBoardId, guestInviteId }: Caller) =>
  member.boardId === guestBoardId && member.inviteId === (guestInviteId ?? member.inviteId);

async function grantFor(
  board: Board,
  member: Member | null,
  caller: Caller,
  within?: Transaction,
): Promise<Grant | null> {
  if (caller.guestBoardId) return member && isGuestOf(member, caller) ? member : null;
  if (!board.practiceId) {
    const isOwner = board.ownerId === caller.uid;
    return isOwner ? { ...RUNS, via: 'owner', practiceId: null, inviteId: null } : null;
  }
  // What staff may do follows the team and the plan as they are now, never a stored membership.
  const staff = await findStaff(caller.uid, board.practiceId, within);
  const kept = member?.practiceId === null ? member : null;
  return (staff && staffGrant(board, staff)) ?? kept ?? familyGrant(board, caller, within);
}

/** What the caller may do on a board, whether or not they have entered it yet. */
export async function findBoardAccess(boardId: string, caller: Caller, within?: Transaction) {
  const [board, member] = await Promise.all([
    findBoard(boardId, within),
    findMember(boardId, caller.uid, within),
  ]);
  const grant = board && (await grantFor(board, member, caller, within));
  return board && grant && { board, grant, member };
}

const NEEDS = {
  view: () => true,
  draw: ({ scope }: Grant) => scope !== 'view',
  teach: ({ role }: Grant) => role === 'teacher',
};

export async function requireBoardAccess(
  boardId: string,
  caller: Caller,
  need: keyof typeof NEEDS,
  within?: Transaction,
) {
  const access = await findBoardAccess(boardId, caller, within);
  if (access && NEEDS[need](access.grant)) return access;
  throw new AppError(access?.grant.via === 'admin' ? 'planInactive' : 'notAllowed');
}
