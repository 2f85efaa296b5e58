import type { Transaction } from 'firebase-admin/firestore';
import { joinIds } from '@/domain/billing/ids';
import { isVoid, recordPath, type LessonRecord } from '@/domain/billing/record';
import { monthOfDate } from '@/domain/time';
import { db } from '../lib/admin';
import { ledgerTotalsPath, postEntries, type NewEntry } from './ledger';
import { Tallies } from './Tallies';

export function chargeOf(record: LessonRecord, createdBy: string): NewEntry[] {
  const { practiceId, lessonId, studentId, teacherId, date, currency, amountMinor } = record;
  if (!currency || amountMinor === 0) return [];
  return [
    {
      practiceId,
      lessonId,
      studentId,
      teacherId,
      date,
      currency,
      createdBy,
      id: joinIds('charge', record.id),
      kind: 'charge',
      accountId: record.payerId,
      amountMinor: -amountMinor,
      lessonRecordId: record.id,
      minutes: record.actualMinutes,
    },
  ];
}

/** A class counts as one lesson for its teacher, so only its first record carries the time. */
function tally(tallies: Tallies, record: LessonRecord, firstOfClass: boolean): void {
  const { practiceId, teacherId, studentId, payerId, date, currency } = record;
  const month = monthOfDate(date);
  const taught = record.lessonKind === 'lesson' && !isVoid(record.outcome);
  const amounts = currency ? { [currency]: record.amountMinor } : {};
  const nobody = { teacherId: null, studentId: null, payerId: null };

  const add = (grain: string, whose: Record<string, string>, counted: boolean) =>
    tallies.add(
      `lessonTotals/${joinIds(practiceId, month, ...Object.values(whose))}`,
      { practiceId, month, grain, ...nobody, ...whose },
      {
        days: {
          [date]: { amounts, ...(counted && { lessons: 1, minutes: record.actualMinutes }) },
        },
      },
    );
  add('practice', {}, taught && firstOfClass);
  add('teacher', { teacherId }, taught && firstOfClass);
  add('student', { teacherId, studentId, payerId }, taught);

  if (taught && firstOfClass) {
    const minutes = { [teacherId]: record.actualMinutes };
    tallies.add(ledgerTotalsPath(practiceId, month), { practiceId, month }, { minutes });
  }
}

/** Writes records, a lesson's side by side, with their charges and every total that they add to. */
export function writeRecords(
  transaction: Transaction,
  records: readonly LessonRecord[],
  createdBy: string,
): void {
  const tallies = new Tallies();
  records.forEach((record, index) => {
    const { id, ...fields } = record;
    transaction.create(db.doc(recordPath(id)), fields);
    tally(tallies, record, record.lessonId !== records[index - 1]?.lessonId);
  });
  tallies.writeIn(transaction);
  postEntries(
    transaction,
    records.flatMap((record) => chargeOf(record, createdBy)),
  );
}
