import { readdirSync, readFileSync } from 'node:fs';
import * as z from 'zod';
import { recordIdOf } from '@/domain/billing/ids';
import { adminDb } from '../../../dev/node/admin';
import { createClient } from '../../../dev/node/client';
import { addPackage, liveLesson, teachLesson } from '../../support/billing';
import { createBoardFor, createGuest } from '../../support/boards';
import { createCentre, hireTeacher, setPlan } from '../../support/organisation';
import { addParent, addStudent, linkLogin } from '../../support/people';
import { callableTable } from './callableTable';

const REFUSALS = ['notAllowed', 'signInRequired', 'planInactive'];
/** Answers that come only after the caller has been let in. */
const ADMISSIONS = ['notYourAddress', 'linkInvalid', 'contactHasLogin'];
const LONG_ENOUGH_FOR_COLD_STARTS = 400_000;

let users;
let table;

beforeAll(async () => {
  const admin = await createCentre();
  const otherAdmin = await createCentre();
  const teacher = await hireTeacher(admin);
  const packageId = await addPackage(admin);
  const teacherIds = [teacher.uid];
  const parent = await addParent(admin, { teacherIds });
  const student = await addStudent(admin, { parentId: parent.id, packageId, teacherIds });
  const lesson = await liveLesson(teacher, { studentIds: [student.id] });
  const past = await teachLesson(teacher, { studentIds: [student.id] });
  users = {
    admin,
    teacher,
    otherAdmin,
    colleague: await hireTeacher(admin),
    student: await linkLogin(admin, student),
    parent: await linkLogin(admin, parent),
    guest: await createGuest(teacher, lesson.boardId),
    otherGuest: await createGuest(otherAdmin, await createBoardFor(otherAdmin)),
    nobody: createClient(),
  };
  const wrapUpId = recordIdOf(past.id, student.id);
  table = callableTable({ users, student, parent, lesson, past, packageId, wrapUpId });
}, LONG_ENOUGH_FOR_COLD_STARTS);

const isLetIn = (user, name, input) =>
  users[user].call({ name, output: z.unknown() }, input).then(
    () => true,
    ({ code }) => (REFUSALS.includes(code) ? false : ADMISSIONS.includes(code) || code),
  );

/** The calls that went otherwise than the table says. */
async function surprises(names, plan) {
  const found = [];
  for (const [name, [allowed, given, otherPlans = []]] of Object.entries(table)) {
    const adminMay = plan === 'active' || otherPlans.includes(plan);
    let input;
    for (const user of names) {
      input ??= typeof given === 'function' ? await given() : given;
      const outcome = await isLetIn(user, name, input);
      const expected = allowed.includes(user) && (user !== 'admin' || adminMay);
      if (outcome !== expected) found.push(`${name} as ${user}: ${outcome}`);
      // A call that went through may have used its input up.
      if (outcome) input = undefined;
    }
  }
  return found;
}

test('every deployed callable has a row', () => {
  const indexes = readdirSync('functions/src', { recursive: true }).filter((file) =>
    file.endsWith('index.ts'),
  );
  const deployed = indexes
    .flatMap((file) => [
      ...readFileSync(`functions/src/${file}`, 'utf8').matchAll(/export \{(.*?)\}/gs),
    ])
    .flatMap(([, names]) => names.match(/\w+/g));
  expect([...Object.keys(table), 'planWebhook', 'sweep'].sort()).toEqual(deployed.sort());
});

test(
  'each kind of user can call exactly what the table says',
  async () => expect(await surprises(Object.keys(users), 'active')).toEqual([]),
  LONG_ENOUGH_FOR_COLD_STARTS,
);

test.each(['past_due', 'cancelled', 'free'])(
  'a plan that is %s locks the admin’s team tools, and nothing of a teacher’s',
  async (plan) => {
    const centre = adminDb.doc(`organisations/${users.admin.practiceId}`);
    if (plan === 'free') await centre.update({ plan, planStatus: 'active' });
    else await setPlan(users.admin, plan);
    expect(await surprises(['otherAdmin', 'admin', 'teacher'], plan)).toEqual([]);
  },
  LONG_ENOUGH_FOR_COLD_STARTS,
);
