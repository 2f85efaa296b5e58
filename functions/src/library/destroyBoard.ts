import type { Query } from 'firebase-admin/firestore';
import { boardPath } from '@/domain/sharing/board';
import { membersPath } from '@/domain/sharing/member';
import { db } from '../lib/admin';
import { releaseAssets } from '../media/releaseAssets';
import { codesOfBoard, revokeCodes } from '../boards/codes';

/** The caller has checked that they may. */
export async function destroyBoard(boardId: string): Promise<void> {
  await revokeCodes(codesOfBoard(boardId));
  // Members go first, so that nobody writes behind the deletion.
  await db.recursiveDelete(db.collection(membersPath(boardId)));
  await releaseAssets(boardId);
  await db.recursiveDelete(db.doc(boardPath(boardId)));
}

const BOARDS_AT_ONCE = 20;

export async function destroyBoards(boards: Query): Promise<void> {
  const { docs } = await boards.select().limit(BOARDS_AT_ONCE).get();
  await Promise.all(docs.map(({ id }) => destroyBoard(id)));
  if (docs.length === BOARDS_AT_ONCE) await destroyBoards(boards);
}
