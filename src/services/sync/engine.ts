import { AppError } from '@/domain/errors';
import { documentId } from '@/domain/fields';
import { until } from '../until';
import { handleOn } from './boardHandle';
import { CloudBoard } from './cloud/cloudBoard';
import { readSummary } from './device/boardCopy';
import type { KeptBoard } from './keptBoard';
import { accountFolder, namesUnder, queuesFolder, summariesFolder, summaryKey } from './keys';
import { localProject } from './localProject';
import type { BoardPlace, BoardService, BoardStatus, OpenBoard } from './openBoard';
import { ServerClock } from './serverClock';
import { Shelf } from './shelf';
import type { Surroundings } from './surroundings';

export interface Engine extends BoardService {
  /** Closes the last account's boards, and sends whatever the present one has waiting. */
  followAccount(): Promise<void>;
}

/** With no copy on the device, unsent work is still worth showing: it may be all there is of it. */
function hasSomethingToShow({ current, barred, sync, unsaved }: BoardStatus) {
  if (current) return true;
  if (!barred && sync !== 'offline') return false;
  if (unsaved > 0) return true;
  return barred === 'removedFromBoard' ? 'notAllowed' : (barred ?? 'boardNotOnDevice');
}

export async function startEngine(around: Surroundings): Promise<Engine> {
  const { bytes, entries, currentUid, randomId } = around;
  const shelf = new Shelf();
  const clock = new ServerClock(around);
  await clock.recall();

  function locate({ kind, id }: BoardPlace, account = currentUid()) {
    if (!documentId.safeParse(id).success) throw new AppError('notFound');
    const uid = kind === 'board' ? account : null;
    if (kind === 'board' && !uid) throw new AppError('signInRequired');
    const create = (): KeptBoard =>
      uid ? new CloudBoard({ ...around, uid, boardId: id }, clock) : localProject(around, id);
    return { key: `${uid}/${id}`, uid, create };
  }

  async function open(place: BoardPlace, seated: boolean): Promise<OpenBoard> {
    const { key, uid, create } = locate(place);
    const { board, started, release } = shelf.hold(key, uid, seated, create);
    try {
      await started;
      if (!board.isOnDevice) await until(board.status, hasSomethingToShow);
    } catch (error) {
      release();
      throw error;
    }
    return handleOn(board, { place, randomId, now: clock.now, close: release });
  }

  async function queuedBoards(uid: string): Promise<BoardPlace[]> {
    const ids = namesUnder(queuesFolder(uid), await entries.getAllKeys());
    return ids.map((id) => ({ kind: 'board', id }));
  }

  async function forget(place: BoardPlace, account = currentUid()): Promise<void> {
    const { key, create } = locate(place, account);
    await (shelf.take(key) ?? create()).erase();
  }

  const borrow: Engine['borrow'] = async (place, work) => {
    const board = await open(place, false);
    try {
      return await work(board);
    } finally {
      board.close();
    }
  };

  return {
    open: (place) => open(place, true),
    borrow,
    forget: (place) => forget(place),

    async followAccount() {
      const uid = currentUid();
      shelf.keepOnly(uid);
      const waiting = uid ? await queuedBoards(uid) : [];
      if (uid !== currentUid()) return;
      // A board stays on the shelf, sending, until its queue is empty.
      await Promise.allSettled(waiting.map((place) => borrow(place, () => undefined)));
    },

    async onDevice() {
      const uid = currentUid();
      if (!uid) return [];
      const boardIds = await bytes.list(summariesFolder(uid));
      const summaries = await Promise.all(
        boardIds.map((boardId) => readSummary(bytes, summaryKey({ uid, boardId }))),
      );
      return summaries.flatMap((summary) => summary?.standing.details ?? []);
    },

    async forgetAccount(uid) {
      for (const place of await queuedBoards(uid)) await forget(place, uid);
      await bytes.removeFolder(accountFolder(uid));
    },
  };
}
