import type { Checkpoint } from '@/domain/sharing/board';
import { SETTLING_MS, type StoredEdit } from '@/domain/sync/edit';
import { editsAfter, partsOfCheckpoint, type HeardEdit } from '../../api/sync.api';
import type { ListSnapshot, Unsubscribe } from '../../firebase/database';
import type { BoardCopy } from '../device/boardCopy';
import type { BoardContext } from '../surroundings';

interface FeedListener {
  /** Resolves once these edits, and all heard before them, are merged. */
  hear(edits: readonly StoredEdit[]): Promise<void>;
  onCurrent(current: boolean): void;
  onError(): void;
}

const WORTH_SHEDDING_BYTES = 100_000;

/** Listening afresh reads the unsettled edits again, so it waits until they are a small share. */
function isMostlySettled(edits: readonly StoredEdit[], cursor: number): boolean {
  const bytes = { settled: 0, unsettled: 0 };
  for (const { at, elements } of edits) {
    bytes[at.getTime() <= cursor ? 'settled' : 'unsettled'] += elements.length;
  }
  return bytes.settled > Math.max(WORTH_SHEDDING_BYTES, 5 * bytes.unsettled);
}

async function readCheckpoint(context: BoardContext, copy: BoardCopy, checkpoint: Checkpoint) {
  const parts = await context.database.list(partsOfCheckpoint(context.boardId, checkpoint.id));
  if (parts.length !== checkpoint.parts) throw new Error('The checkpoint has just been replaced.');
  await copy.takeCheckpoint(parts, checkpoint.through.getTime());
}

/** Keeps a copy up to date: the checkpoint if it has nothing yet, then every edit past its cursor. */
export function followEdits(
  context: BoardContext,
  copy: BoardCopy,
  checkpoint: Checkpoint | null,
  listener: FeedListener,
): Unsubscribe {
  let stopped = false;
  let stopListening: Unsubscribe | undefined;
  const fail = () => stopped || listener.onError();

  async function take({ data, changed, fromCache }: ListSnapshot<HeardEdit>) {
    await listener.hear(changed.filter((edit) => !edit.hasPendingWrites));
    if (fromCache) return;
    // Only times that the server had reached before this read count, never this device's clock.
    const newest = data.findLast((edit) => !edit.hasPendingWrites)?.at.getTime() ?? 0;
    copy.cursor = Math.max(copy.cursor, newest - SETTLING_MS, checkpoint?.through.getTime() ?? 0);
  }

  function listen() {
    stopListening?.();
    if (stopped) return;
    const source = editsAfter(context.boardId, new Date(copy.cursor));
    const stop = context.database.watchList(source, {
      next: async (snapshot) => {
        await take(snapshot);
        if (stopped || stop !== stopListening) return;
        listener.onCurrent(!snapshot.fromCache);
        if (!snapshot.fromCache && isMostlySettled(snapshot.data, copy.cursor)) listen();
      },
      error: fail,
    });
    stopListening = stop;
  }

  if (checkpoint && copy.cursor === 0) readCheckpoint(context, copy, checkpoint).then(listen, fail);
  else listen();

  return () => {
    stopped = true;
    stopListening?.();
  };
}
