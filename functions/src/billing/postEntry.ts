import type { Transaction } from 'firebase-admin/firestore';
import * as contracts from '@/domain/billing/contracts';
import { balanceSchema, entrySchema, type Entry } from '@/domain/billing/ledger';
import { AppError } from '@/domain/errors';
import { db } from '../lib/admin';
import { findRow } from '../lib/documents';
import { implement } from '../lib/implement';
import { requireContact } from '../lib/rows';
import { contactsWith } from '../people/contacts';
import { draftEntry } from './draftEntry';
import { balancePath, entryPath, noteLessonPrice, postEntries, type NewEntry } from './ledger';
import { currentRate } from './rates';

const isRetryOf = (posted: Entry, entry: NewEntry) =>
  (['accountId', 'kind', 'amountMinor', 'currency'] as const).every(
    (field) => posted[field] === entry[field],
  );

async function studentsOn(accountId: string) {
  const payer = await requireContact(accountId);
  return payer.kind === 'student' ? [payer] : contactsWith('parentId', accountId);
}

/**
 * Money paid before the first lesson still shows as lessons left, of an hour each. An estimate
 * needs no locks, so this reads outside the transaction.
 */
async function estimateLessonPrices(transaction: Transaction, payment: NewEntry) {
  const [balance, students] = await Promise.all([
    findRow(balanceSchema, balancePath(payment)),
    studentsOn(payment.accountId),
  ]);
  for (const student of students) {
    const [teacherId] = student.teacherIds;
    if (!teacherId || student.archived || balance?.lessonPrices[student.id]) continue;
    const terms = { practiceId: payment.practiceId, teacherId, packageId: null };
    const rate = await currentRate(terms, student);
    if (rate?.currency === payment.currency) {
      noteLessonPrice(transaction, payment, student.id, rate.rateMinor);
    }
  }
}

export const postEntry = implement(contracts.postEntry, (posting, { uid }) =>
  db.runTransaction(async (transaction) => {
    const entry = await draftEntry(posting, { uid, transaction });
    const posted = await findRow(entrySchema, entryPath(entry.id), transaction);
    // The reply to a first try was lost, and the amount or the date has been edited since.
    const redated = 'date' in posting && posting.date !== posted?.date;
    if (posted && (redated || !isRetryOf(posted, entry))) throw new AppError('postedDifferently');
    if (!posted) {
      if (entry.kind === 'payment') await estimateLessonPrices(transaction, entry);
      postEntries(transaction, [entry]);
    }
    return { entryId: entry.id };
  }),
);
