import { IDLE, packActivity, presencePath, type Activity } from '@/domain/sync/presence';
import { SERVER_TIME } from '../../firebase/database';
import { wait } from '../../wait';
import { changesNothing } from '../changesNothing';
import type { BoardContext } from '../surroundings';

/** A finished stroke's edit is stored before it is sent; this keeps its draft from going first. */
const HEAD_START_MS = 150;

/**
 * Tells the room what this person is doing. Presence is most of a lesson's bill, so it is written
 * only on a change, only in company, and one write at a time.
 */
export class Broadcast {
  private activity = IDLE;
  private unsent = false;
  private sending = false;
  private showsDraft = false;

  /** `interval` is null when there is nobody to tell. */
  constructor(
    private readonly context: BoardContext,
    private readonly interval: () => number | null,
  ) {}

  readonly update = (change: Partial<Activity>): void => {
    if (changesNothing(change, this.activity)) return;
    this.activity = { ...this.activity, ...change };
    this.repeat();
  };

  repeat(): void {
    this.unsent = this.activity !== IDLE;
    void this.flush();
  }

  async flush(): Promise<void> {
    if (this.sending) return;
    this.sending = true;
    for (let interval; this.unsent && (interval = this.interval());) {
      if (this.showsDraft && !this.activity.draft) await wait(HEAD_START_MS);
      await Promise.all([this.write(), wait(interval)]);
    }
    this.sending = false;
  }

  private async write(): Promise<void> {
    const { database, boardId, uid } = this.context;
    this.unsent = false;
    this.showsDraft = this.activity.draft !== null;
    const fields = { ...packActivity(this.activity, uid), at: SERVER_TIME };
    // The next movement makes up for a write that fails.
    await database.set(`${presencePath(boardId)}/${uid}`, fields).catch(() => undefined);
  }
}
