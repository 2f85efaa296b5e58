import { createStore } from 'zustand/vanilla';
import type { Member } from '@/domain/sharing/member';
import { hasRoomFor, occupied, type Seat, type Seats } from '@/domain/sharing/seats';
import type { StoredEdit } from '@/domain/sync/edit';
import { IDLE, readActivity, type Activity, type StoredPresence } from '@/domain/sync/presence';
import { membersOf, presenceOfOthers, roomOf } from '../../api/sync.api';
import type { Unsubscribe } from '../../firebase/database';
import { changesNothing } from '../changesNothing';
import type { Participant } from '../openBoard';
import type { ServerClock } from '../serverClock';
import type { BoardContext } from '../surroundings';
import { Broadcast } from './broadcast';
import type { Connection } from './connection';

const SMALL_LESSON = 4;
const INTERVAL_MS = { lively: 200, sparing: 1500 };
const REVIEW_MS = 5000;
/** A stroke or a laser this still was left by a page that closed in the middle of it. */
const ABANDONED_MS = 8000;

/** Who has a board open, and what they are doing. */
export class Room {
  readonly others = createStore<readonly Participant[]>(() => []);
  readonly members = createStore<readonly Member[] | null>(() => null);
  readonly update: Broadcast['update'];
  private readonly broadcast: Broadcast;
  private seats: Seats = {};
  private readonly doings = new Map<string, { at: number; heardAt: number; activity: Activity }>();
  private readonly lastEditAt = new Map<string, number>();

  constructor(
    private readonly context: BoardContext,
    private readonly clock: ServerClock,
    private readonly connection: Connection,
  ) {
    this.broadcast = new Broadcast(context, () => this.interval());
    this.update = this.broadcast.update;
  }

  watch(): Unsubscribe {
    const { database, boardId, uid } = this.context;
    const error = this.connection.recover;
    const stops = [
      database.watch(roomOf(boardId), {
        next: ({ data }) => this.takeSeats(data?.seats ?? {}),
        error,
      }),
      database.watchList(presenceOfOthers(boardId, uid), {
        next: ({ changed }) => this.takePresence(changed),
        error,
      }),
      database.watchList(membersOf(boardId), {
        next: ({ data, fromCache }) => fromCache || this.members.setState(data, true),
        error,
      }),
    ];
    const reviews = setInterval(() => this.review(), REVIEW_MS);
    return () => {
      clearInterval(reviews);
      stops.forEach((stop) => stop());
      this.takeSeats({});
    };
  }

  /** A draft goes the moment that the edit which finishes it is shown. */
  noteEdits(edits: readonly StoredEdit[]): void {
    for (const { writerId, at } of edits) this.lastEditAt.set(writerId, at.getTime());
    this.publish();
  }

  private interval(): number | null {
    const company = this.others.getState().length;
    if (company === 0 || !this.connection.isUp) return null;
    const isLively = company < SMALL_LESSON || this.connection.member?.role === 'teacher';
    return isLively ? INTERVAL_MS.lively : INTERVAL_MS.sparing;
  }

  private takeSeats(seats: Seats): void {
    const { uid } = this.context;
    const satDown = seats[uid]?.since.getTime() !== this.seats[uid]?.since.getTime();
    this.seats = seats;
    this.publish();
    if (satDown) this.broadcast.repeat();
    else void this.broadcast.flush();
  }

  private takePresence(changed: readonly StoredPresence[]): void {
    const heardAt = this.clock.now();
    for (const stored of changed) {
      this.doings.set(stored.uid, {
        at: stored.at.getTime(),
        heardAt,
        activity: readActivity(stored),
      });
    }
    this.publish();
  }

  /** Leases end with no word from the server, and another tab may have given our seat back. */
  private review(): void {
    this.publish();
    const { member, isUp, admission } = this.connection;
    const seats = occupied(this.seats, this.clock.now());
    const couldSit = member && !seats[member.uid] && hasRoomFor(seats, member.uid, member.role);
    if (isUp && couldSit) void admission.ask();
  }

  private activityOf(uid: string, seat: Seat): Activity {
    const doing = this.doings.get(uid);
    if (!doing || doing.at < seat.since.getTime()) return IDLE;
    const { at, heardAt, activity } = doing;
    if (this.clock.now() - heardAt > ABANDONED_MS) return { ...activity, draft: null, laser: null };
    return at <= (this.lastEditAt.get(uid) ?? 0) ? { ...activity, draft: null } : activity;
  }

  private publish(): void {
    const before = this.others.getState();
    const others = Object.entries(occupied(this.seats, this.clock.now()))
      .filter(([uid]) => uid !== this.context.uid)
      .sort(([, one], [, other]) => one.since.getTime() - other.since.getTime())
      .map(([uid, seat]) => {
        const now: Participant = {
          uid,
          name: seat.name,
          role: seat.role,
          ...this.activityOf(uid, seat),
        };
        const was = before.find((other) => other.uid === uid);
        return was && changesNothing(now, was) ? was : now;
      });
    const isSame =
      others.length === before.length && others.every((other, i) => other === before[i]);
    if (!isSame) this.others.setState(others, true);
  }
}
