import { randomUUID } from 'node:crypto';
import { createStore } from 'zustand';
import { newContact } from '@/domain/people/family';
import { IDLE } from '@/domain/sync/presence';
import { dateOf, monthOfDate } from '@/domain/time';
import { addProject } from '@/services/projects/projectList';
import { openFakeSession } from '../../dev/standIns/callTransport';
import { createFakeMediaStore } from '../../dev/standIns/mediaStore';
import { blankBoard } from '../support/blankBoard';
import { boardsFor } from '../support/nodeBoards';
import { sampleLesson } from '../support/sampleLesson';
import { liveTables } from './lessons/support';

const projectId = randomUUID();
const now = new Date();
const date = dateOf(now, 'UTC');
const practice = {
  id: 'practice',
  name: 'Northside',
  isCentre: true,
  plan: 'organisation',
  planStatus: 'active',
  timezone: 'UTC',
};
const member = { id: 'maria', role: 'admin', displayName: 'Maria Santos', defaultPackageId: null };
const money = { practiceId: practice.id, currency: 'EUR', date, createdAt: now };
const taught = { ...money, lessonId: 'maths', teacherId: 'maria', studentId: 'leo' };
const contact = (fields) =>
  newContact(practice, { teacherIds: ['maria'], viewerIds: ['mum'], ...fields });
const profile = (fields) => ({
  displayName: 'Maria Santos',
  timezone: 'UTC',
  practiceIds: [],
  ...fields,
});

const ownBoard = (fields) => blankBoard({ ownerId: 'maria', practiceId: practice.id, ...fields });
const notebook = ownBoard({ id: 'board', notebookOf: 'leo' });
const leo = { uid: 'guest-leo', name: 'Leo', role: 'guest', scope: 'own' };

const tables = {
  profiles: [
    profile({ id: 'maria', role: 'admin', practiceId: practice.id }),
    profile({ id: 'mum', role: 'parent' }),
    profile({ id: 'son', role: 'student' }),
  ],
  organisations: [practice],
  'organisations/practice/team': [member],
  contacts: [
    contact({ id: 'grace', kind: 'parent', name: 'Grace', userId: 'mum' }),
    contact({ id: 'leo', kind: 'student', name: 'Leo', parentId: 'grace' }),
  ],
  lessons: [
    sampleLesson(now, { id: 'maths', viewerIds: ['mum'] }),
    sampleLesson(now, { id: 'past', state: 'completed', startedAt: now, endedAt: now }),
    sampleLesson(now, { id: 'cancelled', state: 'cancelled' }),
  ],
  wrapUps: [
    {
      ...taught,
      id: 'past~leo',
      lessonId: 'past',
      lessonTitle: 'Maths',
      viewerIds: ['mum', 'son'],
      summary: 'Fractions',
      homework: 'Page 12',
      dueDate: date,
      homeworkAt: now,
      mailedTo: [],
    },
  ],
  boards: [notebook, ownBoard({ id: 'template', title: 'Warm-up', isTemplate: true })],
  'boards/board/chat': [{ id: 'hello', uid: leo.uid, text: 'Hello', sentAt: now }],
  ledgerTotals: [
    {
      practiceId: practice.id,
      month: monthOfDate(date),
      currencies: { EUR: { maria: { charge: -3000, payment: 0, adjustment: 0 } } },
      minutes: { maria: 45 },
    },
  ],
  ratePackages: [
    { ...money, id: 'rate', name: 'Standard', basis: 'hourly', amountMinor: 4000, active: true },
  ],
  balances: [
    { ...money, id: 'grace~EUR', accountId: 'grace', amountMinor: -3000, lessonPrices: {} },
  ],
  transactions: [
    {
      ...taught,
      id: 'charge',
      accountId: 'grace',
      kind: 'charge',
      amountMinor: -3000,
      minutes: 45,
    },
  ],
  lessonRecords: [
    {
      ...taught,
      id: 'record',
      lessonKind: 'lesson',
      payerId: 'grace',
      startedAt: now,
      endedAt: now,
      actualMinutes: 45,
      attendance: 'present',
      outcome: 'ended',
      basis: 'hourly',
      rateMinor: 4000,
      amountMinor: 3000,
    },
  ],
};

const REPLIES = {
  previewLink: {
    purpose: 'signIn',
    email: 'maria@chalkhour.test',
    account: 'confirmed',
    suggested: {},
  },
  // An upload stays under way.
  createBoard: new Promise(() => {}),
  quoteLesson: { students: [{ id: 'leo', name: 'Leo', payerId: 'grace', rate: null }] },
  issueStatement: {
    payerName: 'Grace',
    practiceName: practice.name,
    from: date,
    to: date,
    ledgers: [],
  },
};

/** A local project dressed as the notebook, with Leo on it and pointing. */
function asNotebook(project, place) {
  const point = { x: 10, y: 10 };
  const others = createStore(() => [{ ...leo, ...IDLE, cursor: point, laser: [point] }]);
  return {
    ...project,
    place,
    status: createStore(() => ({ ...project.status.getState(), details: notebook })),
    members: createStore(() => [{ uid: project.authorId, name: 'Maria', role: 'teacher' }, leo]),
    presence: { others, update() {} },
  };
}

/** Services that hold one of everything, and the route params that lead to it. */
export async function servicesFor(viewer) {
  const uid = { teacher: 'maria', parent: 'mum', student: 'son' }[viewer];
  const identity = uid ? { uid, email: `${uid}@chalkhour.test`, emailVerified: true } : null;
  await addProject(projectId, 'Notes');
  const boards = await boardsFor({ uid: null });
  const services = {
    settings: { appUrl: 'https://chalkhour.test' },
    auth: { watch: (listener) => (listener(identity), () => {}) },
    database: { ...liveTables(tables), set: async () => {}, update: async () => {} },
    server: { call: async ({ name }) => REPLIES[name] },
    boards: {
      onDevice: async () => [],
      borrow: boards.borrow,
      async open(place) {
        const project = await boards.open({ kind: 'project', id: projectId });
        return place.kind === 'board' ? asNotebook(project, place) : project;
      },
    },
    media: createFakeMediaStore(),
    callTransport: { open: async (place) => openFakeSession(place) },
  };
  const people = { contactId: 'leo', studentId: 'leo', accountId: 'grace' };
  const things = { projectId, boardId: 'board', lessonId: 'maths', recordId: 'record' };
  return { services, params: { ...people, ...things, code: 'f'.repeat(32) } };
}
