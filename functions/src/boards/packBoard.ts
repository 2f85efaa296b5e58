import { randomUUID } from 'node:crypto';
import { boardPath, type Board, type Checkpoint } from '@/domain/sharing/board';
import { storedBytes } from '@/domain/storedBytes';
import { checkpointsPath } from '@/domain/sync/edit';
import { packVersions } from '@/domain/sync/packedVersions';
import { finish } from '@/domain/sync/steps';
import { db } from '../lib/admin';
import { findBoard } from '../lib/rows';
import { readVersionsOf } from './log';

/** False if another sweep got there first, or the board has gone. */
const switchPointer = (board: Board, checkpoint: Checkpoint) =>
  db.runTransaction(async (transaction) => {
    const latest = await findBoard(board.id, transaction);
    if (latest?.version !== board.version) return false;
    transaction.update(db.doc(boardPath(board.id)), { checkpoint, version: board.version + 1 });
    return true;
  });

/**
 * Writes a checkpoint that vouches for every edit up to `through`. The pointer moves last, so a
 * run that stops part-way changes nothing for readers.
 */
export async function packBoard(board: Board, through: Date): Promise<void> {
  const stored = db.collection(checkpointsPath(board.id));
  const parts = finish(packVersions((await readVersionsOf(board)).values()));
  const id = randomUUID();
  const version = board.version + 1;
  for (const part of parts) {
    await stored.add({ checkpointId: id, version, versions: storedBytes(part) });
  }

  const switched = await switchPointer(board, { id, parts: parts.length, through });
  const { docs } = await stored.where('version', '<=', version).select('checkpointId').get();
  const unused = docs.filter((part) => (part.get('checkpointId') === id) !== switched);
  await Promise.all(unused.map(({ ref }) => ref.delete()));
}
