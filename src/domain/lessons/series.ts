import * as z from 'zod';
import { failsWith, localDate } from '../fields';
import { daysBetween, instantAt, shiftDate, type WallClock } from '../time';

export const LONGEST_SERIES_DAYS = 366;
export const MOST_HOLIDAYS = 12;

/** A year that is half typed, such as 0202, is a valid date but never the one that was meant. */
export const lessonDate = localDate.refine(
  (date) => date >= '2000' && date < '2100',
  failsWith('invalidDate'),
);

/** Both days are part of it. */
export const holidaySchema = z
  .object({ from: lessonDate, to: lessonDate })
  .refine(({ from, to }) => from <= to, { path: ['to'], ...failsWith('endsBeforeStart') });

export const repeatSchema = z.object({
  every: z.enum(['week', 'fortnight']),
  until: lessonDate,
  holidays: z.array(holidaySchema).max(MOST_HOLIDAYS).default([]),
});

export type Holiday = z.infer<typeof holidaySchema>;
export type Repeat = z.infer<typeof repeatSchema>;

interface Timing extends WallClock {
  timezone: string;
  repeat: Repeat | null;
}

const DAYS_APART = { week: 7, fortnight: 14 };

function datesOf(first: string, { every, until, holidays }: Repeat): string[] {
  const span = Math.min(daysBetween(first, until), LONGEST_SERIES_DAYS);
  const length = Math.floor(span / DAYS_APART[every]) + 1;
  return Array.from({ length }, (_, index) => shiftDate(first, index * DAYS_APART[every])).filter(
    (date) => !holidays.some(({ from, to }) => from <= date && date <= to),
  );
}

/** When each lesson of a booking starts. A series keeps its wall-clock time in its own zone. */
export function startsOf({ date, time, timezone, repeat }: Timing): Date[] {
  const dates = repeat ? datesOf(date, repeat) : [date];
  return dates.map((day) => instantAt({ date: day, time }, timezone));
}
