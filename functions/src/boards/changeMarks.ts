import { instant } from '@/domain/fields';
import { boardPath, type Board } from '@/domain/sharing/board';
import { changeMarksPath } from '@/domain/sync/edit';
import { db } from '../lib/admin';

/** Brings a board's place in the lists up to date with its writers' marks, and returns those. */
export async function noteChanges(board: Board) {
  const { docs: marks } = await db.collection(changeMarksPath(board.id)).get();
  const changedAt = Math.max(0, ...marks.map((mark) => instant.parse(mark.get('at')).getTime()));
  if (changedAt > board.updatedAt.getTime()) {
    await db.doc(boardPath(board.id)).update({
      updatedAt: new Date(changedAt),
      ...(board.listing === 'unused' && { listing: 'listed' }),
    });
  }
  return { marks, changedAt };
}
