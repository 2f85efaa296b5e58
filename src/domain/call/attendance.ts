import * as z from 'zod';
import { instant } from '../fields';
import { boardPath } from '../sharing/board';
import type { TimeRange } from '../time';

export const HEARTBEAT_MS = 30_000;
/** Someone unheard of for this long has left. firestore.rules has the same figure. */
export const SILENCE_MS = 90_000;

export const heartbeatsPath = (boardId: string) => `${boardPath(boardId)}/heartbeats`;

/**
 * `boards/{boardId}/heartbeats/{id}`: an unbroken run of one person's heartbeats, both ends stamped
 * by the server. It vouches for the peers connected throughout, whose own timers may be paused.
 */
export const heartbeatRunSchema = z.object({
  uid: z.string(),
  peerIds: z.array(z.string()).catch([]),
  from: instant,
  to: instant,
  /** The run ended because its writer hung up. */
  left: z.boolean(),
});

type HeartbeatRun = z.infer<typeof heartbeatRunSchema>;

const earlier = (a: Date, b: Date) => (a < b ? a : b);
const later = (a: Date, b: Date) => (a > b ? a : b);
const byStart = (a: TimeRange, b: TimeRange) => a.from.getTime() - b.from.getTime();

const spanning = (a: TimeRange, b: TimeRange): TimeRange => ({
  from: earlier(a.from, b.from),
  to: later(a.to, b.to),
});

function overlapOf(a: TimeRange, b: TimeRange): TimeRange[] {
  const shared = { from: later(a.from, b.from), to: earlier(a.to, b.to) };
  return shared.from <= shared.to ? [shared] : [];
}

function joinShortGaps(ranges: TimeRange[]): TimeRange[] {
  const joined: TimeRange[] = [];
  for (const { from, to } of ranges.sort(byStart)) {
    const last = joined.at(-1);
    if (last && from.getTime() - last.to.getTime() <= HEARTBEAT_MS) last.to = later(last.to, to);
    else joined.push({ from, to });
  }
  return joined;
}

/** A peer's word only fills a silence: it counts after the person joined and until they hung up. */
function crediblePart(claim: TimeRange, ownRuns: HeartbeatRun[]): TimeRange[] {
  const current = ownRuns.filter((run) => run.from <= claim.from).at(-1);
  if (!current) return [];
  const hungUpAt = ownRuns.find((run) => run.left && run.from >= current.from)?.to;
  return overlapOf(claim, { from: current.from, to: hungUpAt ?? claim.to });
}

function staysOf(uid: string, runs: HeartbeatRun[]): TimeRange[] {
  const own = runs.filter((run) => run.uid === uid).sort(byStart);
  const claims = runs.filter((run) => run.peerIds.includes(uid));
  return joinShortGaps([...own, ...claims.flatMap((claim) => crediblePart(claim, own))]);
}

/** Within `period`, from when the teacher first had company in the call until they last did. */
export function timeTogether(
  runs: HeartbeatRun[],
  teacherId: string,
  period: TimeRange,
): TimeRange | null {
  const teaching = staysOf(teacherId, runs).flatMap((stay) => overlapOf(stay, period));
  const meetings = [...new Set(runs.map(({ uid }) => uid))]
    .flatMap((uid) => (uid === teacherId ? [] : staysOf(uid, runs)))
    .flatMap((stay) => teaching.flatMap((taught) => overlapOf(taught, stay)));
  return meetings.length > 0 ? meetings.reduce(spanning) : null;
}
