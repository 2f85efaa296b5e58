import { createStore } from 'zustand/vanilla';
import type { BoardElement } from '@/domain/board';
import type { Board } from '@/domain/sharing/board';
import type { StoredEdit } from '@/domain/sync/edit';
import { versionsOf, type Version } from '@/domain/sync/merge';
import { readEdit } from '@/domain/sync/packedEdit';
import { Replica } from '@/domain/sync/replica';
import type { Steps } from '@/domain/sync/steps';
import { boardById } from '../../api/boards.api';
import type { Unsubscribe } from '../../firebase/database';
import { inTurn } from '../../inTurn';
import { changesNothing } from '../changesNothing';
import { BoardCopy, type Standing } from '../device/boardCopy';
import { inSlices } from '../inSlices';
import { ALL_SAVED, type KeptBoard } from '../keptBoard';
import type { BoardStatus } from '../openBoard';
import type { ServerClock } from '../serverClock';
import type { BoardContext } from '../surroundings';
import { Connection } from './connection';
import { EditQueue, type QueuedEdit } from './editQueue';
import { followEdits } from './feed';
import { readHistory } from './history';
import { Room } from './room';
import { Sender } from './sender';

const UNKNOWN: Standing = { details: null, role: 'guest', scope: 'view' };

/** Ties together one account's copy of a board, its queue, and its connection to the server. */
export class CloudBoard implements KeptBoard {
  readonly replica = new Replica();
  readonly status = createStore<BoardStatus>(() => ({ ...ALL_SAVED, ...UNKNOWN, current: false }));
  readonly authorId: string;
  readonly presence: Room;
  readonly members: Room['members'];
  isOnDevice = false;
  private readonly copy: BoardCopy;
  private readonly queue: EditQueue;
  private readonly sender: Sender;
  private readonly connection: Connection;
  private readonly inOrder = inTurn();
  private standing = UNKNOWN;
  private feedIsCurrent = false;
  private seated = false;
  private following = false;
  private leaveRoom: Unsubscribe | undefined;

  constructor(
    private readonly context: BoardContext,
    clock: ServerClock,
  ) {
    this.authorId = context.uid;
    this.copy = new BoardCopy(context, this.replica, this.publish);
    this.queue = new EditQueue(context, this.replica, this.publish);
    this.connection = new Connection(context, clock, {
      follow: () => this.follow(),
      onChange: () => this.takeConnection(),
    });
    // Catching up first shows which queued edits an earlier run has sent already.
    const maySend = () => this.isCurrent;
    this.sender = new Sender(context, this.queue, { maySend, hear: this.hear });
    this.presence = new Room(context, clock, this.connection);
    this.members = this.presence.members;
  }

  get isBusy(): boolean {
    return this.queue.isMoving || this.queue.disk.isFull;
  }

  private get isCurrent(): boolean {
    return this.feedIsCurrent && this.connection.isUp;
  }

  async start(): Promise<void> {
    // The queue first, since another tab may be moving a commit from there into the copy.
    await this.queue.restore();
    const standing = await this.copy.load();
    this.standing = standing ?? UNKNOWN;
    this.isOnDevice = standing !== null;
    this.connection.start();
    this.publish();
  }

  save(elements: readonly BoardElement[]): void {
    this.queue.add(elements);
  }

  setSeated(seated: boolean): void {
    this.seated = seated;
    this.connection.admission.setSeated(seated);
    this.attend();
  }

  readonly history = () => readHistory(this.context);
  readonly retryRefused = () => this.queue.mark(this.queue.inState('refused'), 'waiting');
  readonly discardRefused = () => this.queue.discardRefused();

  stop(): void {
    this.connection.stop();
    this.publish();
  }

  async erase(): Promise<void> {
    this.stop();
    await Promise.all([this.copy.erase(), this.queue.erase()]);
  }

  private follow(): Unsubscribe {
    const { context, copy, hear, onCurrent } = this;
    const onError = this.connection.recover;
    let stopFeed: Unsubscribe | undefined;
    const takeDetails = (details: Board) => {
      this.standing = { ...this.standing, details };
      stopFeed ??= followEdits(context, copy, details.checkpoint, { hear, onCurrent, onError });
      this.publish();
    };
    const stopDetails = context.database.watch(boardById(context.boardId), {
      next: ({ data, fromCache }) => data && !fromCache && takeDetails(data),
      error: onError,
    });
    this.attend(true);
    return () => {
      this.feedIsCurrent = false;
      stopDetails();
      stopFeed?.();
      this.attend(false);
    };
  }

  /** The room is watched only by a member with a screen. */
  private attend(following = this.following): void {
    this.following = following;
    if (following && this.seated) {
      this.leaveRoom ??= this.presence.watch();
    } else {
      this.leaveRoom?.();
      this.leaveRoom = undefined;
    }
  }

  private readonly onCurrent = (current: boolean): void => {
    // Another tab may have closed with work unsent while we were away.
    if (current && !this.feedIsCurrent) this.queue.restore().catch(this.connection.recover);
    if (current) this.connection.allIsWell();
    this.feedIsCurrent = current;
    this.isOnDevice ||= current;
    this.publish();
  };

  private readonly hear = (edits: readonly StoredEdit[]): Promise<void> =>
    this.inOrder(() => inSlices(this.merge(edits)));

  private *merge(edits: readonly StoredEdit[]): Steps {
    const news: Version[] = [];
    const ours: QueuedEdit[] = [];
    for (const stored of edits) {
      // Our own elements are used as they are, so that the scene sees no change to redraw.
      const own = stored.writerId === this.authorId ? this.queue.find(stored.id) : undefined;
      const { elements } = own ?? (yield* readEdit(stored));
      const versions = versionsOf({ id: stored.id, at: stored.at.getTime(), elements });
      news.push(...versions.filter(this.replica.merge));
      if (own) ours.push(own);
      yield;
    }
    this.queue.settle(ours, this.copy.keep(news));
    yield* this.replica.show(news);
    this.presence.noteEdits(edits);
  }

  private takeConnection(): void {
    const { member, barred } = this.connection;
    const before = this.standing;
    if (barred === 'removedFromBoard') {
      this.standing = { ...before, scope: 'view' };
      void this.inOrder(() => {
        this.replica.forgetSaved();
        return this.copy.erase();
      });
    } else if (member) {
      this.standing = { ...before, role: member.role, scope: member.scope };
      if (member.scope !== before.scope) this.retryRefused();
    }
    this.publish();
  }

  private readonly publish = (): void => {
    const { copy, queue, connection, standing, isCurrent: current } = this;
    if (connection.barred === 'removedFromBoard') queue.refuseAll();
    this.sender.sendWaiting();
    const { unsaved } = queue;
    const storageFull = copy.isFull || queue.disk.isFull;
    const isSaved = current && unsaved === 0 && !storageFull;
    const status: BoardStatus = {
      ...standing,
      sync: connection.isOffline ? 'offline' : isSaved ? 'saved' : 'syncing',
      current,
      unsaved,
      storageFull,
      refused: queue.inState('refused').length > 0,
      barred: connection.barred,
    };
    if (current) void copy.summarise(standing);
    if (!changesNothing(status, this.status.getState())) this.status.setState(status, true);
  };
}
