import { isDeepStrictEqual } from 'node:util';
import { FieldValue } from 'firebase-admin/firestore';
import * as contracts from '@/domain/sharing/contracts';
import { memberPath, type Member } from '@/domain/sharing/member';
import { roomPath } from '@/domain/sharing/seats';
import { db } from '../lib/admin';
import { implement, type Caller } from '../lib/implement';
import { requireProfile } from '../lib/rows';
import { findBoardAccess, requireBoardAccess } from './access';
import { noteChanges } from './changeMarks';
import { CROWDED, leaseSeat } from './seats';

const admit = (boardId: string, caller: Caller, seated: boolean) =>
  db.runTransaction(async (transaction) => {
    const { uid } = caller;
    const { grant, member: before } = await requireBoardAccess(
      boardId,
      caller,
      'view',
      transaction,
    );
    const name = before?.via === 'code' ? before.name : (await requireProfile(uid)).displayName;
    const member: Member = { ...grant, uid, boardId, name };
    if (seated) await leaseSeat(transaction, member);
    if (!isDeepStrictEqual(member, before))
      transaction.set(db.doc(memberPath(boardId, uid)), member);
  }, CROWDED);

async function leave(boardId: string, caller: Caller): Promise<void> {
  const access = await findBoardAccess(boardId, caller);
  if (!access) return;
  const seats = { [caller.uid]: FieldValue.delete() };
  await db.doc(roomPath(boardId)).set({ seats }, { merge: true });
  await noteChanges(access.board);
}

export const enterBoard = implement(contracts.enterBoard, async ({ boardId, seat }, caller) => {
  await (seat === 'leave' ? leave(boardId, caller) : admit(boardId, caller, seat === 'take'));
  return { now: new Date() };
});
