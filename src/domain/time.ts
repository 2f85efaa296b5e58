export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAY_MINUTES = 24 * 60;

/** What a clock and a calendar on the wall show, in no zone: `2027-03-09` and `18:00`. */
export interface WallClock {
  date: string;
  time: string;
}

/** Includes `from`, and stops just before `to`. */
export interface TimeRange {
  from: Date;
  to: Date;
}

const clocks = new Map<string, Intl.DateTimeFormat>();

// @date-fns/tz asks Intl for offsets, which Hermes gives only with large polyfills. Digits in a
// named zone work everywhere.
function clockIn(timeZone: string): Intl.DateTimeFormat {
  const clock =
    clocks.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  clocks.set(timeZone, clock);
  return clock;
}

/** On Android, Hermes writes the hour after midnight as 24, whichever cycle it is asked for. */
export const formatMoment = (format: Intl.DateTimeFormat, moment: Date) =>
  format.format(moment).replace(/\b24(?=[:.]\d)/, '00');

export function wallClockOf(moment: Date, timeZone: string): WallClock {
  const [month, day, year, hour, minute] = formatMoment(clockIn(timeZone), moment).split(/\D+/);
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

export const dateOf = (moment: Date, timeZone: string) => wallClockOf(moment, timeZone).date;

/** `2027-03` */
export const monthOfDate = (date: string) => date.slice(0, 7);
export const monthOf = (moment: Date, timeZone: string) => monthOfDate(dateOf(moment, timeZone));

const readAsUtc = ({ date, time }: WallClock) => Date.parse(`${date}T${time}:00Z`);

/** A time that a clock change repeats means its first occurrence; one that it skips, an hour on. */
export function instantAt(wallClock: WallClock, timeZone: string): Date {
  const shown = readAsUtc(wallClock);
  const offsetAt = (moment: number) => readAsUtc(wallClockOf(new Date(moment), timeZone)) - moment;
  const before = offsetAt(shown - DAY_MS);
  if (offsetAt(shown - before) === before) return new Date(shown - before);
  const after = offsetAt(shown + DAY_MS);
  return new Date(shown - (offsetAt(shown - after) === after ? after : before));
}

export const dayStart = (date: string, timeZone: string) =>
  instantAt({ date, time: '00:00' }, timeZone);

export const shiftDate = (date: string, days: number) =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

export const dayOfMonth = (date: string) => Number(date.slice(8));

export const daysBetween = (from: string, to: string) =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

export function shiftMonth(month: string, months: number): string {
  const first = new Date(`${month}-01`);
  first.setUTCMonth(first.getUTCMonth() + months);
  return monthOfDate(first.toISOString());
}

/** Weekdays count from Sunday as 0. */
export const weekStart = (date: string, firstWeekday = 1) =>
  shiftDate(date, -((new Date(date).getUTCDay() - firstWeekday + 7) % 7));

/** From the start of the `first` day to the end of the `last`. */
export const daysRange = (first: string, last: string, timeZone: string): TimeRange => ({
  from: dayStart(first, timeZone),
  to: dayStart(shiftDate(last, 1), timeZone),
});

/** `America/New_York` is "New York". */
export const placeOf = (timeZone: string) => timeZone.replace(/.*\//, '').replaceAll('_', ' ');
