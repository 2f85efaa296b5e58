import { recordIdOf } from '@/domain/billing/ids';
import { DAY_MS } from '@/domain/time';
import { mailWrapUp, markHomework, saveWrapUp } from '@/domain/wrapUp/contracts';
import { removeFromTeam } from '@/domain/organisation/contracts';
import { attendedBy, taughtBy } from '@/services/api/lessons.api';
import { latestHomework, lessonNotesOf, wrapUpsOfLesson } from '@/services/api/wrapUp.api';
import { addPackage, storedRecord, teachLesson } from '../../support/billing';
import { bookLesson } from '../../support/lessons';
import { mailTo, setMailOutage } from '../../support/mail';
import { createCentre, hireTeacher } from '../../support/organisation';
import { addParent, addStudent, linkLogin, newAddress } from '../../support/people';
import { refused } from '../../support/refused';

const texts = {
  summary: 'Showed that a < b & <i>why</i>',
  homework: 'Questions 4 to 9',
  dueDate: '2030-03-12',
  notes: 'Shaky on roots',
};
const pages = Buffer.from('%PDF-1.7 pages').toString('base64');

const summariesTo = async ({ email }) =>
  (await mailTo(email)).filter(({ subject }) => subject.startsWith('Lesson summary'));

let admin, teacher, parent, student, leo, ada, zoe;

async function wrappedUp(...students) {
  const { id: lessonId } = await teachLesson(teacher, { studentIds: students.map(({ id }) => id) });
  await teacher.call(saveWrapUp, { lessonId, ...texts });
  return lessonId;
}

beforeAll(async () => {
  admin = await createCentre();
  teacher = await hireTeacher(admin);
  const assigned = { teacherIds: [teacher.uid], packageId: await addPackage(admin) };
  const grace = await addParent(admin);
  leo = await addStudent(admin, { ...assigned, parentId: grace.id });
  ada = await addStudent(admin, { ...assigned, name: 'Ada Okafor', parentId: grace.id });
  zoe = await addStudent(admin, { ...assigned, name: 'Zoe Marsh', email: newAddress() });
  parent = await linkLogin(admin, grace);
  student = await linkLogin(admin, leo);
});

test('each linked person gets one e-mail, and only the payer hears of money', async () => {
  await bookLesson(teacher, {
    studentIds: [leo.id],
    startAt: new Date(Date.now() + 7 * DAY_MS),
  });
  const lessonId = await wrappedUp(leo, ada, zoe);
  await Promise.all([1, 2].map(() => teacher.call(mailWrapUp, { lessonId, pages })));

  const [toParent, toStudent, toUnlinked] = await Promise.all(
    [parent, student, zoe].map(summariesTo),
  );
  expect([toParent.length, toStudent.length, toUnlinked.length]).toEqual([1, 1, 0]);
  for (const [mail] of [toParent, toStudent]) {
    expect(mail.text).toContain(texts.summary);
    expect(mail.text).toMatch(/Homework, due Tuesday,? 12 March\nQuestions 4 to 9/);
    expect(mail.text).toMatch(/Next lesson: .* \d\d:\d\d/);
    expect(mail.attachments).toMatchObject([{ contentType: 'application/pdf', base64: pages }]);
    expect(mail.text).not.toMatch(/Shaky|Zoe/);
    expect(mail.html).not.toMatch(/Shaky|Zoe|<i>/);
  }
  expect(toParent[0].text).toContain('Charge for Ada Okafor, 45 min: €30.00');
  expect(toParent[0].text).toContain('Balance: €60.00 owed');
  expect(toStudent[0].text).not.toContain('€');
});

