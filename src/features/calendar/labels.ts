import { daysOfWeek, type Period } from '@/domain/lessons/period';
import { MINUTE_MS, monthOfDate } from '@/domain/time';
import { dateFormatsIn } from '@/services/i18n/dates';

/** Days and hours of the grid belong to no zone, so they are written as if in UTC. */
const formats = dateFormatsIn('UTC');

export const weekdayOf = (date: string) => formats.weekday(new Date(date));
export const longDayOf = (date: string) => formats.longDay(new Date(date));
export const clockAt = (minutes: number) => formats.time(new Date(minutes * MINUTE_MS));

/** "March 2027" or, for a week that lies in two months, "Mar – Apr 2027". */
export function titleOf({ view, date }: Period, week: string): string {
  const [first, second] = [...new Set(daysOfWeek(week).map(monthOfDate))];
  if (view !== 'week' || !first || !second) return formats.month(new Date(date));
  const [from, to] = [first, second].map((month) => formats.shortMonth(new Date(`${month}-01`)));
  return `${from} – ${to} ${second.slice(0, 4)}`;
}
