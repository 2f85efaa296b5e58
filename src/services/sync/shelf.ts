import type { KeptBoard } from './keptBoard';

interface Slot {
  board: KeptBoard;
  /** The account that it belongs to; null for a local project. */
  uid: string | null;
  started: Promise<void>;
  holds: Set<{ seated: boolean }>;
}

/** The boards in memory. One stays while anybody holds it, or it has work to save. */
export class Shelf {
  private readonly slots = new Map<string, Slot>();

  /** `release` may be called more than once. */
  hold(key: string, uid: string | null, seated: boolean, create: () => KeptBoard) {
    const slot = this.slots.get(key) ?? this.add(key, uid, create());
    const hold = { seated };
    slot.holds.add(hold);
    this.review(key, slot);
    const release = () => {
      slot.holds.delete(hold);
      this.review(key, slot);
    };
    return { board: slot.board, started: slot.started, release };
  }

  take(key: string): KeptBoard | undefined {
    const board = this.slots.get(key)?.board;
    this.slots.delete(key);
    board?.stop();
    return board;
  }

  keepOnly(uid: string | null): void {
    for (const [key, slot] of this.slots) if (slot.uid && slot.uid !== uid) this.take(key);
  }

  private add(key: string, uid: string | null, board: KeptBoard): Slot {
    const slot: Slot = { board, uid, started: board.start(), holds: new Set() };
    this.slots.set(key, slot);
    board.status.subscribe(() => this.review(key, slot));
    return slot;
  }

  private review(key: string, slot: Slot): void {
    if (this.slots.get(key) !== slot) return;
    const { board, holds } = slot;
    board.setSeated([...holds].some(({ seated }) => seated));
    // Someone who is let back in starts afresh, even while a screen still shows their removal.
    const isOver = board.status.getState().barred === 'removedFromBoard';
    if (isOver || (holds.size === 0 && !board.isBusy)) this.take(key);
  }
}
