import type { Transaction } from 'firebase-admin/firestore';
import type * as z from 'zod';
import type { postEntry } from '@/domain/billing/contracts';
import { joinIds } from '@/domain/billing/ids';
import { entrySchema } from '@/domain/billing/ledger';
import { lessonRecordSchema, recordPath } from '@/domain/billing/record';
import { AppError } from '@/domain/errors';
import { payerOf } from '@/domain/people/contact';
import { dateOf } from '@/domain/time';
import { requireRow } from '../lib/documents';
import { requireContact, requireLesson } from '../lib/rows';
import { requireAccount } from './access';
import { entryPath, type NewEntry } from './ledger';

type Posting = z.output<typeof postEntry.input>;

interface Context {
  uid: string;
  transaction: Transaction;
}

type Draft<Type extends Posting['type']> = (
  posting: Extract<Posting, { type: Type }>,
  context: Context,
) => Promise<NewEntry>;

/** Checks the caller, and gives what every entry on this account starts from. */
async function headOf(accountId: string, { uid, transaction }: Context, date?: string) {
  const { practice } = (await requireAccount(uid, accountId, transaction)).staff;
  const today = dateOf(new Date(), practice.timezone);
  if (date && date > today) throw new AppError('dateInFuture');
  return { practiceId: practice.id, accountId, createdBy: uid, date: date ?? today };
}

const payment: Draft<'payment'> = async ({ id, type, ...posting }, context) => ({
  ...posting,
  ...(await headOf(posting.accountId, context, posting.date)),
  id: joinIds('entry', id),
  kind: type,
});

const adjustment: Draft<'adjustment'> = async ({ id, type, recordId, ...posting }, context) => {
  const entry: NewEntry = {
    ...posting,
    ...(await headOf(posting.accountId, context, posting.date)),
    id: joinIds('entry', id),
    kind: type,
    reason: 'manual',
  };
  if (!recordId) return entry;
  const path = recordPath(recordId);
  const record = await requireRow(lessonRecordSchema, path, context.transaction);
  if (record.payerId !== entry.accountId) throw new AppError('notFound');
  if (record.currency && record.currency !== entry.currency) {
    throw new AppError('amountOtherCurrency');
  }
  const { lessonId, studentId, teacherId } = record;
  return { ...entry, lessonRecordId: recordId, lessonId, studentId, teacherId };
};

const reversal: Draft<'reversal'> = async ({ entryId, note }, context) => {
  const original = await requireRow(entrySchema, entryPath(entryId), context.transaction);
  const head = await headOf(original.accountId, context);
  if (original.reversesId) throw new AppError('cannotReverse');
  return {
    ...original,
    ...head,
    id: joinIds('reversal', entryId),
    kind: 'adjustment',
    reason: 'reversal',
    reversesId: entryId,
    amountMinor: -original.amountMinor,
    minutes: null,
    note,
  };
};

const lateCancellation: Draft<'lateCancellation'> = async ({ type, ...fee }, context) => {
  const { lessonId, studentId } = fee;
  const student = await requireContact(studentId, context.transaction);
  const head = await headOf(payerOf(student), context);
  const lesson = await requireLesson(lessonId, context.transaction);
  if (!lesson.studentIds.includes(studentId)) throw new AppError('notFound');
  if (lesson.state !== 'cancelled') throw new AppError('feeNeedsCancellation');
  return {
    ...fee,
    ...head,
    id: joinIds('fee', lessonId, studentId),
    kind: 'adjustment',
    reason: type,
    amountMinor: -fee.amountMinor,
    teacherId: lesson.teacherId,
  };
};

/** The entry that a posting asks for, once the caller has been checked. */
export function draftEntry(posting: Posting, context: Context): Promise<NewEntry> {
  switch (posting.type) {
    case 'payment':
      return payment(posting, context);
    case 'adjustment':
      return adjustment(posting, context);
    case 'reversal':
      return reversal(posting, context);
    case 'lateCancellation':
      return lateCancellation(posting, context);
  }
}
