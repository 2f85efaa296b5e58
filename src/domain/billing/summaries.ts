import { monthOfDate, shiftMonth } from '../time';
import { monthsBetween, type Period } from './period';
import type { Figures, LedgerTotals, LessonTotals } from './totals';

interface Teaching {
  lessons: number;
  minutes: number;
  /** Charged, by currency. */
  amounts: Record<string, number>;
}

const NO_TEACHING: Teaching = { lessons: 0, minutes: 0, amounts: {} };

function addTeaching(total: Teaching, more: Teaching): Teaching {
  const amounts = { ...total.amounts };
  for (const [currency, minor] of Object.entries(more.amounts)) {
    amounts[currency] = (amounts[currency] ?? 0) + minor;
  }
  return { lessons: total.lessons + more.lessons, minutes: total.minutes + more.minutes, amounts };
}

/** A period's records added up: in all, and by month. Past a year, empty ends are left off. */
export function summariseTeaching(stored: readonly LessonTotals[], { from, to }: Period) {
  const byMonth = new Map<string, Teaching>();
  for (const { month, days } of stored) {
    for (const [date, day] of Object.entries(days)) {
      if (date < from || date > to) continue;
      byMonth.set(month, addTeaching(byMonth.get(month) ?? NO_TEACHING, day));
    }
  }
  const taught = [...byMonth.keys()].sort();
  const [first, last] = [monthOfDate(from), monthOfDate(to)];
  const months =
    shiftMonth(last, -12) < first
      ? monthsBetween(first, last)
      : monthsBetween(taught[0] ?? last, taught.at(-1) ?? last);
  return {
    total: [...byMonth.values()].reduce(addTeaching, NO_TEACHING),
    months: months.map((month) => ({ month, ...(byMonth.get(month) ?? NO_TEACHING) })),
  };
}

export type TeachingSummary = ReturnType<typeof summariseTeaching>;

export type Takings = Figures & { minutes: number };

const NO_TAKINGS: Takings = { minutes: 0, charge: 0, payment: 0, adjustment: 0 };

const addTakings = (total: Takings, more: Takings): Takings => ({
  minutes: total.minutes + more.minutes,
  charge: total.charge + more.charge,
  payment: total.payment + more.payment,
  adjustment: total.adjustment + more.adjustment,
});

function summariseMonth({ month, currencies, minutes }: LedgerTotals, currency: string) {
  const figures = currencies[currency] ?? {};
  const teachers = Object.keys({ ...minutes, ...figures }).map((teacherId) => ({
    ...NO_TAKINGS,
    ...figures[teacherId],
    teacherId,
    minutes: minutes[teacherId] ?? 0,
  }));
  teachers.sort((one, other) => other.minutes - one.minutes);
  return { month, teachers, total: teachers.reduce(addTakings, NO_TAKINGS) };
}

export type MonthSummary = ReturnType<typeof summariseMonth>;

/** One currency's entries by month, newest first, and by teacher. Hours cover every currency. */
export function summariseLedger(stored: readonly LedgerTotals[], currency: string) {
  const months = stored
    .map((totals) => summariseMonth(totals, currency))
    .sort((one, other) => other.month.localeCompare(one.month));
  return { months, total: months.map(({ total }) => total).reduce(addTakings, NO_TAKINGS) };
}

/** Those used by the most teachers in the most months come first. */
export function currenciesIn(stored: readonly LedgerTotals[]): string[] {
  const uses = new Map<string, number>();
  for (const [currency, teachers] of stored.flatMap(({ currencies }) =>
    Object.entries(currencies),
  )) {
    uses.set(currency, (uses.get(currency) ?? 0) + Object.keys(teachers).length);
  }
  return [...uses].sort((one, other) => other[1] - one[1]).map(([currency]) => currency);
}
