import * as logger from 'firebase-functions/logger';
import { boardPath, boardSchema } from '@/domain/sharing/board';
import { inviteCodePath, type InviteCode } from '@/domain/sharing/inviteCode';
import { changeMarksPath, MARK_INTERVAL_MS, SETTLING_MS } from '@/domain/sync/edit';
import { db } from '../lib/admin';
import { findRow } from '../lib/documents';
import { noteChanges } from './changeMarks';
import { activeCodes, expiryOf, listCodes, retireCode } from './codes';
import { packBoard } from './packBoard';

const MOST_A_SWEEP = 500;
/** A board is packed in memory, so only a few at a time. */
const AT_ONCE = 4;

/** One item's failure is logged, and holds up no other. */
async function workThrough<Item>(items: Iterable<Item>, work: (item: Item) => Promise<void>) {
  const waiting = [...items].values();
  const worker = async () => {
    for (const item of waiting) await work(item).catch(logger.error);
  };
  await Promise.all(Array.from({ length: AT_ONCE }, worker));
}

async function expireCode(code: InviteCode, now: Date): Promise<void> {
  const expiresAt = await expiryOf(code, now);
  if (expiresAt <= now) return retireCode(code, { expiresAt });
  await db.doc(inviteCodePath(code.code)).update({ expiresAt });
}

async function packIfIdle(boardId: string, settled: Date, idleSince: Date): Promise<void> {
  const board = await findRow(boardSchema, boardPath(boardId));
  if (!board) return db.recursiveDelete(db.collection(changeMarksPath(boardId)));
  const { marks, changedAt } = await noteChanges(board);
  if (changedAt > idleSince.getTime()) return;
  await packBoard(board, settled);
  // A mark that was renewed meanwhile fails its precondition, and stays for the next packing.
  await Promise.allSettled(
    marks.map((mark) => mark.ref.delete({ lastUpdateTime: mark.updateTime })),
  );
}

export async function sweepBoards(now: Date): Promise<void> {
  const due = await listCodes(activeCodes().where('expiresAt', '<=', now).limit(MOST_A_SWEEP));
  await workThrough(due, (code) => expireCode(code, now));

  const settled = new Date(now.getTime() - SETTLING_MS);
  // Edits can follow a mark for as long as the writer waits before renewing it.
  const idleSince = new Date(settled.getTime() - MARK_INTERVAL_MS);
  const idle = db.collectionGroup('changeMarks').where('at', '<=', idleSince).limit(MOST_A_SWEEP);
  const boardIds = (await idle.get()).docs.flatMap(({ ref }) => ref.parent.parent?.id ?? []);
  await workThrough(new Set(boardIds), (boardId) => packIfIdle(boardId, settled, idleSince));
}
