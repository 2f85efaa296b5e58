import { randomUUID } from 'node:crypto';
import { redeemLink } from '@/domain/accounts/contracts';
import { changeContactLogin } from '@/domain/people/contracts';
import { balancesOf, recordsIn } from '@/services/api/billing.api';
import { lessonById } from '@/services/api/lessons.api';
import { contactById, familyContacts } from '@/services/api/people.api';
import { profileOf } from '@/services/api/session.api';
import { createPerson } from '../../../dev/node/client';
import { addPackage, teachLesson } from '../../support/billing';
import { bookLesson } from '../../support/lessons';
import { setMailOutage, waitForMail } from '../../support/mail';
import { createCentre, hireTeacher, setPlan } from '../../support/organisation';
import {
  addParent,
  addStudent,
  editContact,
  inviteContact,
  linkLogin,
  newAddress,
  storedContact,
} from '../../support/people';
import { refused } from '../../support/refused';

let teacher;
beforeAll(async () => {
  teacher = await createPerson('teacher', { name: 'Maya <b>Lindqvist</b>' });
});

test('a student and a new parent are added together, once however often it is tried', async () => {
  const student = { id: randomUUID(), kind: 'student' };
  const fields = {
    name: ' Leo ',
    email: ' ',
    parentId: randomUUID(),
    newParent: { name: 'Grace', email: ' Grace@Example.com' },
  };
  const first = await editContact(teacher, student, fields);
  expect(first).toMatchObject({ name: 'Leo', email: null, teacherIds: [teacher.uid] });
  expect(await editContact(teacher, student, fields)).toEqual(first);
  expect(await storedContact(fields.parentId)).toMatchObject({
    kind: 'parent',
    email: 'grace@example.com',
  });

  const mended = { name: 'Grace Okafor', email: 'okafor@example.com' };
  await editContact(teacher, student, { ...fields, newParent: mended });
  expect(await storedContact(fields.parentId)).toMatchObject(mended);
});

test('roles and links between people are written only by the server', async () => {
  const student = await addStudent(teacher, { userId: teacher.uid, viewerIds: [teacher.uid] });
  expect(student).toMatchObject({ userId: null, viewerIds: [] });
  await refused(teacher.database.update(`contacts/${student.id}`, { userId: teacher.uid }));
  await refused(teacher.database.update(`profiles/${teacher.uid}`, { role: 'admin' }));
  await refused(editContact(teacher, student, { parentId: student.id }));
  const id = randomUUID();
  const ownParent = { name: 'Leo', parentId: id, newParent: { name: 'Leo', email: null } };
  await refused(editContact(teacher, { id, kind: 'student' }, ownParent));
});

test('who sees a student’s lessons follows the links as they change', async () => {
  const [grace, leo] = await Promise.all([addParent(teacher), addStudent(teacher)]);
  const lesson = lessonById((await bookLesson(teacher, { studentIds: [leo.id] })).id);
  const [parent, student] = [await linkLogin(teacher, grace), await linkLogin(teacher, leo)];
  await refused(parent.database.get(lesson));

  await editContact(teacher, leo, { parentId: grace.id });
  expect((await parent.database.get(lesson)).viewerIds).toEqual([student.uid, parent.uid]);
  expect(await student.database.get(profileOf(student.uid))).toMatchObject({
    parentId: parent.uid,
  });
  await refused(student.database.get(contactById(grace.id)));

  await editContact(teacher, grace, { email: newAddress() });
  await teacher.call(changeContactLogin, { contactId: leo.id, action: 'remove' });
  await refused(parent.database.get(lesson));
  await refused(student.database.get(lesson));
});

test('an invitation ends when it is replaced, withdrawn or readdressed', async () => {
  const [leo, student] = await Promise.all([addStudent(teacher), createPerson('student')]);
  const endings = [
    () => inviteContact(teacher, leo, student.email),
    () => teacher.call(changeContactLogin, { contactId: leo.id, action: 'remove' }),
    () => editContact(teacher, leo, { email: newAddress() }),
  ];
  for (const end of endings) {
    const { code } = await inviteContact(teacher, leo, student.email);
    await end();
    await refused(student.call(redeemLink, { code }), 'invitationWithdrawn');
  }
  expect((await waitForMail(student.email)).html).not.toContain('<b>');
});

