import { issueStatement, setDefaultPackage } from '@/domain/billing/contracts';
import { recordIdOf } from '@/domain/billing/ids';
import { wholeMonths } from '@/domain/billing/period';
import { summariseLedger } from '@/domain/billing/summaries';
import { importStudents } from '@/domain/importing/contracts';
import { sum } from '@/domain/numbers';
import * as api from '@/services/api/billing.api';
import { createClient, createPerson } from '../../../dev/node/client';
import { addPackage, pay, teachLesson } from '../../support/billing';
import { createGuest } from '../../support/boards';
import { createCentre, hireTeacher, setPlan } from '../../support/organisation';
import { addParent, addStudent, linkLogin } from '../../support/people';

const period = wholeMonths('2026-03', '2026-04');
let people, admin, teacher, practiceId, packageId, parent, child, classmate, adminsOwn, lesson;

/** A centre in Madrid, whose teacher taught on either side of midnight at the end of March. */
beforeAll(async () => {
  admin = await createCentre();
  practiceId = admin.practiceId;
  [teacher, packageId, parent] = await Promise.all([
    hireTeacher(admin),
    addPackage(admin),
    addParent(admin),
  ]);
  const taught = { packageId, teacherIds: [teacher.uid] };
  [child, classmate, adminsOwn] = await Promise.all([
    addStudent(admin, { ...taught, parentId: parent.id }),
    addStudent(admin, taught),
    addStudent(admin),
  ]);
  const teach = (studentIds, at) => teachLesson(teacher, { studentIds, startAt: new Date(at) });
  lesson = await teach([child.id, classmate.id], '2026-03-31T21:45Z');
  await teach([child.id], '2026-03-31T22:00Z');
  await pay(admin, parent.id, 5000, { date: '2026-04-01' });
  people = {
    admin,
    teacher,
    parent: await linkLogin(admin, parent),
    student: await linkLogin(admin, child),
    stranger: await createPerson('teacher'),
    guest: await createGuest(teacher, lesson.boardId, 'Guest'),
    nobody: createClient(),
  };
});

const outcomeOf = (attempt) => attempt.then(() => 'allowed').catch(({ code }) => code);

async function whoCan(attempt) {
  const outcomes = [];
  // In turn, since the emulator starts a process for each call that overlaps another.
  for (const one of Object.values(people)) outcomes.push(await outcomeOf(attempt(one)));
  const known = ['allowed', 'notAllowed', 'signInRequired', 'planInactive'];
  expect(known).toEqual(expect.arrayContaining(outcomes));
  return Object.keys(people).filter((_, index) => outcomes[index] === 'allowed');
}

const whoReads = (source) =>
  whoCan(({ database }) => (source.document ? database.get(source) : database.list(source)));

test('records are for their teacher, the admins and the payer, and never a classmate', async () => {
  const recordOf = ({ id }) => api.recordById(recordIdOf(lesson.id, id));
  expect(await whoReads(recordOf(child))).toEqual(['admin', 'teacher', 'parent']);
  expect(await whoReads(recordOf(classmate))).toEqual(['admin', 'teacher']);
  for (const listIn of [api.recordsIn, api.lessonTotalsIn]) {
    const readers = (scope) => whoReads(listIn({ practiceId, ...scope }, period));
    expect(await readers({})).toEqual(['admin']);
    expect(await readers({ teacherId: teacher.uid })).toEqual(['admin', 'teacher']);
    expect(await readers({ teacherId: admin.uid })).toEqual(['admin']);
    expect(await readers({ payerId: parent.id })).toEqual(['admin', 'parent']);
  }
});