test('after the mail server was down, sending again reaches only whoever missed it', async () => {
  const lessonId = await wrappedUp(leo);
  const counts = () =>
    Promise.all([parent, student].map(async (one) => (await summariesTo(one)).length));
  const before = await counts();
  await setMailOutage(parent.email, true);
  await refused(teacher.call(mailWrapUp, { lessonId, pages: null }), 'wrapUpNotMailed');
  await setMailOutage(parent.email, false);
  await teacher.call(mailWrapUp, { lessonId, pages: null });
  expect(await counts()).toEqual(before.map((count) => count + 1));
});

test('a student marks only their own homework, and editing keeps the mark and the record', async () => {
  const lessonId = await wrappedUp(leo, zoe);
  const record = await storedRecord(lessonId, leo.id);
  const seen = await student.database.list(wrapUpsOfLesson(attendedBy(student.uid), lessonId));
  expect(seen).toMatchObject([{ studentId: leo.id, doneAt: null }]);

  await refused(student.call(markHomework, { wrapUpId: recordIdOf(lessonId, zoe.id), done: true }));
  await refused(student.database.update(`wrapUps/${seen[0].id}`, { homework: '' }));
  await refused(student.call(saveWrapUp, { lessonId, ...texts }));
  await student.call(markHomework, { wrapUpId: seen[0].id, done: true });
  await teacher.call(saveWrapUp, { lessonId, ...texts, homework: 'Questions 4 to 10' });

  const latest = await teacher.database.list(
    latestHomework(taughtBy(teacher.practiceId, teacher.uid), 1),
  );
  expect(latest).toMatchObject([
    { studentId: leo.id, homework: 'Questions 4 to 10', doneAt: expect.any(Date) },
  ]);
  expect(await storedRecord(lessonId, leo.id)).toEqual(record);

  const linkedLater = await linkLogin(admin, zoe);
  expect(
    await linkedLater.database.list(wrapUpsOfLesson(attendedBy(linkedLater.uid), lessonId)),
  ).toHaveLength(1);
});

test('a blank End on a second device keeps the wrap-up, and an edit can clear it', async () => {
  const lessonId = await wrappedUp(zoe);
  const blank = { lessonId, summary: '', homework: '', dueDate: '', notes: '' };
  const stored = async () => [
    ...(await teacher.database.list(
      wrapUpsOfLesson(taughtBy(teacher.practiceId, teacher.uid), lessonId),
    )),
    await teacher.database.get(lessonNotesOf(teacher.uid, lessonId)),
  ];
  const { notes, ...told } = texts;
  await teacher.call(saveWrapUp, { ...blank, blanksKeepSaved: true });
  expect(await stored()).toMatchObject([told, { text: notes }]);
  await teacher.call(saveWrapUp, blank);
  expect(await stored()).toMatchObject([{ summary: '', homeworkAt: null }, null]);
});

test('a lesson that has not ended cannot be wrapped up', async () => {
  const { id: lessonId } = await bookLesson(teacher, { studentIds: [zoe.id] });
  await refused(teacher.call(saveWrapUp, { lessonId, ...texts }), 'wrapUpTooEarly');
});

test('private notes are read only by their author, and only while on the team', async () => {
  const author = await hireTeacher(admin, { name: 'Sam Cover' });
  const { id: lessonId } = await teachLesson(admin, {
    teacherId: author.uid,
    studentIds: [leo.id],
  });
  await author.call(saveWrapUp, { lessonId, ...texts });
  await admin.call(saveWrapUp, { lessonId, ...texts, notes: '' });

  const notes = lessonNotesOf(author.uid, lessonId);
  expect(await author.database.get(notes)).toMatchObject({ text: texts.notes });
  for (const other of [admin, teacher, parent, student]) await refused(other.database.get(notes));
  const told = await parent.database.list(wrapUpsOfLesson(attendedBy(parent.uid), lessonId));
  expect(told).toMatchObject([{ summary: texts.summary }]);
  expect(JSON.stringify(told)).not.toContain(texts.notes);

  await admin.call(removeFromTeam, { practiceId: admin.practiceId, uid: author.uid });
  await refused(author.database.get(notes));
});
