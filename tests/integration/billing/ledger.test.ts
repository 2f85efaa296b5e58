import { randomUUID } from 'node:crypto';
import { issueStatement, postEntry } from '@/domain/billing/contracts';
import { recordIdOf } from '@/domain/billing/ids';
import { prepaidLessons } from '@/domain/billing/ledger';
import { importStudents } from '@/domain/importing/contracts';
import { lessonPath } from '@/domain/lessons/lesson';
import { shiftDate } from '@/domain/time';
import { balancesIn, balancesOf, entriesForLesson, packagesOf } from '@/services/api/billing.api';
import { adminDb } from '../../../dev/node/admin';
import { createPerson } from '../../../dev/node/client';
import { addPackage, pay, storedBalance, teachLesson, today } from '../../support/billing';
import { bookLesson } from '../../support/lessons';
import { waitForMail } from '../../support/mail';
import { addParent, addStudent, editContact, newAddress } from '../../support/people';
import { refused } from '../../support/refused';

let teacher, packageId;

beforeAll(async () => {
  teacher = await createPerson('teacher');
  packageId = await addPackage(teacher);
});

const reverse = (entryId) => teacher.call(postEntry, { type: 'reversal', entryId, note: 'Wrong' });

test('a retried payment posts once, and one edited in between is not swallowed', async () => {
  const student = await addStudent(teacher, { packageId });
  const id = randomUUID();
  await pay(teacher, student.id, 20_000, { id });
  await pay(teacher, student.id, 20_000, { id });

  await refused(pay(teacher, student.id, 25_000, { id }), 'postedDifferently');
  const backdated = { id, date: shiftDate(today(), -31) };
  await refused(pay(teacher, student.id, 20_000, backdated), 'postedDifferently');
  await refused(pay(teacher, student.id, 100, { date: shiftDate(today(), 1) }), 'dateInFuture');
  await refused(pay(teacher, student.id, -100), 'amountNegative');
  await refused(pay(teacher, student.id, 1.5), 'amountInvalid');
  await refused(pay(teacher, student.id, 100, { currency: 'XYZ' }), 'currencyUnknown');
  const [balance] = await teacher.database.list(balancesOf(student));
  expect(balance.amountMinor).toBe(20_000);
  expect(prepaidLessons(balance)).toEqual({ left: 5, low: false });
});

test('a charge is corrected beside its record, and reversed at most once', async () => {
  const student = await addStudent(teacher, { packageId });
  const lesson = await teachLesson(teacher, { studentIds: [student.id] });
  const [charge] = await teacher.database.list(entriesForLesson(student, lesson.id));
  const adjust = (choices) =>
    teacher.call(postEntry, {
      ...{ type: 'adjustment', id: randomUUID(), accountId: student.id, date: today() },
      ...{ amountMinor: -500, currency: 'EUR', note: 'Workbook' },
      recordId: recordIdOf(lesson.id, student.id),
      ...choices,
    });

  const { entryId } = await reverse(charge.id);
  await reverse(charge.id);
  await refused(reverse(entryId), 'cannotReverse');
  await refused(adjust({ currency: 'GBP' }), 'amountOtherCurrency');
  await refused(adjust({ note: ' ' }), 'required');
  await adjust({});

  expect(await storedBalance(student.id)).toBe(-500);
  expect(await teacher.database.list(entriesForLesson(student, lesson.id))).toHaveLength(3);
});

test('a late-cancellation fee needs a cancelled lesson, and is charged once', async () => {
  const parent = await addParent(teacher);
  const { id: studentId } = await addStudent(teacher, { parentId: parent.id });
  const { id: lessonId } = await bookLesson(teacher, { studentIds: [studentId] });
  const fee = { lessonId, studentId, amountMinor: 2000, currency: 'EUR', note: '' };
  const charge = () => teacher.call(postEntry, { type: 'lateCancellation', ...fee });

  await refused(charge(), 'feeNeedsCancellation');
  await adminDb.doc(lessonPath(lessonId)).update({ state: 'cancelled' });
  await charge();
  await charge();
  expect(await storedBalance(parent.id)).toBe(-2000);
});

test('a statement leads from opening to closing in each currency, and keeps names as text', async () => {
  const email = newAddress('payer');
  const { id: accountId } = await addStudent(teacher, { name: '<b>Leo</b>', email, packageId });
  await pay(teacher, accountId, 1000, { date: '2026-02-28' });
  await pay(teacher, accountId, 700, { date: '2026-04-01' });
  await pay(teacher, accountId, 500, { date: '2026-03-31', currency: 'GBP' });
  await teachLesson(teacher, { studentIds: [accountId], startAt: new Date('2026-02-28T23:00Z') });

  const period = { from: '2026-03-01', to: '2026-03-31' };
  const { ledgers, html } = await teacher.call(issueStatement, {
    accountId,
    period,
    byEmail: true,
  });

  expect(ledgers).toMatchObject([
    { currency: 'EUR', openingMinor: 1000, lines: [{ totalMinor: -2000 }], closingMinor: -2000 },
    { currency: 'GBP', openingMinor: 0, lines: [{ totalMinor: 500 }], closingMinor: 500 },
  ]);
  expect(html).not.toContain('<b>');
  expect((await waitForMail(email, /statement/)).text).toContain('Closing balance: €20.00 owed');
});

test('importing again adds nobody and no money, even after a rename', async () => {
  const tutor = await createPerson('teacher');
  const { practiceId } = tutor;
  const standard = await addPackage(tutor);
  const row = (name, rateMinor, openingMinor) => ({
    student: { name, email: null },
    parent: { name: 'Grace Okafor', email: null },
    rate: { basis: 'hourly', rateMinor },
    currency: 'EUR',
    openingMinor,
  });
  const rows = [row('Leo', 4000, -8000), row('Mia', 3000, 1500)];
  const contacts = async () => {
    const { docs } = await adminDb
      .collection('contacts')
      .where('practiceId', '==', practiceId)
      .get();
    return Object.fromEntries(docs.map((one) => [one.get('name'), { id: one.id, ...one.data() }]));
  };

  expect(await tutor.call(importStudents, { practiceId, rows })).toEqual({ added: 2 });
  const { Leo, Mia, 'Grace Okafor': grace } = await contacts();
  await editContact(tutor, Mia, { name: 'Amelia' });
  expect(await tutor.call(importStudents, { practiceId, rows })).toEqual({ added: 0 });

  expect(Leo).toMatchObject({ parentId: grace.id, packageId: standard, teacherIds: [tutor.uid] });
  expect(Object.keys(await contacts())).toHaveLength(3);
  expect(await tutor.database.list(packagesOf(practiceId))).toHaveLength(2);
  expect(await storedBalance(grace.id)).toBe(-6500);
});

test('an import too large for one commit still gives siblings one parent, package and balance', async () => {
  const tutor = await createPerson('teacher');
  const { practiceId } = tutor;
  const rows = Array.from({ length: 201 }, (_, index) => ({
    student: { name: `Student ${index}`, email: null },
    parent: index % 200 ? null : { name: 'Grace Okafor', email: null },
    rate: { basis: 'hourly', rateMinor: 4000 },
    currency: 'EUR',
    openingMinor: index % 200 ? 0 : -1000 - index,
  }));
  expect(await tutor.call(importStudents, { practiceId, rows })).toEqual({ added: 201 });
  expect(await tutor.database.list(packagesOf(practiceId))).toHaveLength(1);
  expect(await tutor.database.list(balancesIn(practiceId))).toMatchObject([{ amountMinor: -2200 }]);
});
