import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeApp } from 'firebase/app';
import * as firestore from 'firebase/firestore/lite';
import { LOOPBACK, PORTS, PROJECT_ID } from '../../../dev/addresses';
import { adminDb } from '../../../dev/node/admin';
import { collectionTable } from './collectionTable';

const { collection, deleteDoc, doc, getDoc, getDocs, query, setDoc, where } = firestore;

const ACCOUNTS = ['teacher', 'admin', 'colleague', 'otherAdmin', 'student', 'parent'];
const THINGS = ['centre', 'otherCentre', 'board', 'payer', 'document', 'guest', 'otherGuest'];
const id = Object.fromEntries([...ACCOUNTS, ...THINGS].map((name) => [name, randomUUID()]));
const table = collectionTable(id);

// A project of its own keeps these bare documents from the sweep, and their queries from the
// index check.
const projectId = `${PROJECT_ID}-rules`;

function connect(mockUserToken) {
  const db = firestore.getFirestore(initializeApp({ projectId }, randomUUID()));
  firestore.connectFirestoreEmulator(db, LOOPBACK, PORTS.firestore, { mockUserToken });
  return db;
}

const server = connect('owner');
const users = {
  ...Object.fromEntries(
    ACCOUNTS.map((name) => [name, connect({ sub: id[name], email_verified: true })]),
  ),
  guest: connect({ sub: id.guest, guest: true, boardId: id.board }),
  otherGuest: connect({ sub: id.otherGuest, guest: true, boardId: 'another' }),
  nobody: connect(undefined),
};

const plan = (planStatus) => ({ isCentre: true, plan: 'organisation', planStatus });
const outsider = { boardId: id.board, practiceId: null, inviteId: null };
const surroundings = {
  [`organisations/${id.centre}`]: plan('active'),
  [`organisations/${id.otherCentre}`]: plan('active'),
  [`organisations/${id.centre}/team/${id.admin}`]: { role: 'admin' },
  [`organisations/${id.centre}/team/${id.colleague}`]: { role: 'teacher' },
  [`organisations/${id.otherCentre}/team/${id.otherAdmin}`]: { role: 'admin' },
  [`contacts/${id.payer}`]: { viewerIds: [id.parent], teacherIds: [id.teacher] },
  [`boards/${id.board}/members/${id.admin}`]: {
    ...outsider,
    practiceId: id.centre,
    via: 'admin',
    role: 'teacher',
    scope: 'all',
  },
  [`boards/${id.board}/members/${id.student}`]: { ...outsider, role: 'student', scope: 'all' },
  [`boards/${id.board}/members/${id.parent}`]: { ...outsider, role: 'parent', scope: 'view' },
  [`boards/${id.board}/members/${id.guest}`]: { ...outsider, role: 'guest', scope: 'all' },
  ...Object.fromEntries(
    [...ACCOUNTS, 'guest', 'otherGuest'].map((name) => [
      `media/${id.document}/grants/${id[name]}`,
      { boardId: id.board, assetId: 'one' },
    ]),
  ),
  ...Object.fromEntries(table.filter(({ data }) => data).map(({ path, data }) => [path, data])),
};

const store = (path, data = surroundings[path]) => setDoc(doc(server, path), data);
beforeEach(() => Promise.all(Object.keys(surroundings).map((path) => store(path))));

/** Rules judge a query by its filters, so this asks as narrowly as the document lets its sender. */
function narrowestQuery(db, uid, { path, data }) {
  const filters = Object.entries(data ?? {}).flatMap(([field, value]) => {
    if (typeof value === 'string') return where(field, '==', value);
    return Array.isArray(value) && value.includes(uid) ? where(field, 'array-contains', uid) : [];
  });
  return query(collection(db, path.replace(/\/[^/]+$/, '')), ...filters);
}

const write = (db, _uid, { path, data }) => setDoc(doc(db, path), data ?? plan('active'));
const OPERATIONS = {
  get: (db, _uid, { path }) => getDoc(doc(db, path)),
  list: (...asked) => getDocs(narrowestQuery(...asked)),
  create: write,
  update: write,
  delete: (db, _uid, { path }) => deleteDoc(doc(db, path)),
};

const isRefusal = (error) => (error.code === 'permission-denied' ? false : Promise.reject(error));

/** Every "collection operation user" that the rules let through. */
async function observe(names, operations = Object.keys(OPERATIONS)) {
  const passed = [];
  for (const row of table) {
    for (const operation of operations) {
      if (operation === 'create' && row.data) await deleteDoc(doc(server, row.path));
      const attempt = async (name) => {
        const tried = OPERATIONS[operation](users[name], id[name], row);
        if (await tried.then(() => true, isRefusal))
          passed.push(`${row.name} ${operation} ${name}`);
      };
      await Promise.all(names.map(attempt));
      if (['create', 'delete'].includes(operation) && row.data) await store(row.path);
    }
  }
  return passed.sort();
}

const promised = table
  .flatMap(({ name, allowed }) =>
    Object.entries(allowed).flatMap(([operation, who]) =>
      who.map((user) => `${name} ${operation} ${user}`),
    ),
  )
  .sort();

const READS = ['get', 'list'];
const readsOf = (user) => promised.filter((line) => new RegExp(` (get|list) ${user}$`).test(line));

test('every collection that the rules or the database know has a row', async () => {
  const ruled = [...readFileSync('firestore.rules', 'utf8').matchAll(/\/(\w+)\/\{\w+\} \{/g)];
  const stored = await adminDb.listCollections();
  const names = [...ruled.map(([, name]) => name), ...stored.map((each) => each.id)];
  expect(names.filter((name) => !table.some((row) => row.name === name))).toEqual([]);
});

test('each kind of user can do to each collection exactly what the table says', async () => {
  expect(await observe(Object.keys(users))).toEqual(promised);
}, 240_000);

test.each([
  ['past due', plan('past_due'), /^(?!heartbeats)/],
  ['cancelled', plan('cancelled'), /^(organisations|ratePackages) /],
  ['free', { ...plan('active'), plan: 'free' }, /^(organisations|ratePackages) /],
])('a plan that is %s changes only what the admin reads', async (_state, fields, keptByAdmin) => {
  await store(`organisations/${id.centre}`, fields);
  const others = ['teacher', 'parent', 'otherAdmin'];
  const expected = [
    ...readsOf('admin').filter((line) => keptByAdmin.test(line)),
    ...others.flatMap(readsOf),
  ];
  expect(await observe(['admin', ...others], READS)).toEqual(expected.sort());
});

test('a removed teacher can read nothing of the centre, not even what they created', async () => {
  await deleteDoc(doc(server, `organisations/${id.centre}/team/${id.teacher}`));
  const aboutThemselves = ['members get teacher', 'profiles get teacher', 'team get teacher'];
  expect(await observe(['teacher'], READS)).toEqual(aboutThemselves);
});
