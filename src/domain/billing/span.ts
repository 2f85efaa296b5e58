import * as z from 'zod';
import type { ErrorCode } from '../errors';
import { instant } from '../fields';
import { DAY_MINUTES, MINUTE_MS } from '../time';

const LONGEST_MINUTES = DAY_MINUTES;
const OVERRUN_MINUTES = 30;

/** The part of a lesson that is billed. */
export const spanSchema = z.object({ startedAt: instant, endedAt: instant });
export type Span = z.infer<typeof spanSchema>;

export const minutesOf = ({ startedAt, endedAt }: Span) =>
  Math.ceil((endedAt.getTime() - startedAt.getTime()) / MINUTE_MS);

export const spanFrom = (startedAt: Date, minutes: number): Span => ({
  startedAt,
  endedAt: new Date(startedAt.getTime() + minutes * MINUTE_MS),
});

/** So far past the plan that someone probably forgot to end the lesson. */
export const overruns = (span: Span, plannedMinutes: number) =>
  minutesOf(span) > plannedMinutes + OVERRUN_MINUTES;

/** Why a span cannot be billed, if it cannot. `earliest` is Start, for a lesson that had one. */
export function faultOf(span: Span, earliest: Date | null, now: Date): ErrorCode | null {
  if (earliest && (span.startedAt < earliest || span.endedAt > now)) return 'spanWidened';
  if (span.endedAt > now) return 'spanInFuture';
  if (span.endedAt < span.startedAt) return 'spanBackwards';
  return minutesOf(span) > LONGEST_MINUTES ? 'spanTooLong' : null;
}
