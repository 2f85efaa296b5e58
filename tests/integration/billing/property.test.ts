import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { postEntry } from '@/domain/billing/contracts';
import { summariseLedger, summariseTeaching } from '@/domain/billing/summaries';
import { sum } from '@/domain/numbers';
import { shiftDate } from '@/domain/time';
import * as api from '@/services/api/billing.api';
import { createPerson } from '../../../dev/node/client';
import { addPackage, endAfter, liveLesson, storedLedgerTotals, today } from '../../support/billing';
import { addParent, addStudent } from '../../support/people';

const SEED = Number(process.env.SEED ?? 2027);
const STEPS = Number(process.env.STEPS ?? 24);
const AT_ONCE = 6;

const RATES = [
  { basis: 'hourly', amountMinor: 3333, currency: 'EUR' },
  { basis: 'per_lesson', amountMinor: 3500, currency: 'JPY' },
  { basis: 'hourly', amountMinor: 12_345, currency: 'KWD' },
];
const CURRENCIES = RATES.map(({ currency }) => currency);

const anyStep = fc.record({
  type: fc.constantFrom('lesson', 'lesson', 'payment', 'adjustment', 'reversal'),
  sent: fc.constantFrom('once', 'again', 'twice at once'),
  pupils: fc.shuffledSubarray([0, 1, 2], { minLength: 1 }),
  attendance: fc.constantFrom('present', 'absentCharged', 'absentWaived'),
  minutes: fc.integer({ min: 0, max: 120 }),
  amountMinor: fc.integer({ min: 1, max: 50_000 }),
  currency: fc.constantFrom(...CURRENCIES),
  daysAgo: fc.nat(70),
});

/** Notes what a step should add to the books, and returns the call that makes it. */
async function prepare({ teacher, students, expected }, step) {
  const { type, pupils, minutes, currency } = step;
  const payerOf = (pupil) => students[pupil].parentId ?? students[pupil].id;
  if (type === 'lesson') {
    const studentIds = pupils.map((pupil) => students[pupil].id);
    const lesson = await liveLesson(teacher, { studentIds, minutesAgo: 121 });
    for (const pupil of pupils) {
      const { basis, amountMinor, currency } = RATES[pupil];
      const price = basis === 'hourly' ? Math.round((amountMinor * minutes) / 60) : amountMinor;
      const waived = pupil === pupils[0] && step.attendance === 'absentWaived';
      const recordId = `${lesson.id}~${students[pupil].id}`;
      expected.recordIds.push(recordId);
      if (waived || price === 0) continue;
      expected.entries.set(`charge~${recordId}`, [payerOf(pupil), currency, -price]);
    }
    const attendance = { [studentIds[0]]: step.attendance };
    return () => endAfter(teacher, lesson, minutes, { attendance });
  }
  if (type === 'reversal') {
    const entryId = expected.reversible[step.amountMinor % expected.reversible.length];
    if (!entryId) return async () => {};
    const [accountId, code, minor] = expected.entries.get(entryId);
    expected.entries.set(`reversal~${entryId}`, [accountId, code, -minor]);
    return () => teacher.call(postEntry, { type, entryId, note: 'Undone' });
  }
  const [id, accountId] = [randomUUID(), payerOf(pupils[0])];
  const amountMinor = type === 'payment' || minutes % 2 ? step.amountMinor : -step.amountMinor;
  const date = shiftDate(today(), -step.daysAgo);
  expected.entries.set(`entry~${id}`, [accountId, currency, amountMinor]);
  return () =>
    teacher.call(postEntry, { type, id, accountId, currency, amountMinor, date, note: 'Random' });
}

async function send(call, sent) {
  await Promise.all(sent === 'twice at once' ? [call(), call()] : [call()]);
  if (sent === 'again') await call();
}

test(`random lessons, payments, adjustments and retries keep the books (seed ${SEED})`, async () => {
  const teacher = await createPerson('teacher');
  const { practiceId, database } = teacher;
  const parent = await addParent(teacher);
  const students = [];
  for (const [index, rate] of RATES.entries()) {
    const packageId = await addPackage(teacher, rate);
    students.push(await addStudent(teacher, { packageId, parentId: index < 2 ? parent.id : null }));
  }

  const expected = { recordIds: [], entries: new Map(), reversible: [] };
  const steps = fc.sample(anyStep, { seed: SEED, numRuns: STEPS });
  while (steps.length > 0) {
    expected.reversible = [...expected.entries.keys()].filter((id) => !id.startsWith('reversal'));
    await Promise.all(
      steps
        .splice(0, AT_ONCE)
        .map(async (step) => send(await prepare({ teacher, students, expected }, step), step.sent)),
    );
  }

  const always = { from: '2000-01-01', to: '2999-12-31' };
  const [entries, records, balances, ledgerTotals, lessonTotals] = await Promise.all([
    database.list(api.entriesIn({ practiceId })),
    database.list(api.recordsIn({ practiceId, teacherId: teacher.uid })),
    database.list(api.balancesIn(practiceId)),
    storedLedgerTotals(practiceId),
    database.list(api.lessonTotalsIn({ practiceId, teacherId: teacher.uid }, always)),
  ]);
  const total = (rows, wanted) =>
    sum(
      rows
        .filter((row) => Object.entries(wanted).every(([field, value]) => row[field] === value))
        .map(({ amountMinor }) => amountMinor),
    );

  expect(records.map(({ id }) => id).sort()).toEqual(expected.recordIds.sort());
  expect(
    new Map(
      entries.map((entry) => [entry.id, [entry.accountId, entry.currency, entry.amountMinor]]),
    ),
  ).toEqual(expected.entries);
  expect(new Set(balances.map(({ id }) => id))).toEqual(
    new Set(entries.map(({ accountId, currency }) => `${accountId}~${currency}`)),
  );
  for (const { accountId, currency, amountMinor } of balances) {
    expect(amountMinor).toBe(total(entries, { accountId, currency }));
  }
  for (const currency of CURRENCIES) {
    const { amounts } = summariseTeaching(lessonTotals, always).total;
    expect(amounts[currency] ?? 0).toBe(total(records, { currency }));
    for (const kind of ['charge', 'payment', 'adjustment']) {
      expect(summariseLedger(ledgerTotals, currency).total[kind]).toBe(
        total(entries, { currency, kind }),
      );
    }
  }
}, 600_000);
