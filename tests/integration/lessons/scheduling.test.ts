import { startLesson } from '@/domain/billing/contracts';
import { cancelLessons, changeLesson, scheduleLesson } from '@/domain/lessons/contracts';
import { attendedBy, lessonById, lessonsFrom, taughtBy } from '@/services/api/lessons.api';
import { adminDb } from '../../../dev/node/admin';
import { createClient, createPerson } from '../../../dev/node/client';
import { addPackage, storedRecord } from '../../support/billing';
import { createBoardFor, enter, inviteTo, joinAsGuest } from '../../support/boards';
import { bookingBy, bookLesson, storedLesson } from '../../support/lessons';
import { mailTo, setMailOutage } from '../../support/mail';
import { addParent, addStudent, editContact, linkLogin, newAddress } from '../../support/people';
import { refused } from '../../support/refused';

const TERM = { date: '2038-03-16', time: '18:00', repeat: { every: 'week', until: '2038-04-06' } };

let teacher, rival, leo;

beforeAll(async () => {
  [teacher, rival] = await Promise.all([
    createPerson('teacher', { name: 'Maria Santos' }),
    createPerson('teacher'),
  ]);
  leo = await addStudent(teacher);
});

const cancel = (...lessonIds) =>
  teacher.call(cancelLessons, { practiceId: teacher.practiceId, lessonIds });
const move = (lessonId, to, following = false) =>
  teacher.call(changeLesson, { lessonId, following, changes: { startAt: new Date(to) } });

async function addFamily(timezone?) {
  const contact = await addParent(teacher);
  const child = await addStudent(teacher, { parentId: contact.id, email: newAddress() });
  const parent = await createPerson('parent', { timezone });
  return { child, parent, link: () => linkLogin(teacher, contact, parent) };
}

test('a series is made once, and moves by one lesson or by all following', async () => {
  const booking = bookingBy(teacher, { ...TERM, studentIds: [leo.id] });
  const [{ lessonIds }, again] = await Promise.all(
    [1, 2].map(() => teacher.call(scheduleLesson, booking)),
  );
  expect(again.lessonIds).toEqual(lessonIds);

  await move(lessonIds[0], '2038-03-15T09:00Z');
  await move(lessonIds[1], '2038-03-25T18:00Z', true);
  await move(lessonIds[1], '2038-03-25T18:00Z', true);

  const lessons = await Promise.all(lessonIds.map(storedLesson));
  expect(lessons.map(({ startAt }) => startAt.toISOString().slice(5, 16))).toEqual([
    '03-15T09:00',
    '03-25T18:00',
    '04-01T17:00',
    '04-08T17:00',
  ]);
  expect(new Set(lessons.map(({ boardId }) => boardId)).size).toBe(4);
});

test('a booking that is edited after its reply was lost is refused, not dropped', async () => {
  const booking = bookingBy(teacher, { ...TERM, studentIds: [leo.id] });
  await teacher.call(scheduleLesson, booking);

  const shorter = { repeat: { ...TERM.repeat, until: '2038-03-23' } };
  for (const edit of [{ packageId: await addPackage(teacher) }, { time: '19:00' }, shorter]) {
    await refused(teacher.call(scheduleLesson, { ...booking, ...edit }), 'bookedDifferently');
  }
});

test('a moved lesson keeps its board and its code; a cancelled one ends with no record', async () => {
  const lesson = await bookLesson(teacher, { studentIds: [leo.id] });
  const { code } = await inviteTo(teacher, lesson.boardId, { lessonId: lesson.id });

  await move(lesson.id, '2038-01-05T10:00Z');
  const expiresAt = (await adminDb.doc(`inviteCodes/${code}`).get()).get('expiresAt');
  expect(expiresAt.toMillis()).toBe(Date.parse('2038-01-05T12:00Z'));
  expect((await storedLesson(lesson.id)).boardId).toBe(lesson.boardId);

  await cancel(lesson.id);
  await refused(joinAsGuest(code), 'codeRevoked');
  await refused(teacher.call(startLesson, { lessonId: lesson.id }), 'cannotStartLesson');
  await refused(move(lesson.id, '2038-01-06T10:00Z'), 'lessonNotScheduled');
  expect(await storedRecord(lesson.id, leo.id)).toBeNull();
});

