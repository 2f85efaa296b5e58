import { balanceSchema, entrySchema, type Entry } from '@/domain/billing/ledger';
import type { Period } from '@/domain/billing/period';
import { ratePackageSchema } from '@/domain/billing/ratePackage';
import { lessonRecordSchema, recordPath, type LessonRecord } from '@/domain/billing/record';
import { ledgerTotalsSchema, lessonTotalsSchema } from '@/domain/billing/totals';
import { monthOfDate } from '@/domain/time';
import type { Filter, ListSource } from '../firebase/database';

/** Staff name the practice, and themselves unless they see the team. A family names the payer. */
export type RecordScope = Partial<
  Pick<LessonRecord, 'practiceId' | 'teacherId' | 'studentId' | 'payerId'>
>;

export type EntryScope = Pick<Entry, 'practiceId'> &
  Partial<Pick<Entry, 'accountId' | 'currency' | 'teacherId' | 'kind'>>;

/** A contact who pays. */
export interface Payer {
  id: string;
  practiceId: string;
}

const matching = (fields: object): Filter[] =>
  Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .map(([field, value]) => [field, '==', value]);

const between = (field: string, first: string, last: string): Filter[] => [
  [field, '>=', first],
  [field, '<=', last],
];

const inMonths = ({ from, to }: Period) => between('month', monthOfDate(from), monthOfDate(to));

export const packagesOf = (practiceId: string) => ({
  collection: 'ratePackages',
  schema: ratePackageSchema,
  where: matching({ practiceId }),
});

export const balancesIn = (practiceId: string, accountId?: string) => ({
  collection: 'balances',
  schema: balanceSchema,
  where: matching({ practiceId, accountId }),
});

export const balancesOf = (payer: Payer) => balancesIn(payer.practiceId, payer.id);

/** Newest first. */
export const entriesIn = (scope: EntryScope, period?: Period): ListSource<Entry> => ({
  collection: 'transactions',
  schema: entrySchema,
  where: [...matching(scope), ...(period ? between('date', period.from, period.to) : [])],
  orderBy: [
    ['date', 'desc'],
    ['createdAt', 'desc'],
  ],
});

/** A lesson's charges, fees and corrections on one account. */
export const entriesForLesson = (payer: Payer, lessonId: string) => ({
  collection: 'transactions',
  schema: entrySchema,
  where: matching({ practiceId: payer.practiceId, accountId: payer.id, lessonId }),
});

export const recordById = (recordId: string) => ({
  document: recordPath(recordId),
  schema: lessonRecordSchema,
});

/** Newest first. */
export const recordsIn = (scope: RecordScope, period?: Period): ListSource<LessonRecord> => ({
  collection: 'lessonRecords',
  schema: lessonRecordSchema,
  where: [...matching(scope), ...(period ? between('date', period.from, period.to) : [])],
  orderBy: [
    ['date', 'desc'],
    ['startedAt', 'desc'],
  ],
});

export const recordsOfLesson = (scope: RecordScope, lessonId: string) => ({
  collection: 'lessonRecords',
  schema: lessonRecordSchema,
  where: matching({ ...scope, lessonId }),
});

function grainOf({ studentId, payerId, teacherId }: RecordScope) {
  if (studentId || payerId) return 'student';
  return teacherId ? 'teacher' : 'practice';
}

export const lessonTotalsIn = (scope: RecordScope, period: Period) => ({
  collection: 'lessonTotals',
  schema: lessonTotalsSchema,
  where: [...matching({ ...scope, grain: grainOf(scope) }), ...inMonths(period)],
});

export const ledgerTotalsIn = (practiceId: string, period: Period) => ({
  collection: 'ledgerTotals',
  schema: ledgerTotalsSchema,
  where: [...matching({ practiceId }), ...inMonths(period)],
});