test('a ledger is read by the admins and its payer, and posted to by the admins alone', async () => {
  const accountId = parent.id;
  expect(await whoReads(api.balancesOf(parent))).toEqual(['admin', 'parent']);
  expect(await whoReads(api.entriesIn({ practiceId, accountId }))).toEqual(['admin', 'parent']);
  expect(await whoReads(api.balancesIn(practiceId))).toEqual(['admin']);
  expect(await whoReads(api.ledgerTotalsIn(practiceId, period))).toEqual(['admin']);
  expect(await whoReads(api.packagesOf(practiceId))).toEqual(['admin', 'teacher']);

  const calling = (contract, input) => whoCan((one) => one.call(contract, input));
  expect(await calling(issueStatement, { accountId, period })).toEqual(['admin', 'parent']);
  expect(await calling(issueStatement, { accountId, period, byEmail: true })).toEqual(['admin']);
  expect(await calling(importStudents, { practiceId, rows: [] })).toEqual(['admin']);
  const assignment = { practiceId, teacherId: teacher.uid, packageId };
  expect(await calling(setDefaultPackage, assignment)).toEqual(['admin']);
  expect(await whoCan((one) => pay(one, accountId, 100))).toEqual(['admin']);
  expect(await whoCan((one) => addPackage(one, { practiceId }))).toEqual(['admin']);
});

test('nobody writes money directly', async () => {
  const lists = [
    api.recordsIn({ practiceId }),
    api.entriesIn({ practiceId }),
    api.balancesOf(parent),
    api.packagesOf(practiceId),
  ];
  for (const source of lists) {
    const [{ id, ...fields }] = await admin.database.list(source);
    const path = `${source.collection}/${id}`;
    expect(await whoCan(({ database }) => database.update(path, { amountMinor: 0 }))).toEqual([]);
    expect(await whoCan(({ database }) => database.remove(path))).toEqual([]);
    expect(await whoCan(({ database }) => database.set(`${path}-copy`, fields))).toEqual([]);
  }
});

test('the summary equals its entries across the month’s end in the centre’s zone', async () => {
  const totals = await admin.database.list(api.ledgerTotalsIn(practiceId, period));
  const { months } = summariseLedger(totals, 'EUR');
  expect(months).toMatchObject([
    { month: '2026-04', total: { minutes: 45, charge: -3000, payment: 5000 } },
    { month: '2026-03', total: { minutes: 45, charge: -6000, payment: 0 } },
  ]);
  for (const { month, teachers } of months) {
    const scope = { practiceId, currency: 'EUR', kind: 'charge', teacherId: teacher.uid };
    const entries = await admin.database.list(api.entriesIn(scope, wholeMonths(month)));
    expect(sum(entries.map(({ amountMinor }) => amountMinor))).toBe(teachers[0].charge);
  }
});

test.each([
  ['past_due', 'allowed', 'planInactive'],
  ['cancelled', 'notAllowed', 'planInactive'],
  ['active', 'allowed', 'allowed'],
])(
  'with the plan %s, reading the team’s money is %s and changing it %s',
  async (plan, read, change) => {
    await setPlan(admin, plan);
    const outcomes = async (...attempts) => [
      ...new Set(await Promise.all(attempts.map(outcomeOf))),
    ];
    const list = (source) => admin.database.list(source);

    expect(
      await outcomes(
        list(api.balancesOf(parent)),
        list(api.entriesIn({ practiceId })),
        list(api.recordsIn({ practiceId })),
        list(api.ledgerTotalsIn(practiceId, period)),
      ),
    ).toEqual([read]);
    expect(
      await outcomes(
        pay(admin, parent.id, 100),
        addPackage(admin, { id: packageId }),
        admin.call(setDefaultPackage, { practiceId, teacherId: teacher.uid, packageId: null }),
      ),
    ).toEqual([change]);
    expect(
      await outcomes(
        pay(admin, adminsOwn.id, 100),
        list(api.balancesOf(adminsOwn)),
        addPackage(admin).then((id) => addPackage(admin, { id, amountMinor: 4500 })),
        people.parent.database.list(api.balancesOf(parent)),
        teacher.database.list(api.recordsIn({ practiceId, teacherId: teacher.uid })),
      ),
    ).toEqual(['allowed']);
  },
);