test('cancelling several cancels none if one has started', async () => {
  const { lessonIds } = await bookLesson(teacher, { ...TERM, withCall: false });
  await teacher.call(startLesson, { lessonId: lessonIds[1] });
  await refused(cancel(...lessonIds), 'lessonNotScheduled');
  expect((await storedLesson(lessonIds[0])).state).toBe('scheduled');
});

test('nobody books with another tutor’s student, package, template or lesson id', async () => {
  const [mine, packageId, templateId] = await Promise.all([
    bookLesson(teacher),
    addPackage(teacher),
    createBoardFor(teacher, { isTemplate: true }),
  ]);
  await refused(bookLesson(rival, { studentIds: [leo.id] }), 'studentUnavailable');
  await refused(bookLesson(rival, { packageId }), 'rateUnavailable');
  await refused(bookLesson(rival, { templateId }), expect.stringMatching(/^not|template/));
  await refused(bookLesson(rival, { practiceId: teacher.practiceId }));
  await refused(bookLesson(rival, { id: mine.id }));
  await refused(rival.call(changeLesson, { lessonId: mine.id, changes: { title: 'Mine' } }));
  await refused(rival.call(cancelLessons, { practiceId: rival.practiceId, lessonIds: [mine.id] }));
});

test('a lesson is read by its teacher and its students’ families, and written by nobody', async () => {
  const { child, parent, link } = await addFamily();
  const lesson = await bookLesson(teacher, { studentIds: [child.id] });
  const { code } = await inviteTo(teacher, lesson.boardId, { lessonId: lesson.id });
  const read = ({ database }) => database.get(lessonById(lesson.id));
  const list = ({ database }, scope) => database.list(lessonsFrom(scope, new Date(0)));

  for (const outsider of [parent, rival, await joinAsGuest(code), createClient()]) {
    await refused(read(outsider));
    await refused(list(outsider, taughtBy(teacher.practiceId, teacher.uid)));
  }

  await link();
  expect(await list(parent, attendedBy(parent.uid))).toMatchObject([{ id: lesson.id }]);
  await enter(parent, lesson.boardId);
  for (const reader of [teacher, parent]) {
    expect(await read(reader)).toMatchObject({ title: 'Maths' });
    await refused(reader.database.update(`lessons/${lesson.id}`, { state: 'completed' }));
    await refused(reader.database.remove(`lessons/${lesson.id}`));
  }

  await editContact(teacher, child, { parentId: null });
  await refused(read(parent));
  await refused(enter(parent, lesson.boardId));
});

test('a family with a login gets one mail and calendar file for each change', async () => {
  const { child, parent, link } = await addFamily('America/New_York');
  await link();
  const title = 'Maths; <b>\nSTATUS:CANCELLED';
  const { lessonIds } = await bookLesson(teacher, { ...TERM, title, studentIds: [child.id] });
  await move(lessonIds[0], '2038-03-17T17:00Z');
  await cancel(...lessonIds.slice(2));
  await cancel(...lessonIds.slice(2));

  const [, booked, moved, cancelled, ...more] = await mailTo(parent.email);
  const linesOf = ({ attachments }, name) =>
    Buffer.from(attachments[0].base64, 'base64')
      .toString()
      .match(new RegExp(`^${name}:.*`, 'gm'));
  expect(more).toEqual([]);
  expect(await mailTo(child.email)).toEqual([]);

  expect(booked.subject).toBe('Booked: 4 lessons with Maria Santos');
  expect(booked.text).toContain('16 March at 13:00');
  expect(linesOf(booked, 'STATUS')).toEqual(Array(4).fill('STATUS:CONFIRMED'));
  expect(linesOf(booked, 'DTSTART').at(-1)).toBe('DTSTART:20380406T160000Z');

  expect(moved.subject).toMatch(/^Moved: /);
  expect(linesOf(moved, 'UID')).toEqual(linesOf(booked, 'UID').slice(0, 1));
  expect(linesOf(moved, 'SEQUENCE')).toEqual(['SEQUENCE:1']);
  expect(linesOf(cancelled, 'STATUS')).toEqual(Array(2).fill('STATUS:CANCELLED'));

  await setMailOutage(parent.email, true);
  expect(await bookLesson(teacher, { studentIds: [child.id] })).toMatchObject({
    state: 'scheduled',
  });
});
