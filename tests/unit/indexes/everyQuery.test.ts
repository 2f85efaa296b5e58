import { readdirSync, readFileSync } from 'node:fs';
import declared from '../../../firestore.indexes.json';
import { APP_QUERIES, NOT_LISTS, STAFF } from './appQueries';
import { SERVER_QUERIES } from './serverQueries';

const filesIn = (folder, ending) =>
  readdirSync(folder, { recursive: true }).filter((name) => name.endsWith(ending));

const api = Object.assign(
  {},
  ...filesIn('src/services/api', '.api.ts').map((name) => require(`@/services/api/${name}`)),
);

const fieldOf = ({ fieldPath, order }) =>
  ({ ASCENDING: fieldPath, DESCENDING: `-${fieldPath}` })[order] ?? `${fieldPath}[]`;

const indexOf = ({ collectionGroup, queryScope, fields }) => ({
  collection: (queryScope === 'COLLECTION' ? '' : '*') + collectionGroup,
  fields: fields.map(fieldOf),
});

/** Reads a query in the notation of `SERVER_QUERIES`. */
function parse(query) {
  const [[collection], matched, ordered = []] = query
    .split(/[:|]/)
    .map((part) => part.match(/\S+/g) ?? []);
  return { collection, matched, ordered };
}

/** The matched fields may come in any order. */
function serves({ collection, fields }, query) {
  const { matched, ordered, ...wanted } = parse(query);
  const held = [...fields.slice(0, matched.length).sort(), ...fields.slice(matched.length)];
  return collection === wanted.collection && held.join() === [...matched.sort(), ...ordered].join();
}

/** One field of one collection is indexed without being asked for, unless it is overridden. */
function isServed(query) {
  const { collection, matched, ordered } = parse(query);
  const [field, ...more] = [...matched, ...ordered];
  if (more.length > 0) return declared.indexes.some((index) => serves(indexOf(index), query));
  const override = declared.fieldOverrides.find(
    ({ collectionGroup, fieldPath }) =>
      `${collectionGroup} ${fieldPath}` === `${collection} ${field}`.replace(/[^\w ]/g, ''),
  );
  if (!override) return !collection.startsWith('*');
  return override.indexes.some((kind) =>
    serves(indexOf({ ...override, ...kind, fields: [{ ...override, ...kind }] }), query),
  );
}

function written({ collection, where = [], orderBy = [] }) {
  const fieldsWith = (...operators) =>
    where.filter(([, operator]) => operators.includes(operator)).map(([field]) => field);
  const matched = [
    ...fieldsWith('==', 'in'),
    ...fieldsWith('array-contains').map((field) => `${field}[]`),
  ];
  const order = new Map(orderBy.filter(([field]) => field !== '__name__'));
  for (const field of fieldsWith('<', '<=', '>', '>=', '!=')) order.set(field, order.get(field));
  const ordered = [...order].map(([field, direction]) => (direction === 'desc' ? '-' : '') + field);
  return `${collection.split('/').at(-1)}: ${matched.join(' ')} | ${ordered.join(' ')}`;
}

async function queriesOfMyData() {
  const list = jest.fn(async () => [{ id: 'id', practiceId: 'id' }]);
  await api.readMyData({ list }, { id: 'id', practiceIds: [] }, true);
  for (const { practice, member } of STAFF) {
    const get = async ({ document }) => (document.includes('/team/') ? member : practice);
    await api.readMyData({ list, get }, { id: 'id', practiceIds: ['id'] }, true);
  }
  return list.mock.calls.flat();
}

async function everyQuery() {
  const sources = Object.entries(APP_QUERIES).flatMap(([name, calls]) =>
    calls.map((call) => api[name](...call)),
  );
  const ofApp = [...sources, ...(await queriesOfMyData())].map(written);
  return [...ofApp, ...Object.values(SERVER_QUERIES).flat()];
}

test('every query of the app has a row', () => {
  expect(Object.keys(api).sort()).toEqual([...Object.keys(APP_QUERIES), ...NOT_LISTS].sort());
});

test('every field that a function filters or orders by is in a row of its file', () => {
  const unlisted = filesIn('functions/src', '.ts').flatMap((name) => {
    const listed = SERVER_QUERIES[name.replace('.ts', '')]?.join().match(/\w+/g);
    const source = readFileSync(`functions/src/${name}`, 'utf8');
    return [...source.matchAll(/\.(?:where|orderBy|collectionGroup)\(\s*(?:'(\w+))?/g)]
      .filter(([, field]) => !listed || (field && !listed.includes(field)))
      .map(([clause]) => `${name} ${clause}`);
  });
  expect(unlisted).toEqual([]);
});

test('every query has its index', async () => {
  expect((await everyQuery()).filter((query) => !isServed(query))).toEqual([]);
});

test('every index has a query', async () => {
  const queries = await everyQuery();
  const isUnused = (index) => !queries.some((query) => serves(index, query));
  expect(declared.indexes.map(indexOf).filter(isUnused)).toEqual([]);
});

test.each([
  'lessons: practiceId | -startAt',
  'lessons: startAt | practiceId',
  '*lessons: teacherId',
  'chat: | sentAt',
  'chat: text',
])('no index is found for %s', (query) => expect(isServed(query)).toBe(false));
