import { AggregateField, type Transaction } from 'firebase-admin/firestore';
import { balanceSchema, entrySchema, withRunningTotals } from '@/domain/billing/ledger';
import type { Period } from '@/domain/billing/period';
import type { Statement, StatementLedger } from '@/domain/billing/statement';
import { AppError } from '@/domain/errors';
import { sum } from '@/domain/numbers';
import type { Contact } from '@/domain/people/contact';
import { db } from '../lib/admin';
import { listRows } from '../lib/documents';
import { findContact } from '../lib/rows';

const MOST_LINES = 1000;

async function namesOf(contactIds: (string | null)[]) {
  const distinct = [...new Set(contactIds)].filter((id) => id !== null);
  const contacts = await Promise.all(distinct.map((id) => findContact(id)));
  return new Map<unknown, string | undefined>(contacts.map((one) => [one?.id, one?.name]));
}

async function readLedger(
  { id, practiceId }: Contact,
  currency: string,
  { from, to }: Period,
  transaction: Transaction,
): Promise<StatementLedger> {
  const upToClosing = db
    .collection('transactions')
    .where('practiceId', '==', practiceId)
    .where('accountId', '==', id)
    .where('currency', '==', currency)
    .where('date', '<=', to);
  const listed = upToClosing
    .where('date', '>=', from)
    .orderBy('date', 'desc')
    .orderBy('createdAt', 'desc');
  const [entries, closing] = await Promise.all([
    listRows(entrySchema, listed.limit(MOST_LINES + 1), transaction),
    transaction.get(upToClosing.aggregate({ minor: AggregateField.sum('amountMinor') })),
  ]);
  if (entries.length > MOST_LINES) throw new AppError('periodTooFull', { most: MOST_LINES });

  const names = await namesOf(entries.map(({ studentId }) => studentId));
  const closingMinor = closing.data().minor;
  return {
    currency,
    openingMinor: closingMinor - sum(entries.map(({ amountMinor }) => amountMinor)),
    closingMinor,
    lines: withRunningTotals(entries, closingMinor)
      .map((line) => ({ ...line, studentName: names.get(line.entry.studentId) ?? null }))
      .reverse(),
  };
}

/** Read at one instant, so that the lines always lead from the opening to the closing balance. */
export function readStatement(payer: Contact, period: Period): Promise<Statement> {
  return db.runTransaction(
    async (transaction) => {
      const theirs = db.collection('balances').where('accountId', '==', payer.id);
      const balances = await listRows(balanceSchema, theirs, transaction);
      const ledgers = await Promise.all(
        balances.map(({ currency }) => readLedger(payer, currency, period, transaction)),
      );
      return { practiceName: payer.practiceName, payerName: payer.name, ...period, ledgers };
    },
    { readOnly: true },
  );
}
