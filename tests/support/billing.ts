import { randomUUID } from 'node:crypto';
import { endLesson, postEntry, savePackage, startLesson } from '@/domain/billing/contracts';
import { balanceIdOf, recordIdOf } from '@/domain/billing/ids';
import { lessonRecordSchema } from '@/domain/billing/record';
import { spanFrom } from '@/domain/billing/span';
import { ledgerTotalsSchema } from '@/domain/billing/totals';
import { lessonPath } from '@/domain/lessons/lesson';
import { dateOf, MINUTE_MS } from '@/domain/time';
import { adminDb } from '../../dev/node/admin';
import { bookLesson } from './lessons';

export const today = () => dateOf(new Date(), 'Europe/Madrid');

/** The id of a new package: 40.00 EUR an hour, unless told otherwise. */
export async function addPackage(teacher, choices = {}) {
  const id = randomUUID();
  await teacher.call(savePackage, {
    id,
    practiceId: teacher.practiceId,
    name: 'Standard',
    basis: 'hourly',
    amountMinor: 4000,
    currency: 'EUR',
    ...choices,
  });
  return id;
}

/** Any test's sweep ends a back-dated lesson with an empty call: book it `withCall: false`. */
export async function moveStartBack(lessonId, ms) {
  const startedAt = new Date(Date.now() - ms);
  await adminDb.doc(lessonPath(lessonId)).update({ startedAt });
  return startedAt;
}

/** A lesson taught in person that started `minutesAgo`, and is still live. */
export async function liveLesson(teacher, { minutesAgo = 45, ...choices }) {
  const lesson = await bookLesson(teacher, { withCall: false, ...choices });
  await teacher.call(startLesson, { lessonId: lesson.id });
  const startedAt = await moveStartBack(lesson.id, minutesAgo * MINUTE_MS);
  return { ...lesson, state: 'live', startedAt };
}

export const endAfter = (teacher, lesson, minutes, choices = {}) =>
  teacher.call(endLesson, {
    lessonId: lesson.id,
    ...spanFrom(lesson.startedAt, minutes),
    ...choices,
  });

/** A completed lesson with its records and charges, logged as if it had already happened. */
export async function teachLesson(teacher, { minutes = 45, attendance = {}, ...choices }) {
  const startAt = choices.startAt ?? new Date(Date.now() - minutes * MINUTE_MS);
  const lesson = await bookLesson(teacher, { withCall: false, ...choices, startAt });
  const logged = { ...lesson, startedAt: lesson.startAt };
  await endAfter(teacher, logged, minutes, { outcome: 'logged', attendance });
  return logged;
}

/** The id of a new payment: in euros and dated today, unless told otherwise. */
export async function pay(teacher, accountId, amountMinor, choices = {}) {
  const payment = { id: randomUUID(), currency: 'EUR', date: today(), note: '', ...choices };
  const reply = await teacher.call(postEntry, {
    type: 'payment',
    accountId,
    amountMinor,
    ...payment,
  });
  return reply.entryId;
}

export async function storedRecord(lessonId, studentId) {
  const id = recordIdOf(lessonId, studentId);
  const snapshot = await adminDb.doc(`lessonRecords/${id}`).get();
  return snapshot.exists ? lessonRecordSchema.parse({ ...snapshot.data(), id }) : null;
}

export async function storedBalance(accountId, currency = 'EUR') {
  const snapshot = await adminDb.doc(`balances/${balanceIdOf(accountId, currency)}`).get();
  return snapshot.get('amountMinor') ?? 0;
}

export async function storedLedgerTotals(practiceId) {
  const { docs } = await adminDb
    .collection('ledgerTotals')
    .where('practiceId', '==', practiceId)
    .get();
  return docs.map((snapshot) => ledgerTotalsSchema.parse(snapshot.data()));
}
