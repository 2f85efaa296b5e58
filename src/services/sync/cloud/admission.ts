import { hasCode } from '@/domain/errors';
import { enterBoard } from '@/domain/sharing/contracts';
import { SEAT_RENEWAL_MS } from '@/domain/sharing/seats';
import type { ServerClock } from '../serverClock';
import type { BoardContext } from '../surroundings';

export type Answer = 'admitted' | 'full' | 'denied' | 'unanswered';

const RETRY_MS = { first: 1000, longest: 30_000, whenFull: 15_000 };

function answerIn(error: unknown): Answer {
  if (hasCode(error, 'boardFull')) return 'full';
  return hasCode(error, 'notAllowed') ? 'denied' : 'unanswered';
}

/** Asks the server for a membership and, while a screen wants one, keeps a seat leased. */
export class Admission {
  private wantsSeat = false;
  private asking: 'take' | 'none' | null = null;
  private stopped = false;
  private failures = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly context: BoardContext,
    private readonly clock: ServerClock,
    private readonly onAnswer: (answer: Answer) => void,
  ) {}

  setSeated(wanted: boolean): void {
    if (wanted === this.wantsSeat || this.stopped) return;
    this.wantsSeat = wanted;
    if (wanted) void this.ask();
    else if (!this.asking) this.leave();
  }

  async ask(): Promise<void> {
    if (this.asking || this.stopped) return;
    clearTimeout(this.timer);
    const seat = (this.asking = this.wantsSeat ? 'take' : 'none');
    const answer = await this.clock
      .learnFrom(() => this.call(seat))
      .then((): Answer => 'admitted', answerIn);
    this.asking = null;
    if (seat === 'take' && !this.wantsSeat) this.leave();
    if (this.stopped) return;
    const delay = seat === 'none' && this.wantsSeat ? 0 : this.delayAfter(answer);
    if (delay !== null) this.timer = setTimeout(() => this.ask(), delay);
    this.onAnswer(answer);
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.timer);
  }

  private delayAfter(answer: Answer): number | null {
    if (answer === 'unanswered') {
      return Math.min(RETRY_MS.first * 2 ** this.failures++, RETRY_MS.longest);
    }
    this.failures = 0;
    if (answer === 'full') return RETRY_MS.whenFull;
    return this.wantsSeat ? SEAT_RENEWAL_MS : null;
  }

  private call(seat: 'take' | 'leave' | 'none') {
    return this.context.server.call(enterBoard, { boardId: this.context.boardId, seat });
  }

  private leave(): void {
    // A seat that is not given back is free again when its lease ends.
    this.call('leave').catch(() => undefined);
  }
}
