import { monthOfDate, shiftDate, shiftMonth, weekStart } from '../time';

export const VIEWS = ['day', 'week', 'month'] as const;
type View = (typeof VIEWS)[number];

/** What the calendar shows: the day, week or month that holds `date`. */
export interface Period {
  view: View;
  date: string;
}

export const daysOfWeek = (first: string) =>
  Array.from({ length: 7 }, (_, day) => shiftDate(first, day));

/** The first day of each week that the period touches. */
export function weeksOf({ view, date }: Period, firstWeekday: number): string[] {
  if (view !== 'month') return [weekStart(date, firstWeekday)];
  const month = monthOfDate(date);
  const first = weekStart(`${month}-01`, firstWeekday);
  return Array.from({ length: 6 }, (_, week) => shiftDate(first, week * 7)).filter(
    (start) => monthOfDate(start) <= month,
  );
}

export function stepPeriod({ view, date }: Period, steps: number): Period {
  if (view === 'month') return { view, date: `${shiftMonth(monthOfDate(date), steps)}-01` };
  return { view, date: shiftDate(date, steps * (view === 'week' ? 7 : 1)) };
}
