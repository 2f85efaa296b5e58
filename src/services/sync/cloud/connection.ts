import type { Member } from '@/domain/sharing/member';
import { membershipOf } from '../../api/sharing.api';
import type { Unsubscribe } from '../../firebase/database';
import type { BoardStatus } from '../openBoard';
import type { ServerClock } from '../serverClock';
import type { BoardContext } from '../surroundings';
import { Admission, type Answer } from './admission';

const RESTART_MS = 1000;
const MEMBERSHIP_DUE_MS = 3000;
/** After this many setbacks in a row, the board says that it is offline while it keeps trying. */
const PATIENCE = 5;

interface ConnectionListener {
  /** Starts all that only a member may watch. */
  follow(): Unsubscribe;
  onChange(): void;
}

/**
 * One person's standing with the server on one board. Their own membership can be watched even
 * when there is none, so that listener also tells whether Firestore is reachable.
 */
export class Connection {
  member: Member | null = null;
  barred: BoardStatus['barred'] = null;
  readonly admission: Admission;
  private reachable: boolean | null = null;
  /** The present listener has answered, and found none. One that is only slow is left alone. */
  private seesNoMembership = false;
  private setbacks = 0;
  private stopped = false;
  private stopWatching: Unsubscribe | undefined;
  private stopFollowing: Unsubscribe | undefined;
  private stopNetwork: Unsubscribe | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly context: BoardContext,
    clock: ServerClock,
    private readonly listener: ConnectionListener,
  ) {
    this.admission = new Admission(context, clock, (answer) => this.takeAnswer(answer));
  }

  get isOffline(): boolean {
    return this.stopped || this.reachable === false || this.setbacks >= PATIENCE;
  }

  get isUp(): boolean {
    return this.reachable === true && this.stopFollowing !== undefined;
  }

  start(): void {
    if (this.stopped) return;
    this.watchMembership();
    this.stopNetwork = this.context.onNetworkRegained(() => {
      if (this.reachable === false) this.context.database.reconnect().catch(this.recover);
    });
  }

  stop(): void {
    this.stopped = true;
    this.pause();
    this.stopNetwork?.();
    this.admission.stop();
  }

  allIsWell(): void {
    this.setbacks = 0;
  }

  /** For a listener that has failed. Only the server can say whether that means access has ended. */
  readonly recover = (): void => {
    if (!this.stopWatching) return;
    this.pause();
    const delay = RESTART_MS * Math.min(++this.setbacks, 10);
    this.timer = setTimeout(() => this.watchMembership(), delay);
    void this.admission.ask();
    this.listener.onChange();
  };

  private pause(): void {
    clearTimeout(this.timer);
    this.stopWatching?.();
    this.stopWatching = undefined;
    this.seesNoMembership = false;
    this.unfollow();
  }

  private unfollow(): void {
    this.stopFollowing?.();
    this.stopFollowing = undefined;
  }

  private watchMembership(): void {
    const { database, boardId, uid } = this.context;
    const membership = membershipOf(boardId, uid);
    let isStale = false;
    const stop = database.watch(membership, {
      next: ({ data, fromCache }) => {
        isStale = fromCache;
        // The cache also answers first on a good connection. A read fails only when there is none.
        if (fromCache) database.get(membership).catch(() => isStale && this.loseContact());
        else this.takeMembership(data);
      },
      error: this.recover,
    });
    this.stopWatching = () => {
      isStale = false;
      stop();
    };
  }

  private loseContact(): void {
    this.reachable = false;
    this.listener.onChange();
  }

  private takeMembership(member: Member | null): void {
    if (!member || this.reachable === false) void this.admission.ask();
    this.reachable = true;
    this.member = member;
    this.seesNoMembership = !member;
    clearTimeout(this.timer);
    if (member) this.stopFollowing ??= this.listener.follow();
    else this.unfollow();
    this.listener.onChange();
  }

  private takeAnswer(answer: Answer): void {
    // A refusal of whoever has signed in since says nothing about this account.
    if (this.context.currentUid() !== this.context.uid) return;
    if (answer === 'denied') {
      this.barred = 'removedFromBoard';
      this.stop();
    } else if (answer !== 'unanswered') {
      this.barred = answer === 'full' ? 'boardFull' : null;
    } else if (!this.member) {
      this.setbacks++;
    }
    if (answer === 'admitted') this.expectMembership();
    this.listener.onChange();
  }

  /** If the promised membership does not show, it has gone again or the listener has missed it. */
  private expectMembership(): void {
    if (!this.seesNoMembership) return;
    clearTimeout(this.timer);
    this.timer = setTimeout(this.recover, MEMBERSHIP_DUE_MS);
  }
}
