import { randomUUID } from 'node:crypto';
import { newContact } from '@/domain/people/family';
import { dateOf } from '@/domain/time';
import { addProject } from '@/services/projects/projectList';
import { openFakeSession } from '../../dev/standIns/callTransport';
import { createFakeMediaStore } from '../../dev/standIns/mediaStore';
import { blankBoard } from '../support/blankBoard';
import { boardsFor } from '../support/nodeBoards';
import { sampleLesson } from '../support/sampleLesson';
import { liveTables } from './lessons/support';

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

const tables = {
  profiles: [
    profile({ id: 'maria', role: 'admin', practiceId: practice.id }),
    profile({ id: 'mum', role: 'parent' }),
  ],
  organisations: [practice],
  'organisations/practice/team': [member],
  contacts: [
    contact({ id: 'grace', kind: 'parent', name: 'Grace', userId: 'mum' }),
    contact({ id: 'leo', kind: 'student', name: 'Leo', parentId: 'grace' }),
  ],
  lessons: [sampleLesson(now, { id: 'maths', viewerIds: ['mum'] })],
  boards: [blankBoard({ id: 'board', ownerId: 'maria', practiceId: practice.id })],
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
  issueStatement: {
    payerName: 'Grace',
    practiceName: practice.name,
    from: date,
    to: date,
    ledgers: [],
  },
};

/** Services that hold one of everything, and the route params that lead to it. */
export async function servicesFor(viewer) {
  const uid = { teacher: 'maria', parent: 'mum' }[viewer];
  const identity = uid ? { uid, email: `${uid}@chalkhour.test`, emailVerified: true } : null;
  const projectId = randomUUID();
  await addProject(projectId, 'Notes');
  const boards = await boardsFor({ uid: null });
  const services = {
    settings: { appUrl: 'https://chalkhour.test' },
    auth: { watch: (listener) => (listener(identity), () => {}) },
    database: liveTables(tables),
    server: { call: async ({ name }) => REPLIES[name] },
    boards: {
      onDevice: async () => [],
      borrow: boards.borrow,
      open: () => boards.open({ kind: 'project', id: projectId }),
    },
    media: createFakeMediaStore(),
    callTransport: { open: async (place) => openFakeSession(place) },
  };
  const people = { contactId: 'leo', studentId: 'leo', accountId: 'grace' };
  const things = { projectId, boardId: 'board', lessonId: 'maths', recordId: 'record' };
  return { services, params: { ...people, ...things, code: 'f'.repeat(32) } };
}
