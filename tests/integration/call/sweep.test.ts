import { startLesson } from '@/domain/billing/contracts';
import { carryOnWithoutCall } from '@/domain/call/contracts';
import { MINUTE_MS } from '@/domain/time';
import { adminDb } from '../../../dev/node/admin';
import { createPerson } from '../../../dev/node/client';
import { runSweep } from '../../../dev/stack/sweep';
import { addPackage, endAfter, storedBalance, storedRecord } from '../../support/billing';
import { wasInCall } from '../../support/call';
import { bookLesson, storedLesson } from '../../support/lessons';
import { addStudent } from '../../support/people';

let teacher, packageId;

beforeAll(async () => {
  teacher = await createPerson('teacher');
  packageId = await addPackage(teacher);
});

const minutesAgo = (minutes) => new Date(Date.now() - minutes * MINUTE_MS);
const idsIn = async ({ boardId }, name) =>
  (await adminDb.collection(`boards/${boardId}/${name}`).get()).docs.map(({ id }) => id);

/** An hour at 40.00 EUR that has just started. */
async function started() {
  const { id: studentId } = await addStudent(teacher);
  const lesson = await bookLesson(teacher, { studentIds: [studentId], packageId, withCall: true });
  await teacher.call(startLesson, { lessonId: lesson.id });
  return { ...lesson, studentId };
}

/** Moves the start back last, since any test's sweep may then end the lesson. */
async function age(lesson, minutes, { taught = 0, attended = 0 } = {}) {
  const startedAt = minutesAgo(minutes);
  for (const [uid, stayed] of [
    [teacher.uid, taught],
    ['guest', attended],
  ]) {
    const leftAt = new Date(startedAt.getTime() + stayed * MINUTE_MS);
    if (stayed) await wasInCall(lesson.boardId, uid, startedAt, leftAt);
  }
  await adminDb.doc(`lessons/${lesson.id}`).update({ startedAt });
  return { ...lesson, startedAt };
}

async function outcomeOf({ id, studentId }) {
  const { state, flag } = await storedLesson(id);
  const minutes = (await storedRecord(id, studentId))?.actualMinutes;
  return { state, flag, minutes, balance: await storedBalance(studentId) };
}

const CHARGED_ONCE = { state: 'completed', flag: null, minutes: 45, balance: -3000 };
const STILL_LIVE = { state: 'live', flag: null, minutes: undefined, balance: 0 };

test('ten minutes with nobody in the call complete a lesson, and the wait is not billed', async () => {
  const left = await age(await started(), 61, { taught: 50, attended: 45 });
  const overran = await age(await started(), 200, { taught: 180, attended: 180 });
  const neverMet = await age(await started(), 31, { taught: 20 });
  const justLeft = await age(await started(), 50, { taught: 45, attended: 45 });
  const waiting = await age(await started(), 30, { taught: 30 });
  await runSweep();

  expect(await outcomeOf(left)).toEqual(CHARGED_ONCE);
  expect(await outcomeOf(overran)).toMatchObject({ flag: 'overran', minutes: 60, balance: -4000 });
  expect(await outcomeOf(neverMet)).toMatchObject({ flag: 'neverMet', minutes: 0, balance: 0 });
  expect(await outcomeOf(justLeft)).toEqual(STILL_LIVE);
  expect(await outcomeOf(waiting)).toEqual(STILL_LIVE);
  expect(await idsIn(left, 'liveLessons')).toEqual([]);
  expect(await idsIn(waiting, 'liveLessons')).toEqual([waiting.id]);
});

test('45 minutes at 40.00 EUR an hour is charged 30.00 once, even when End races the sweep', async () => {
  const fresh = [await started(), await started(), await started()];
  const lessons = await Promise.all(
    fresh.map((lesson) => age(lesson, 56, { taught: 45, attended: 45 })),
  );
  await Promise.all([
    runSweep(),
    runSweep(),
    ...lessons.map((lesson) => endAfter(teacher, lesson, 45)),
  ]);

  for (const lesson of lessons) {
    expect(await outcomeOf(lesson)).toEqual(CHARGED_ONCE);
    const charges = adminDb.collection('transactions').where('accountId', '==', lesson.studentId);
    expect((await charges.get()).size).toBe(1);
  }
});

test('only its teacher can carry a live lesson on without a call, and then it is left alone', async () => {
  const lesson = await started();
  const carryOn = (person) => person.call(carryOnWithoutCall, { lessonId: lesson.id });
  await expect(carryOn(await createPerson('teacher'))).rejects.toThrow('notAllowed');
  await carryOn(teacher);
  const aged = await age(lesson, 50);
  await runSweep();
  expect(await outcomeOf(lesson)).toEqual(STILL_LIVE);

  await endAfter(teacher, aged, 45);
  await expect(carryOn(teacher)).rejects.toThrow('lessonNotUnderWay');
});

test('the sweep drops callers whom nobody has heard of, and chat after a day', async () => {
  const board = { boardId: `call-${teacher.uid}` };
  const put = (path, fields) => adminDb.doc(`boards/${board.boardId}/${path}`).set(fields);
  const beating = { uid: 'beating', peerIds: ['vouched'], left: false };
  await put('heartbeats/a', { ...beating, from: minutesAgo(20), to: new Date() });
  for (const uid of ['beating', 'vouched', 'silent'])
    await put(`callers/${uid}`, { joinedAt: minutesAgo(20) });
  await put('callers/new', { joinedAt: new Date() });
  await put('chat/today', { sentAt: minutesAgo(60) });
  await put('chat/yesterday', { sentAt: minutesAgo(25 * 60) });
  await runSweep();

  expect(await idsIn(board, 'callers')).toEqual(['beating', 'new', 'vouched']);
  expect(await idsIn(board, 'chat')).toEqual(['today']);
});
