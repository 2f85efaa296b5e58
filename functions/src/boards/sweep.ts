import { inviteCodePath, type InviteCode } from '@/domain/sharing/inviteCode';
import { changeMarksPath, MARK_INTERVAL_MS, SETTLING_MS } from '@/domain/sync/edit';
import { db } from '../lib/admin';
import { findBoard } from '../lib/rows';
import { MOST_A_SWEEP, workThrough } from '../lib/workThrough';
import { noteChanges } from './changeMarks';
import { activeCodes, expiryOf, listCodes, retireCode } from './codes';
import { packBoard } from './packBoard';

async function expireCode(code: InviteCode, now: Date): Promise<void> {
  const expiresAt = await expiryOf(code, now);
  if (expiresAt <= now) return retireCode(code, { expiresAt });
  await db.doc(inviteCodePath(code.code)).update({ expiresAt });
}

async function packIfIdle(boardId: string, settled: Date, idleSince: Date): Promise<void> {
  const board = await findBoard(boardId);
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
