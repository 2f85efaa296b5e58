import {
  endLesson,
  quoteLesson,
  savePackage,
  setDefaultPackage,
  startLesson,
} from '@/domain/billing/contracts';
import { entriesIn } from '@/services/api/billing.api';
import { createPerson } from '../../../dev/node/client';
import {
  addPackage,
  endAfter,
  liveLesson,
  storedBalance,
  storedRecord,
  teachLesson,
} from '../../support/billing';
import { bookLesson, storedLesson } from '../../support/lessons';
import { addParent, addStudent, editContact } from '../../support/people';
import { refused } from '../../support/refused';

let teacher, packageId;

beforeAll(async () => {
  teacher = await createPerson('teacher');
  packageId = await addPackage(teacher);
});

test('several Ends at once charge the parent once', async () => {
  const parent = await addParent(teacher);
  const student = await addStudent(teacher, { parentId: parent.id, packageId });
  const lesson = await liveLesson(teacher, { studentIds: [student.id] });

  const replies = await Promise.all([1, 2, 3].map(() => endAfter(teacher, lesson, 45)));

  expect(replies.filter(({ alreadyEnded }) => !alreadyEnded)).toHaveLength(1);
  expect(await storedRecord(lesson.id, student.id)).toMatchObject({
    payerId: parent.id,
    actualMinutes: 45,
    amountMinor: 3000,
  });
  const ledger = entriesIn({ practiceId: teacher.practiceId, accountId: parent.id });
  expect(await teacher.database.list(ledger)).toMatchObject([
    { kind: 'charge', amountMinor: -3000 },
  ]);
  expect(await storedBalance(parent.id)).toBe(-3000);
});

test('Start stamps the time and fixes the rate once; End fixes the payer', async () => {
  const id = await addPackage(teacher);
  const student = await addStudent(teacher, { packageId: id });
  const lesson = await liveLesson(teacher, { studentIds: [student.id] });
  const parent = await addParent(teacher);
  await addPackage(teacher, { id, amountMinor: 9000, currency: 'GBP' });
  await editContact(teacher, student, { parentId: parent.id });

  await teacher.call(startLesson, { lessonId: lesson.id });
  expect((await storedLesson(lesson.id)).startedAt).toEqual(lesson.startedAt);
  await endAfter(teacher, lesson, 30);

  expect(await storedBalance(parent.id)).toBe(-2000);
  await refused(teacher.call(startLesson, { lessonId: lesson.id }), 'cannotStartLesson');
});

test('the lesson’s package comes first, then the student’s, then the teacher’s default', async () => {
  const tutor = await createPerson('teacher');
  const { practiceId, uid: teacherId } = tutor;
  const [usual, own, special] = await Promise.all(
    [1000, 2000, 3000].map((amountMinor) => addPackage(tutor, { amountMinor })),
  );
  const students = [await addStudent(tutor, { packageId: own }), await addStudent(tutor)];
  async function ratesWith(choices) {
    const { id } = await bookLesson(tutor, {
      studentIds: students.map((one) => one.id),
      ...choices,
    });
    const quote = await tutor.call(quoteLesson, { lessonId: id });
    return quote.students.map(({ rate }) => rate?.rateMinor);
  }

  expect(await ratesWith({})).toEqual([2000, undefined]);
  await tutor.call(setDefaultPackage, { practiceId, teacherId, packageId: usual });
  expect(await ratesWith({})).toEqual([2000, 1000]);
  expect(await ratesWith({ packageId: special })).toEqual([3000, 3000]);
  expect(await ratesWith({ kind: 'meeting' })).toEqual([undefined, undefined]);

  await addPackage(tutor, { id: own, amountMinor: 2000, active: false });
  expect(await ratesWith({})).toEqual([2000, 1000]);
  await refused(addPackage(tutor, { id: usual, active: false }), 'packageIsDefault');
  const assigning = tutor.call(setDefaultPackage, { practiceId, teacherId, packageId: own });
  await refused(assigning, 'packageDeactivated');
});

test('a class gets a record each, charged by attendance', async () => {
  const students = await Promise.all(
    [packageId, packageId, packageId, null].map((id) => addStudent(teacher, { packageId: id })),
  );
  const studentIds = students.map(({ id }) => id);
  const attendance = { [studentIds[1]]: 'absentCharged', [studentIds[2]]: 'absentWaived' };
  const lesson = await teachLesson(teacher, { studentIds, attendance, minutes: 60 });

  const records = await Promise.all(studentIds.map((id) => storedRecord(lesson.id, id)));
  expect(records.map(({ amountMinor }) => amountMinor)).toEqual([4000, 4000, 0, 0]);
  expect(await Promise.all(studentIds.map((id) => storedBalance(id)))).toEqual([
    -4000, -4000, 0, 0,
  ]);
});

test('End can narrow the time but never widen it, and a mistake costs nothing', async () => {
  const flat = await addPackage(teacher, { basis: 'per_lesson' });
  const student = await addStudent(teacher, { packageId: flat });
  const lesson = await liveLesson(teacher, { studentIds: [student.id] });
  const earlier = { ...lesson, startedAt: new Date(lesson.startedAt - 1) };

  await refused(endAfter(teacher, earlier, 30), 'spanWidened');
  await refused(endAfter(teacher, lesson, 60), 'spanWidened');
  await refused(endAfter(teacher, lesson, -1), 'spanBackwards');
  await refused(endAfter(teacher, earlier, 30, { outcome: 'logged' }), 'cannotEndLesson');
  await endAfter(teacher, lesson, 45, { outcome: 'mistake' });

  expect(await storedRecord(lesson.id, student.id)).toMatchObject({
    actualMinutes: 0,
    amountMinor: 0,
  });
  expect(await storedBalance(student.id)).toBe(0);
});

test('a lesson that was not started cannot be ended, nor logged before it is over', async () => {
  const student = await addStudent(teacher, { packageId });
  const booked = await bookLesson(teacher, { studentIds: [student.id] });
  const lesson = { ...booked, startedAt: booked.startAt };

  await refused(endAfter(teacher, lesson, 0), 'cannotEndLesson');
  await refused(endAfter(teacher, lesson, 60, { outcome: 'logged' }), 'spanInFuture');
  expect(await storedRecord(lesson.id, student.id)).toBeNull();
});

test('another tutor can neither see, start or end a lesson, nor take over a package', async () => {
  const stranger = await createPerson('teacher');
  const student = await addStudent(teacher, { packageId });
  const { id: lessonId, startedAt } = await liveLesson(teacher, { studentIds: [student.id] });

  for (const contract of [quoteLesson, startLesson, endLesson]) {
    await refused(
      stranger.call(contract, { lessonId, startedAt, endedAt: startedAt }),
      'notAllowed',
    );
  }
  const theft = { id: packageId, name: 'Mine', basis: 'hourly', amountMinor: 1, currency: 'EUR' };
  for (const { practiceId } of [stranger, teacher]) {
    await refused(stranger.call(savePackage, { ...theft, practiceId }), 'notAllowed');
  }
});
