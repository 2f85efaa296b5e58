import { startLesson } from '@/domain/billing/contracts';
import * as contracts from '@/domain/lessons/contracts';
import { removeFromTeam } from '@/domain/organisation/contracts';
import { HOUR_MS } from '@/domain/time';
import { lessonById, lessonsFrom } from '@/services/api/lessons.api';
import { contactById } from '@/services/api/people.api';
import { adminDb } from '../../../dev/node/admin';
import { addPackage, teachLesson } from '../../support/billing';
import { enter, inviteTo, joinAsGuest } from '../../support/boards';
import { finishFollowUps } from '../../support/followUps';
import { bookLesson, storedLesson } from '../../support/lessons';
import { createCentre, hireTeacher, setPlan } from '../../support/organisation';
import { addStudent, editContact } from '../../support/people';
import { refused } from '../../support/refused';

let admin, priya, cover, student, practiceId;

beforeAll(async () => {
  admin = await createCentre();
  practiceId = admin.practiceId;
  [priya, cover] = await Promise.all([
    hireTeacher(admin),
    hireTeacher(admin, { name: 'Sam Cover' }),
  ]);
  student = await addStudent(admin, { teacherIds: [priya.uid] });
});

const bookForPriya = (choices?) =>
  bookLesson(admin, { teacherId: priya.uid, studentIds: [student.id], ...choices });
const hand = (by, lesson, to) =>
  by.call(contracts.changeLesson, { lessonId: lesson.id, changes: { teacherId: to.uid } });
const teamCalendar = ({ database }) =>
  database.list(lessonsFrom([['practiceId', '==', practiceId]], new Date(0)));

test('a teacher books and sees only their own lessons, at prices that admins set', async () => {
  const lesson = await bookForPriya();
  const packageId = await addPackage(admin);
  await refused(teamCalendar(priya));
  await refused(cover.database.get(lessonById(lesson.id)));
  await refused(bookLesson(cover, { studentIds: [student.id] }), 'studentUnavailable');
  await refused(bookLesson(cover, { teacherId: priya.uid }));
  await refused(bookLesson(priya, { studentIds: [student.id], packageId }));
  await refused(hand(priya, lesson, cover));
  await refused(hand(cover, lesson, cover));
  await refused(cover.call(contracts.clearLessonFlag, { lessonId: lesson.id }));
});

test.each([false, true])(
  'a cover teacher gets the name and the board for as long as they have the lesson (notebook: %s)',
  async (inNotebook) => {
    const lesson = await bookForPriya({ inNotebook });
    const names = () =>
      cover.call(contracts.nameCoveredStudents, { practiceId, studentIds: [student.id] });

    await hand(admin, lesson, cover);
    expect(await cover.database.get(lessonById(lesson.id))).toMatchObject({
      teacherName: 'Sam Cover',
    });
    expect(await names()).toEqual([{ id: student.id, name: student.name, timezone: null }]);
    await refused(cover.database.get(contactById(student.id)));
    await enter(cover, lesson.boardId);
    await (inNotebook ? enter(priya, lesson.boardId) : refused(enter(priya, lesson.boardId)));

    await hand(admin, lesson, priya);
    expect(await names()).toEqual([]);
    await refused(enter(cover, lesson.boardId));
  },
);

test('a lesson’s code outlasts a handover, but not the removal of the teacher who saw it', async () => {
  const [lesson, leaver] = await Promise.all([bookForPriya(), hireTeacher(admin)]);
  await hand(admin, lesson, leaver);
  const { code } = await inviteTo(admin, lesson.boardId);
  await hand(admin, lesson, priya);
  const early = await joinAsGuest(code);

  await admin.call(removeFromTeam, { practiceId, uid: leaver.uid });
  await refused(joinAsGuest(code), 'codeClosed');
  await enter(early, lesson.boardId);
});

test('a cover teacher keeps a notebook for the wrap-up, and loses it and its code an hour after End', async () => {
  const child = await addStudent(admin, { teacherIds: [priya.uid] });
  const inNotebook = { studentIds: [child.id], inNotebook: true };
  const { id, boardId } = await teachLesson(admin, { ...inNotebook, teacherId: cover.uid });
  const { code } = await inviteTo(priya, boardId);
  await bookLesson(admin, { ...inNotebook, teacherId: admin.uid });
  await enter(cover, boardId);
  const tablet = await joinAsGuest(code);

  await adminDb.doc(`lessons/${id}`).update({ endedAt: new Date(Date.now() - HOUR_MS) });
  await finishFollowUps(child.id);
  await refused(enter(cover, boardId));
  await refused(joinAsGuest(code), 'codeClosed');
  await Promise.all([enter(priya, boardId), enter(tablet, boardId)]);
});

test('a student’s last teacher loses the notebook with the student', async () => {
  const child = await addStudent(admin, { teacherIds: [priya.uid] });
  const { lessonIds, boardId } = await bookForPriya({ studentIds: [child.id], inNotebook: true });
  await admin.call(contracts.cancelLessons, { practiceId, lessonIds });
  await editContact(admin, child, { teacherIds: [] });
  await refused(enter(priya, boardId));
});

test('past due, an admin reads the team’s lessons but changes none, and teachers carry on', async () => {
  const lesson = await bookForPriya();
  const cancel = (by) => by.call(contracts.cancelLessons, { practiceId, lessonIds: [lesson.id] });

  await setPlan(admin, 'past_due');
  expect(await teamCalendar(admin)).toContainEqual(expect.objectContaining({ id: lesson.id }));
  await refused(bookForPriya(), 'planInactive');
  await refused(hand(admin, lesson, cover), 'planInactive');
  await refused(cancel(admin), 'planInactive');

  await setPlan(admin, 'cancelled');
  await refused(teamCalendar(admin));
  await cancel(priya);
  await setPlan(admin, 'active');
});

test('a removed teacher’s lessons stay with the centre, and can be handed on', async () => {
  const leaver = await hireTeacher(admin);
  const lesson = await bookForPriya({ teacherId: leaver.uid, withCall: false });
  await adminDb.doc(`organisations/${practiceId}/team/${leaver.uid}`).delete();

  await refused(leaver.database.get(lessonById(lesson.id)));
  await refused(bookForPriya({ teacherId: leaver.uid }), 'teacherUnavailable');
  await hand(admin, lesson, cover);
  await cover.call(startLesson, { lessonId: lesson.id });
  expect(await storedLesson(lesson.id)).toMatchObject({ state: 'live', teacherId: cover.uid });
});
