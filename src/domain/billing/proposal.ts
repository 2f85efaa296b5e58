import type { Lesson } from '../lessons/lesson';
import { dateOf, DAY_MINUTES, dayStart, instantAt, MINUTE_MS, shiftDate } from '../time';
import type { Quote } from './contracts';
import { overruns, spanFrom, type Span } from './span';

type Clock = Omit<Quote, 'students'>;

type SpanChoice = 'whole' | 'together' | 'planned';

/** The spans that End offers in one tap, and the one that it starts on. */
export function proposalsFor(
  { startAt, plannedMinutes }: Pick<Lesson, 'startAt' | 'plannedMinutes'>,
  { startedAt, now, together }: Clock,
): { offers: [SpanChoice, Span][]; preselected: Span } {
  const planned = spanFrom(startedAt ?? startAt, plannedMinutes);
  if (!startedAt) return { offers: [['planned', planned]], preselected: planned };

  const whole = { startedAt, endedAt: now };
  const offers: [SpanChoice, Span][] = [['whole', whole]];
  if (together) offers.push(['together', together]);
  if (planned.endedAt < now) offers.push(['planned', planned]);
  return { offers, preselected: overruns(whole, plannedMinutes) ? (together ?? planned) : whole };
}

const onTheMinute = (moment: Date) => new Date(moment.getTime() - (moment.getTime() % MINUTE_MS));

/** A typed time has no date, and a lesson can cross midnight: it means the one nearest the span. */
function nearest(time: string, { startedAt, endedAt }: Span, timeZone: string): Date {
  const [first, last] = [onTheMinute(startedAt).getTime(), endedAt.getTime()];
  const distance = (at: Date) => Math.max(0, first - at.getTime(), at.getTime() - last);
  return [0, 1, -1]
    .map((days) =>
      instantAt({ date: shiftDate(dateOf(startedAt, timeZone), days), time }, timeZone),
    )
    .reduce((best, moment) => (distance(moment) < distance(best) ? moment : best));
}

export type TypedTimes = Partial<Record<keyof Span, string>>;

/**
 * A span with the times that were typed over it. The end then loses its seconds, so that 18:05 to
 * 18:50 is 45 minutes, and the minute of Start means Start itself.
 */
export function retimed(span: Span, typed: TypedTimes, quote: Clock, timeZone: string): Span {
  if (!typed.startedAt && !typed.endedAt) return span;
  const { startedAt: start, now } = quote;
  const whole = start && { startedAt: start, endedAt: now };
  const day = spanFrom(dayStart(dateOf(span.startedAt, timeZone), timeZone), DAY_MINUTES);
  const exact = (moment: Date) =>
    start && onTheMinute(start).getTime() === moment.getTime() ? start : moment;

  const startedAt = typed.startedAt
    ? nearest(typed.startedAt, whole ?? day, timeZone)
    : span.startedAt;
  const endedAt = typed.endedAt
    ? nearest(typed.endedAt, whole ?? spanFrom(startedAt, 0), timeZone)
    : onTheMinute(span.endedAt);
  return { startedAt: exact(startedAt), endedAt: exact(endedAt) };
}
