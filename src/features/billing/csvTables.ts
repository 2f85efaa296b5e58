import type { Entry } from '@/domain/billing/ledger';
import { plainAmount } from '@/domain/billing/money';
import { isVoid, type LessonRecord } from '@/domain/billing/record';
import type { Table } from '@/domain/csv';
import { wallClockOf } from '@/domain/time';
import { i18n } from '@/services/i18n';
import type { billing } from '@/services/i18n/en/billing';
import { entryLabel } from './wording';

export type NameOf = (id: string | null) => string;

type Heading = keyof typeof billing.csv;

const t = i18n.getFixedT(null, 'billing');

const tableOf = <Row>(rows: readonly Row[], columns: [Heading, (row: Row) => string][]): Table => [
  columns.map(([heading]) => t(`csv.${heading}`)),
  ...rows.map((row) => columns.map(([, cellOf]) => cellOf(row))),
];

export const entriesTable = (entries: readonly Entry[], nameOf: NameOf) =>
  tableOf(entries, [
    ['date', ({ date }) => date],
    ['payer', ({ accountId }) => nameOf(accountId)],
    ['kind', ({ kind }) => kind],
    ['description', entryLabel],
    ['student', ({ studentId }) => nameOf(studentId)],
    ['teacher', ({ teacherId }) => nameOf(teacherId)],
    ['minutes', ({ minutes }) => String(minutes ?? '')],
    ['note', ({ note }) => note],
    ['amount', ({ amountMinor, currency }) => plainAmount(amountMinor, currency)],
    ['currency', ({ currency }) => currency],
  ]);

export const recordsTable = (records: readonly LessonRecord[], nameOf: NameOf, zone: string) =>
  tableOf(records, [
    ['date', ({ startedAt }) => wallClockOf(startedAt, zone).date],
    ['start', ({ startedAt }) => wallClockOf(startedAt, zone).time],
    ['end', ({ endedAt }) => wallClockOf(endedAt, zone).time],
    ['student', ({ studentId }) => nameOf(studentId)],
    ['payer', ({ payerId }) => nameOf(payerId)],
    ['teacher', ({ teacherId }) => nameOf(teacherId)],
    ['attendance', (row) => t(isVoid(row.outcome) ? 'notHeld' : `attendance.${row.attendance}`)],
    ['minutes', ({ actualMinutes }) => String(actualMinutes)],
    ['basis', ({ basis }) => (basis ? t(`packages.${basis}`) : '')],
    ['rate', ({ rateMinor, currency }) => (currency ? plainAmount(rateMinor, currency) : '')],
    [
      'amount',
      ({ amountMinor, currency }) => (currency ? plainAmount(amountMinor, currency) : '0'),
    ],
    ['currency', ({ currency }) => currency ?? ''],
  ]);