test('with the mail server down, inviting says so and the earlier invitation stands', async () => {
  const [leo, student] = await Promise.all([addStudent(teacher), createPerson('student')]);
  const { code } = await inviteContact(teacher, leo, student.email);
  await setMailOutage(student.email, true);
  await refused(inviteContact(teacher, leo, student.email), 'mailFailed');
  await student.call(redeemLink, { code });
  expect(await storedContact(leo.id)).toMatchObject({ userId: student.uid, invitedAt: null });
});

test('two tutors of one family see nothing of each other’s, and the parent sees both', async () => {
  const parent = await createPerson('parent');
  async function tutorOfTheFamily() {
    const tutor = await createPerson('teacher');
    const [payer, packageId] = [await addParent(tutor), await addPackage(tutor)];
    const child = await addStudent(tutor, { parentId: payer.id, packageId });
    await linkLogin(tutor, payer, parent);
    return {
      tutor,
      payer,
      child,
      packageId,
      lesson: await teachLesson(tutor, { studentIds: [child.id] }),
    };
  }
  const [maths, piano] = [await tutorOfTheFamily(), await tutorOfTheFamily()];

  expect(await parent.database.list(familyContacts(parent.uid))).toHaveLength(4);
  for (const { payer } of [maths, piano]) {
    expect(await parent.database.list(balancesOf(payer))).toMatchObject([{ amountMinor: -3000 }]);
  }

  const { database } = maths.tutor;
  await refused(database.list(familyContacts(parent.uid)));
  await refused(database.get(profileOf(parent.uid)));
  await refused(database.get(contactById(piano.child.id)));
  await refused(database.get(lessonById(piano.lesson.id)));
  await refused(database.list(balancesOf(piano.payer)));
  await refused(
    database.list(recordsIn({ practiceId: piano.tutor.practiceId, teacherId: piano.tutor.uid })),
  );
  await refused(editContact(maths.tutor, piano.child, { name: 'Mine' }));
  await refused(editContact(maths.tutor, maths.child, { parentId: piano.payer.id }));
  await refused(editContact(maths.tutor, maths.child, { packageId: piano.packageId }), 'notFound');
  await refused(
    maths.tutor.call(changeContactLogin, { contactId: piano.payer.id, action: 'remove' }),
  );
});

test('in a centre, admins assign students and a teacher keeps to their own', async () => {
  const admin = await createCentre();
  const [priya, packageId, grace] = await Promise.all([
    hireTeacher(admin),
    addPackage(admin),
    addParent(admin),
  ]);
  const leo = await addStudent(admin, { parentId: grace.id });
  const ada = await addStudent(admin, { name: 'Ada', parentId: grace.id });
  await refused(priya.database.get(contactById(grace.id)));

  await editContact(admin, leo, { teacherIds: [priya.uid], packageId });
  expect((await priya.database.get(contactById(grace.id))).teacherIds).toHaveLength(2);
  expect(await editContact(priya, leo, { name: 'Leon', packageId })).toMatchObject({
    name: 'Leon',
  });
  await refused(priya.database.get(contactById(ada.id)));
  await refused(priya.database.list(balancesOf(grace)));
  await refused(editContact(priya, leo, { teacherIds: [priya.uid, admin.uid] }));
  await refused(editContact(priya, leo, { packageId: null }), 'adminsManageFamilies');
  await refused(editContact(priya, leo, { parentId: null }), 'adminsManageFamilies');
  await refused(editContact(priya, grace, { email: priya.email }), 'adminsManageFamilies');
  const newParent = { name: grace.name, email: priya.email };
  await refused(editContact(priya, leo, { newParent }), 'adminsManageFamilies');
  await refused(editContact(admin, leo, { teacherIds: [teacher.uid] }), 'notFound');

  await setPlan(admin, 'past_due');
  await refused(editContact(admin, leo, { archived: true }), 'planInactive');
  expect(await editContact(admin, ada, { packageId })).toMatchObject({ packageId });
});
