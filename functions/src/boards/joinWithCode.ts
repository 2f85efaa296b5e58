import { randomUUID } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import type { CallableRequest } from 'firebase-functions/https';
import { AppError } from '@/domain/errors';
import * as contracts from '@/domain/sharing/contracts';
import { inviteCodePath, inviteCodeSchema, type InviteCode } from '@/domain/sharing/inviteCode';
import { GUEST_PREFIX, memberPath, type Member } from '@/domain/sharing/member';
import { auth, db } from '../lib/admin';
import { findRow, requireRow } from '../lib/documents';
import { implement, type Caller } from '../lib/implement';
import { requireBoard } from '../lib/rows';
import { sha256 } from '../lib/sha256';
import { addressOf, spend } from '../lib/throttle';
import { findBoardAccess } from './access';
import { expiryOf } from './codes';
import { findMember, membersOf } from './members';
import { removedAt } from './removals';
import { CROWDED, leaseSeat } from './seats';

/** Enough for a class behind one address to mistype, and nothing against 2^40 codes. */
const WRONG_GUESSES = { action: 'join', most: 40, minutes: 10 };

/** Seats are given back, so without this one visitor could make members without end. */
const MOST_JOINS_A_CODE = 100;

async function lookUp(code: string, request: CallableRequest): Promise<InviteCode> {
  const guess = await spend(WRONG_GUESSES, addressOf(request));
  const found = await findRow(inviteCodeSchema, inviteCodePath(code));
  if (!found) throw new AppError('codeInvalid');
  await guess.refund();
  return found;
}

const isAccount = (caller: Caller | null): caller is Caller => caller?.guestBoardId === null;

function uidFor({ boardId, studentId }: InviteCode, caller: Caller | null): string {
  if (studentId && isAccount(caller)) throw new AppError('codeIsPersonal');
  if (studentId) return GUEST_PREFIX + sha256(`${boardId}/${studentId}`).slice(0, 32);
  if (caller && (caller.guestBoardId ?? boardId) === boardId) return caller.uid;
  return GUEST_PREFIX + randomUUID();
}

async function isClosedTo(uid: string, code: InviteCode): Promise<boolean> {
  const [removed, joined] = await Promise.all([
    removedAt(code.boardId, uid),
    membersOf(code.boardId).where('inviteId', '==', code.inviteId).count().get(),
  ]);
  const wasRemovedSince = removed !== null && removed > code.createdAt;
  return code.closed || wasRemovedSince || joined.data().count >= MOST_JOINS_A_CODE;
}

async function newMember(
  transaction: Transaction,
  code: InviteCode,
  caller: Caller | null,
  name: string,
): Promise<Member> {
  const { boardId, inviteId } = code;
  const uid = uidFor(code, caller);
  if (await isClosedTo(uid, code)) throw new AppError('codeClosed');
  const onAnotherDevice = code.studentId && (await findMember(boardId, uid, transaction));
  if (onAnotherDevice) return onAnotherDevice;
  const { defaultScope: scope } = await requireBoard(boardId, transaction);
  const byCode = { via: 'code', practiceId: null, inviteId, joinedAt: new Date() } as const;
  return { uid, boardId, name, role: 'guest', scope, ...byCode };
}

/** Joining never changes the place that someone has already. */
async function memberFor(
  transaction: Transaction,
  code: InviteCode,
  caller: Caller | null,
  name: string,
): Promise<Member> {
  const { boardId } = code;
  const access = caller && (await findBoardAccess(boardId, caller, transaction));
  if (!access) return newMember(transaction, code, caller, name);
  return { ...access.grant, uid: caller.uid, boardId, name: access.member?.name ?? name };
}

export const joinWithCode = implement(contracts.joinWithCode, async (input, caller, request) => {
  const now = new Date();
  const found = await lookUp(input.code, request);
  const hasExpired = (await expiryOf(found, now)) <= now;

  const { uid, boardId, inviteId } = await db.runTransaction(async (transaction) => {
    // Read again, so that a revocation either stops this join or sweeps its member away.
    const code = await requireRow(inviteCodeSchema, inviteCodePath(found.code), transaction);
    if (code.revoked) throw new AppError('codeRevoked');
    if (hasExpired || !code.active) throw new AppError('codeExpired');
    const member = await memberFor(transaction, code, caller, input.displayName);
    await leaseSeat(transaction, member);
    transaction.set(db.doc(memberPath(member.boardId, member.uid)), member);
    return member;
  }, CROWDED);

  const claims = { boardId, guest: true, ...(found.studentId && { inviteId }) };
  return {
    boardId,
    lessonId: found.lessonId,
    token: isAccount(caller) ? null : await auth.createCustomToken(uid, claims),
  };
});
