import { namesCurrency } from '../billing/parseAmount';
import { AppError } from '../errors';

/** The headings that each column goes by, without case, spaces or punctuation. */
const HEADINGS = {
  student: /^((student|pupil|child|learner)s?((full)?name)?|(full)?name)$/,
  firstName: /^(students?)?(firstname|givenname|forename)$/,
  lastName: /^(students?)?(lastname|familyname|surname)$/,
  email: /^((student|pupil)s?)?e?mail(address)?$/,
  parent: /^(parent|guardian|parent(or)?guardian|payer)s?((full)?name)?$/,
  parentEmail: /^(parent|guardian|parent(or)?guardian|payer)s?e?mail(address)?$/,
  rate: /^(rate|price|fee)$/,
  hourlyRate: /^(hourly(rate|price|fee)|(rate|price|fee)(per)?(hour|hr|h)|perhour)$/,
  lessonRate: /^((per)?lesson(rate|price|fee)|(rate|price|fee)(per)?lesson|perlesson)$/,
  basis: /^((rate|billing)?(basis|unit)|(rate|billing)type|per|billed)$/,
  currency: /^(currency(code)?|ccy)$/,
  balance: /^(opening|starting|current)?balance$/,
  owed: /^((amount|balance)?(owe[ds]|owing|outstanding)(amount|balance|fees)?|(amount|balance)due)$/,
};

export type Column = keyof typeof HEADINGS;
export type Columns = Map<Column, number>;

const ALL_COLUMNS = Object.keys(HEADINGS) as Column[];

/** The currency in a heading such as "Rate (EUR)" or "Balance £". "Balance (due)" has none. */
export const markInHeading = (heading: string) =>
  [...heading.matchAll(/[([]\s*([A-Za-z]{3})\s*[)\]]|[$£¥₠-₿]/g)]
    .map(([sign, code = sign]) => code)
    .find(namesCurrency) ?? '';

export function columnHeaded(heading: string): Column | undefined {
  const letters = heading
    .replace(markInHeading(heading), '')
    .toLowerCase()
    .replace(/[^a-z]/g, '');
  return ALL_COLUMNS.find((column) => HEADINGS[column].test(letters));
}

/** How many columns a row names, or none if it names no student. */
export function scoreAsHeader(cells: readonly string[]): number {
  const named = new Set(cells.map(columnHeaded).filter(Boolean));
  return named.has('student') || named.has('firstName') ? named.size : 0;
}

export function columnsOf(headings: readonly string[]): Columns {
  const columns: Columns = new Map();
  headings.forEach((heading, index) => {
    const column = columnHeaded(heading);
    if (!column) return;
    const first = headings[columns.get(column) ?? -1];
    if (first) throw new AppError('csvRepeatedColumn', { first, second: heading });
    columns.set(column, index);
  });
  return columns;
}
