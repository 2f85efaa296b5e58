import type * as z from 'zod';
import { CURRENCIES } from '../billing/money';
import { isMarkOf, namesCurrency, parseAmount, splitAmount } from '../billing/parseAmount';
import type { Basis } from '../billing/ratePackage';
import type { AmountErrorCode } from '../errors/billing';
import { emailAddress, personName } from '../fields';
import { markInHeading, type Column } from './columns';
import type { ImportRow, Person } from './contracts';

export type Fault =
  | AmountErrorCode
  | 'nameMissing'
  | 'nameTooLong'
  | 'parentNameMissing'
  | 'emailInvalid'
  | 'currencyUnclear'
  | 'basisUnclear'
  | 'rateNegative'
  | 'twoAmounts'
  | 'extraCells'
  | 'repeatedStudent'
  | 'repeatedBalance';

/** Why one row cannot be imported. */
export class RowProblem extends Error {
  constructor(
    readonly fault: Fault,
    readonly value = '',
  ) {
    super(fault);
  }
}

/** What a file means where it does not say. */
export interface Assumptions {
  currency: string;
  basis: Basis;
}

export interface Cell {
  column: Column;
  heading: string;
  text: string;
}

/** The cells of one row that hold something. */
export type Cells = Partial<Record<Column, Cell>>;

/** No other currency is meant by these signs, unlike $ or kr. */
const KNOWN_BY_SIGN = ['EUR', 'GBP', 'INR'];
const BASIS_OF_COLUMN: Partial<Record<Column, Basis>> = {
  hourlyRate: 'hourly',
  lessonRate: 'per_lesson',
};

function checked(schema: z.ZodType<string>, text: string, fault: Fault): string {
  const result = schema.safeParse(text);
  if (!result.success) throw new RowProblem(fault, text);
  return result.data;
}

const personOf = (name: string, email: Cell | undefined): Person => ({
  name: checked(personName, name, name ? 'nameTooLong' : 'nameMissing'),
  email: email ? checked(emailAddress, email.text, 'emailInvalid') : null,
});

function studentName({ student, firstName, lastName }: Cells): string {
  const parts = firstName && lastName ? [firstName, lastName] : [firstName, student, lastName];
  const whole = student && parts.every((part) => !part || student.text.includes(part.text));
  return whole ? student.text : parts.flatMap((part) => part?.text ?? []).join(' ');
}

function onlyOne(...cells: (Cell | undefined)[]): Cell | undefined {
  const [first, second] = cells.filter((cell) => cell !== undefined);
  if (first && second) throw new RowProblem('twoAmounts', `${first.heading}, ${second.heading}`);
  return first;
}

function basisNamed(text: string): Basis {
  const word = text.toLowerCase().replace(/^(per|an?|by the|each)[ _-]|[^a-z]/g, '');
  if (/^(h|ph|hrs?|hours?|hourly)$/.test(word)) return 'hourly';
  if (/^(lessons?|sessions?|class|flat|fixed)$/.test(word)) return 'per_lesson';
  throw new RowProblem('basisUnclear', text);
}

/** Parts `€40/h` or `35 per lesson` into the amount and what it is for. */
function splitRate(cell: Cell) {
  const [text = '', unit] = cell.text.split(/(?:\/|\b(?:per|an?) )(.+)/i);
  return { amount: { ...cell, text }, unit };
}

function currencyMarked(mark: string, assumed: string): string {
  if (CURRENCIES.has(mark.toUpperCase())) return mark.toUpperCase();
  const currency = [assumed, ...KNOWN_BY_SIGN].find((candidate) => isMarkOf(mark, candidate));
  if (!currency) throw new RowProblem('currencyUnclear', mark);
  return currency;
}

function currencyOf(named: Cell | undefined, amounts: (Cell | undefined)[], assumed: string) {
  if (named) return currencyMarked(named.text, assumed);
  const marked = amounts
    .filter((cell) => cell !== undefined)
    .flatMap(({ text, heading }) => {
      const mark = [splitAmount(text)?.mark ?? '', markInHeading(heading)].find(namesCurrency);
      return mark ? { text, mark } : [];
    });
  const currency = currencyMarked(marked[0]?.mark ?? assumed, assumed);
  const other = marked.find(({ mark }) => !isMarkOf(mark, currency));
  if (other) throw new RowProblem('amountOtherCurrency', other.text);
  return currency;
}

function minorOf({ text }: Cell, currency: string): number {
  const amount = parseAmount(text, currency);
  if ('fault' in amount) throw new RowProblem(amount.fault, text);
  return amount.minor;
}

function moneyOf(cells: Cells, assumed: Assumptions) {
  const rateCell = onlyOne(cells.rate, cells.hourlyRate, cells.lessonRate);
  const opening = onlyOne(cells.balance, cells.owed);
  const { amount, unit = cells.basis?.text } = rateCell ? splitRate(rateCell) : {};
  const currency = currencyOf(cells.currency, [amount, opening], assumed.currency);

  const written = opening ? minorOf(opening, currency) : 0;
  const openingMinor = cells.owed ? 0 - written : written;
  if (!amount) return { currency, openingMinor, rate: null };

  const rateMinor = minorOf(amount, currency);
  if (rateMinor < 0) throw new RowProblem('rateNegative', amount.text);
  const basis = unit ? basisNamed(unit) : (BASIS_OF_COLUMN[amount.column] ?? assumed.basis);
  return { currency, openingMinor, rate: { basis, rateMinor } };
}

/** Throws a `RowProblem` rather than guess. */
export function readRow(cells: Cells, assumed: Assumptions): ImportRow {
  const { parent, parentEmail } = cells;
  const student = personOf(studentName(cells), cells.email);
  if (parentEmail && !parent) throw new RowProblem('parentNameMissing', parentEmail.text);
  return {
    student,
    parent: parent ? personOf(parent.text, parentEmail) : null,
    ...moneyOf(cells, assumed),
  };
}
