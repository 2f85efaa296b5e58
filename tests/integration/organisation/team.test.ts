import { randomUUID } from 'node:crypto';
import { redeemLink } from '@/domain/accounts/contracts';
import * as contracts from '@/domain/organisation/contracts';
import { contactById } from '@/services/api/people.api';
import { practiceById, profileOf, teamOf } from '@/services/api/session.api';
import { adminDb } from '../../../dev/node/admin';
import { createPerson } from '../../../dev/node/client';
import { addPackage, pay, storedBalance, teachLesson } from '../../support/billing';
import { createBoardFor, createGuest, enter, inviteTo, joinAsGuest } from '../../support/boards';
import { createCentre, hireTeacher, setPlan } from '../../support/organisation';
import { addStudent, mailedLink } from '../../support/people';
import { refused } from '../../support/refused';

const profile = (person) => person.database.get(profileOf(person.uid));

async function invite({ call, practiceId }, { email }) {
  await call(contracts.inviteTeacher, { practiceId, email });
  return mailedLink(email);
}

test('a founder becomes the admin and keeps their students', async () => {
  const tutor = await createPerson('teacher');
  const { practiceId } = tutor;
  const student = await addStudent(tutor);
  await tutor.call(contracts.saveCentre, { practiceId, name: 'Northside', timezone: 'Asia/Tokyo' });

  expect(await profile(tutor)).toMatchObject({ role: 'admin', orgId: practiceId });
  expect(await tutor.database.get(practiceById(practiceId))).toMatchObject({ plan: 'free' });
  expect(await tutor.database.get(contactById(student.id))).toMatchObject({
    practiceName: 'Northside',
  });
});

test('a teacher joins by the newest invitation, and keeps their own practice private', async () => {
  const admin = await createCentre();
  const teacher = await createPerson('teacher');
  const ownStudent = await addStudent(teacher);
  const replaced = await invite(admin, teacher);
  const newest = await invite(admin, teacher);

  await refused(teacher.call(redeemLink, replaced), 'invitationWithdrawn');
  await teacher.call(redeemLink, newest);
  expect(await profile(teacher)).toMatchObject({ role: 'teacher', practiceId: admin.practiceId });
  await refused(invite(admin, teacher), 'alreadyOnTeam');
  await refused(admin.database.get(contactById(ownStudent.id)), 'notAllowed');

  await teacher.call(contracts.switchPractice, { practiceId: teacher.practiceId });
  expect(await profile(teacher)).toMatchObject({ practiceId: teacher.practiceId, orgId: null });
});

test('an invitation is no use once withdrawn, or while the plan has lapsed', async () => {
  const admin = await createCentre();
  const teacher = await createPerson('teacher');
  const { practiceId } = admin;
  const link = await invite(admin, teacher);

  await setPlan(admin, 'cancelled');
  await refused(teacher.call(redeemLink, link), 'planInactive');
  await setPlan(admin, 'active');
  await admin.call(contracts.withdrawTeacherInvitation, { practiceId, email: teacher.email });
  await refused(teacher.call(redeemLink, link), 'invitationWithdrawn');
  expect(await admin.database.list(teamOf(practiceId))).toHaveLength(1);
});

test('a centre is never left without an admin, even when two leave at once', async () => {
  const founder = await createCentre();
  const { practiceId, uid } = founder;
  await refused(founder.call(contracts.removeFromTeam, { practiceId, uid }), 'lastAdmin');
  await refused(
    founder.call(contracts.setTeamRole, { practiceId, uid, role: 'teacher' }),
    'lastAdmin',
  );

  const admins = [founder, await hireTeacher(founder, { role: 'admin' })];
  await Promise.allSettled(
    admins.map((each) => each.call(contracts.removeFromTeam, { practiceId, uid: each.uid })),
  );
  const { docs } = await adminDb.collection(`organisations/${practiceId}/team`).get();
  expect(docs.map((member) => member.get('role'))).toEqual(['admin']);
});

test('a removed founder loses the centre’s work and their codes, and gets a practice', async () => {
  const founder = await createCentre();
  const { practiceId } = founder;
  const successor = await hireTeacher(founder);
  const student = await addStudent(founder, { packageId: await addPackage(founder) });
  const { boardId } = await teachLesson(founder, { studentIds: [student.id] });
  const { code } = await inviteTo(founder, boardId);

  await founder.call(contracts.setTeamRole, { practiceId, uid: successor.uid, role: 'admin' });
  await successor.call(contracts.removeFromTeam, { practiceId, uid: founder.uid });

  await refused(founder.database.get(contactById(student.id)), 'notAllowed');
  await refused(enter(founder, boardId), 'notAllowed');
  await refused(joinAsGuest(code), 'codeRevoked');
  const after = await profile(founder);
  expect(after).toMatchObject({ role: 'teacher', orgId: null, practiceIds: [after.practiceId] });
  expect(await founder.database.get(practiceById(after.practiceId))).toMatchObject({
    isCentre: false,
  });

  await enter(successor, boardId);
  expect(await successor.database.get(contactById(student.id))).toMatchObject({ teacherIds: [] });
  expect(await storedBalance(student.id)).toBe(-3000);
});

test('codes that a former teacher or admin could read admit nobody new, and their students stay', async () => {
  const admin = await createCentre();
  const { practiceId } = admin;
  const [teacher, demoted, removed] = await Promise.all(
    ['teacher', 'admin', 'admin'].map((role) => hireTeacher(admin, { role })),
  );
  async function studentOf(owner) {
    const boardId = await createBoardFor(owner, { notebookOf: randomUUID() });
    return { ...(await createGuest(admin, boardId)), boardId };
  }
  async function expectClosed(student) {
    await refused(joinAsGuest(student.code), 'codeClosed');
    await enter(student, student.boardId);
  }

  const [theirs, anothers] = await Promise.all([studentOf(teacher), studentOf(admin)]);
  await admin.call(contracts.removeFromTeam, { practiceId, uid: teacher.uid });
  await expectClosed(theirs);
  await joinAsGuest(anothers.code);

  await admin.call(contracts.setTeamRole, { practiceId, uid: demoted.uid, role: 'teacher' });
  await expectClosed(anothers);

  const latest = await studentOf(admin);
  await admin.call(contracts.removeFromTeam, { practiceId, uid: removed.uid });
  await expectClosed(latest);
});

test('with the plan cancelled an admin still teaches and is paid by their own students', async () => {
  const admin = await createCentre();
  await setPlan(admin, 'cancelled');
  const student = await addStudent(admin, { packageId: await addPackage(admin) });
  await teachLesson(admin, { studentIds: [student.id] });
  await pay(admin, student.id, 5000);
  expect(await storedBalance(student.id)).toBe(2000);
});
