import * as z from 'zod';
import { failsWith, localDate } from '../fields';
import { shiftDate, shiftMonth } from '../time';

/** Days in the practice's zone, both ends included. */
export const periodSchema = z
  .object({ from: localDate, to: localDate })
  .refine(({ from, to }) => from <= to, { path: ['to'], ...failsWith('periodBackwards') });

export type Period = z.infer<typeof periodSchema>;

export const wholeMonths = (first: string, last = first): Period => ({
  from: `${first}-01`,
  to: shiftDate(`${shiftMonth(last, 1)}-01`, -1),
});

export const PERIOD_PRESETS = {
  thisMonth: (month) => wholeMonths(month),
  lastMonth: (month) => wholeMonths(shiftMonth(month, -1)),
  lastThreeMonths: (month) => wholeMonths(shiftMonth(month, -2), month),
  lastTwelveMonths: (month) => wholeMonths(shiftMonth(month, -11), month),
} satisfies Record<string, (currentMonth: string) => Period>;

export type PeriodPreset = keyof typeof PERIOD_PRESETS;

export function monthsBetween(first: string, last: string): string[] {
  const count = (month: string) => Number(month.slice(0, 4)) * 12 + Number(month.slice(5));
  const length = count(last) - count(first) + 1;
  return Array.from({ length }, (_, index) => shiftMonth(first, index));
}
