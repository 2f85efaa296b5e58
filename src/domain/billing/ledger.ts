import * as z from 'zod';
import { documentId, instant, localDate } from '../fields';
import { sum } from '../numbers';
import { ledgerId } from './ids';

/** `transactions/{id}`: one line of a payer's ledger, written once and never changed or deleted. */
export const entrySchema = z.object({
  id: ledgerId,
  practiceId: documentId,
  /** The contact who pays. */
  accountId: documentId,
  kind: z.enum(['charge', 'payment', 'adjustment']),
  /** Charges are negative. */
  amountMinor: z.int(),
  currency: z.string(),
  /** The day that it counts on, in the practice's zone. */
  date: localDate,
  note: z.string(),
  /** Why an adjustment was made. */
  reason: z.enum(['manual', 'reversal', 'lateCancellation', 'openingBalance']).nullable(),
  reversesId: ledgerId.nullable(),
  lessonRecordId: ledgerId.nullable(),
  lessonId: documentId.nullable(),
  studentId: documentId.nullable(),
  teacherId: documentId.nullable(),
  /** The length of the lesson that a charge is for. */
  minutes: z.int().nullable(),
  createdAt: instant,
  createdBy: documentId,
});

/** `balances/{accountId~currency}`: the sum of one ledger, changed only together with an entry. */
export const balanceSchema = z.object({
  id: ledgerId,
  practiceId: documentId,
  accountId: documentId,
  currency: z.string(),
  amountMinor: z.int(),
  /** What a lesson of the planned length last cost, for each student on this account. */
  lessonPrices: z.record(z.string(), z.int()).default({}),
});

export type Entry = z.infer<typeof entrySchema>;
export type Balance = z.infer<typeof balanceSchema>;

const LOW_LESSONS = 1;

/** How far a prepaid balance goes; null when it is not in credit or no price is known. */
export function prepaidLessons({ amountMinor, lessonPrices }: Balance) {
  const prices = Object.values(lessonPrices).filter((price) => price > 0);
  if (amountMinor <= 0 || prices.length === 0) return null;
  const left = Math.floor((amountMinor * prices.length) / sum(prices));
  return { left, low: left <= LOW_LESSONS };
}

export const isReversed = (entry: Entry, others: readonly Entry[]) =>
  others.some(({ reversesId }) => reversesId === entry.id);

/** Works back from the balance, so the newest page needs none of the entries before it. */
export function withRunningTotals(newestFirst: readonly Entry[], balanceMinor: number) {
  let total = balanceMinor;
  return newestFirst.map((entry) => {
    const totalMinor = total;
    total -= entry.amountMinor;
    return { entry, totalMinor };
  });
}
