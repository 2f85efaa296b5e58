import { deleteMyAccount, updateProfile } from '@/domain/accounts/contracts';
import { setTeamRole } from '@/domain/organisation/contracts';
import { readMyData } from '@/services/api/myData.api';
import { profileOf } from '@/services/api/session.api';
import { adminAuth, adminDb } from '../../../dev/node/admin';
import { createPerson } from '../../../dev/node/client';
import {
  addPackage,
  liveLesson,
  storedBalance,
  storedRecord,
  teachLesson,
} from '../../support/billing';
import { storedLesson } from '../../support/lessons';
import { createCentre, hireTeacher } from '../../support/organisation';
import { addParent, addStudent, linkLogin, storedContact } from '../../support/people';

const stored = async (path) => (await adminDb.doc(path).get()).data();
const deleteAccount = (person) => person.call(deleteMyAccount, { email: person.email });
const dataOf = async ({ database, uid }) =>
  readMyData(database, await database.get(profileOf(uid)), true);

async function taughtFamily() {
  const teacher = await createPerson('teacher', { name: 'Maya Lindqvist' });
  const [payer, packageId] = await Promise.all([addParent(teacher), addPackage(teacher)]);
  const child = await addStudent(teacher, { parentId: payer.id, packageId });
  const classmate = await addStudent(teacher, { name: 'Zoe Marsh', packageId });
  const parent = await linkLogin(teacher, payer);
  const lesson = await teachLesson(teacher, { studentIds: [child.id, classmate.id] });
  return { teacher, payer, child, classmate, parent, lesson };
}

test('a new name and zone reach the practice, its team, lessons and contacts', async () => {
  const { teacher, parent, payer, lesson } = await taughtFamily();
  await teacher.call(updateProfile, {
    displayName: 'Maya Berg',
    timezone: 'Asia/Tokyo',
    role: 'admin',
  });
  await parent.call(updateProfile, { timezone: 'America/Lima' });

  const practice = `organisations/${teacher.practiceId}`;
  expect(await stored(`profiles/${teacher.uid}`)).toMatchObject({
    displayName: 'Maya Berg',
    role: 'teacher',
  });
  expect(await stored(practice)).toMatchObject({ name: 'Maya Berg', timezone: 'Asia/Tokyo' });
  expect(await stored(`${practice}/team/${teacher.uid}`)).toMatchObject({
    displayName: 'Maya Berg',
  });
  expect(await storedLesson(lesson.id)).toMatchObject({ teacherName: 'Maya Berg' });
  expect(await storedContact(payer.id)).toMatchObject({
    practiceName: 'Maya Berg',
    timezone: 'America/Lima',
  });
});

test('a parent downloads only their family’s data, and deleting keeps the ledger without them', async () => {
  const { teacher, parent, payer, child, lesson } = await taughtFamily();
  const { family } = await dataOf(parent);
  expect(family).toMatchObject({
    lessonRecords: [{ studentId: child.id }],
    transactions: [{ amountMinor: -3000 }],
  });
  expect(JSON.stringify(family)).not.toContain('Zoe');

  await expect(parent.call(deleteMyAccount, { email: teacher.email })).rejects.toMatchObject({
    code: 'notYourAddress',
  });
  const record = await storedRecord(lesson.id, child.id);
  await deleteAccount(parent);
  await expect(adminAuth.getUser(parent.uid)).rejects.toThrow();
  expect(await stored(`profiles/${parent.uid}`)).toBeUndefined();
  expect(await storedRecord(lesson.id, child.id)).toEqual(record);
  expect(await storedBalance(payer.id)).toBe(-3000);

  const [practice] = (await dataOf(teacher)).practices;
  expect(practice.transactions).toHaveLength(2);
  expect(JSON.stringify(practice)).not.toMatch(new RegExp(`Grace|${parent.email}|${parent.uid}`));
});

test('a tutor who deletes their account takes their boards, and leaves families their records', async () => {
  const { teacher, parent, classmate, lesson } = await taughtFamily();
  await deleteAccount(teacher);
  expect(await stored(`boards/${lesson.boardId}`)).toBeUndefined();
  expect(await storedContact(classmate.id)).toMatchObject({ name: 'Former student' });
  const { family } = await dataOf(parent);
  expect(family.lessonRecords).toHaveLength(1);
  expect(JSON.stringify(family)).not.toContain('Maya');
});

test('nobody vanishes from a live lesson, a team with no other admin, or a running plan', async () => {
  const admin = await createCentre();
  await expect(deleteAccount(admin)).rejects.toMatchObject({ code: 'planStillRunning' });
  const priya = await hireTeacher(admin);
  await expect(deleteAccount(admin)).rejects.toMatchObject({ code: 'centreNeedsAdmin' });
  const leo = await addStudent(admin, { teacherIds: [admin.uid, priya.uid] });
  await liveLesson(priya, { studentIds: [leo.id] });
  await expect(deleteAccount(priya)).rejects.toMatchObject({ code: 'lessonStillLive' });
  expect((await dataOf(priya)).practices).toMatchObject([
    { lessons: [] },
    { contacts: [{ id: leo.id }] },
  ]);

  await admin.call(setTeamRole, { practiceId: admin.practiceId, uid: priya.uid, role: 'admin' });
  await deleteAccount(admin);
  expect(await storedContact(leo.id)).toMatchObject({ name: leo.name, teacherIds: [priya.uid] });
  expect(await stored(`organisations/${admin.practiceId}/team/${admin.uid}`)).toBeUndefined();
});
