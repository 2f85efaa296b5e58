import type { Transaction } from 'firebase-admin/firestore';
import { balanceIdOf, joinIds } from '@/domain/billing/ids';
import type { Entry } from '@/domain/billing/ledger';
import { NO_TEACHER } from '@/domain/billing/totals';
import { monthOfDate } from '@/domain/time';
import { db } from '../lib/admin';
import type { Stored } from '../lib/documents';
import { Tallies } from './Tallies';

const BLANKS = {
  note: '',
  reason: null,
  reversesId: null,
  lessonRecordId: null,
  lessonId: null,
  studentId: null,
  teacherId: null,
  minutes: null,
} satisfies Partial<Entry>;

export type NewEntry = Omit<Entry, keyof typeof BLANKS | 'createdAt'> &
  Partial<Pick<Entry, keyof typeof BLANKS>>;

type Ledger = Pick<Entry, 'accountId' | 'currency'>;

export const entryPath = (entryId: string) => `transactions/${entryId}`;

export const ledgerTotalsPath = (practiceId: string, month: string) =>
  `ledgerTotals/${joinIds(practiceId, month)}`;
export const balancePath = ({ accountId, currency }: Ledger) =>
  `balances/${balanceIdOf(accountId, currency)}`;

/** The only writer of entries, so a balance or a month's total never changes without one. */
export function postEntries(transaction: Transaction, entries: readonly NewEntry[]): void {
  const tallies = new Tallies();
  for (const { id, ...fields } of entries) {
    const entry: Stored<Entry> = { ...BLANKS, ...fields, createdAt: new Date() };
    transaction.create(db.doc(entryPath(id)), entry);

    const { practiceId, accountId, currency, amountMinor, teacherId, kind } = entry;
    const month = monthOfDate(entry.date);
    tallies.add(balancePath(entry), { practiceId, accountId, currency }, { amountMinor });
    tallies.add(
      ledgerTotalsPath(practiceId, month),
      { practiceId, month },
      { currencies: { [currency]: { [teacherId ?? NO_TEACHER]: { [kind]: amountMinor } } } },
    );
  }
  tallies.writeIn(transaction);
}

/** Lets a prepaid balance show as lessons left. Goes with an entry on the same ledger. */
export function noteLessonPrice(
  transaction: Transaction,
  ledger: Ledger,
  studentId: string,
  priceMinor: number,
): void {
  const lessonPrices = { [studentId]: priceMinor };
  transaction.set(db.doc(balancePath(ledger)), { lessonPrices }, { merge: true });
}
