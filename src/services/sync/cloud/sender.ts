import { hasCode } from '@/domain/errors';
import {
  changeMarksPath,
  editsPath,
  MARK_INTERVAL_MS,
  storedEditSchema,
  type StoredEdit,
} from '@/domain/sync/edit';
import { SERVER_TIME, type Fields } from '../../firebase/database';
import { wait } from '../../wait';
import type { BoardContext } from '../surroundings';
import type { EditQueue, QueuedEdit } from './editQueue';

const MOST_A_BATCH = { edits: 100, bytes: 3_500_000 };
/** The longest that edits gather behind a write in flight. */
const GATHERING_MS = 2000;
const RETRY_MS = 2000;

/** Edits that the rules will judge alike. A commit is split only if it alone is too large. */
function firstBatch(waiting: readonly QueuedEdit[]): QueuedEdit[] {
  const batch: QueuedEdit[] = [];
  let bytes = 0;
  for (const edit of waiting) {
    bytes += edit.packed.length;
    const fits = bytes <= MOST_A_BATCH.bytes && batch.length < MOST_A_BATCH.edits;
    if (!fits || edit.commit.touchesOthers !== waiting[0]?.commit.touchesOthers) {
      const whole = batch.filter(({ commit }) => commit !== edit.commit);
      return whole.length > 0 ? whole : batch;
    }
    batch.push(edit);
  }
  return batch;
}

/** Sends an edit at once, and gathers those that follow while it is in flight. */
export class Sender {
  private inFlight: QueuedEdit[] | null = null;
  private markedAt = -Infinity;

  constructor(
    private readonly context: BoardContext,
    private readonly queue: EditQueue,
    private readonly board: { maySend(): boolean; hear(edits: StoredEdit[]): Promise<void> },
  ) {}

  sendWaiting(): void {
    if (this.inFlight || !this.board.maySend()) return;
    const batch = firstBatch(this.queue.inState('waiting'));
    if (batch.length === 0) return;
    this.inFlight = batch;
    this.queue.mark(batch, 'sending');
    const moveOn = () => {
      clearTimeout(ceiling);
      if (this.inFlight === batch) this.inFlight = null;
      this.sendWaiting();
    };
    const ceiling = setTimeout(moveOn, GATHERING_MS);
    this.send(batch)
      .catch(() => wait(RETRY_MS).then(() => this.queue.mark(batch, 'waiting')))
      .finally(moveOn);
  }

  private async send(batch: readonly QueuedEdit[]): Promise<void> {
    const { database, boardId, uid, deviceTime } = this.context;
    const writes = batch.map(({ id, commit: { touchesOthers }, packed }): [string, Fields] => [
      `${editsPath(boardId)}/${id}`,
      { writerId: uid, at: SERVER_TIME, touchesOthers, elements: packed },
    ]);
    const now = deviceTime();
    const marks = Math.abs(now - this.markedAt) >= MARK_INTERVAL_MS;
    if (marks) writes.push([`${changeMarksPath(boardId)}/${uid}`, { at: SERVER_TIME }]);
    try {
      await database.setAll(writes);
    } catch (error) {
      if (hasCode(error, 'notAllowed')) return this.examineRefusal(batch);
      throw error;
    }
    if (marks) this.markedAt = now;
    this.queue.mark(batch, 'accepted');
  }

  /** An edit cannot be written twice, so a refusal may only mean that an earlier try got there. */
  private async examineRefusal(batch: readonly QueuedEdit[]): Promise<void> {
    const found = (await Promise.all(batch.map(({ id }) => this.lookFor(id)))).flat();
    await this.board.hear(found);
    this.queue.mark(batch, found.length > 0 ? 'waiting' : 'refused');
  }

  private async lookFor(editId: string): Promise<StoredEdit[]> {
    const { database, boardId, uid } = this.context;
    const document = `${editsPath(boardId)}/${editId}`;
    try {
      const edit = await database.get({ document, schema: storedEditSchema });
      return edit?.writerId === uid ? [edit] : [];
    } catch (error) {
      if (hasCode(error, 'notAllowed')) return [];
      throw error;
    }
  }
}
