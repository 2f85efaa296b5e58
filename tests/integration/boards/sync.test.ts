import { PIECE_BYTES } from '@/domain/storedBytes';
import { adminDb } from '../../../dev/node/admin';
import { createPerson } from '../../../dev/node/client';
import { handwriting, strokeElement } from '../../support/board';
import { createBoardFor, createGuest, drawnBy, packNow, writeElements } from '../../support/boards';
import { eventually } from '../../support/eventually';
import { boardsFor } from '../../support/nodeBoards';

/** The rules look up a guest's membership once for each answer. */
function countingReads({ database, ...person }) {
  const counted = { ...person, reads: 0 };
  const count = (rows) => (counted.reads += 1 + Math.max(1, rows?.length ?? 1));
  const watching =
    (name) =>
    (source, { next, error }) =>
      database[name](source, {
        error,
        next: (snapshot) => count(snapshot.changed) && next(snapshot),
      });
  const list = (source) => database.list(source).then((rows) => count(rows) && rows);
  counted.database = {
    ...database,
    list,
    watch: watching('watch'),
    watchList: watching('watchList'),
  };
  return counted;
}

let teacher, guest, place;

beforeAll(async () => {
  teacher = await createPerson('teacher');
});

beforeEach(async () => {
  place = {
    kind: 'board',
    id: await createBoardFor(teacher, { listing: 'unused', updatedAt: new Date(0) }),
  };
  guest = await createGuest(teacher, place.id);
});

const on = async (person, work) => (await boardsFor(person)).borrow(place, work);

test('a new device opens a board of 10,000 strokes in at most 50 reads', async () => {
  await writeElements(teacher, place.id, drawnBy(teacher, handwriting(10_000)));
  await packNow(place.id);
  await writeElements(teacher, place.id, drawnBy(teacher, [strokeElement()]));

  const reader = countingReads(guest);
  expect(await on(reader, (board) => board.scene.size)).toBe(10_001);
  expect(reader.reads).toBeLessThanOrEqual(25);

  const { docs } = await adminDb.collection(`boards/${place.id}/checkpoints`).get();
  const pieces = docs.flatMap((part) => part.get('versions'));
  expect(Math.max(...pieces.map(({ length }) => length))).toBe(PIECE_BYTES);
});

test('a checkpoint keeps tombstones, replaces the last one, and lists the board', async () => {
  const [erased, kept] = drawnBy(teacher, handwriting(2)).map((each) => ({
    ...each,
    updatedAt: 1,
  }));
  await writeElements(teacher, place.id, [kept, { ...erased, deleted: true, updatedAt: 2 }]);
  await packNow(place.id);
  await writeElements(teacher, place.id, [erased]);
  expect(await on(guest, (board) => board.scene.all())).toEqual([kept]);

  await packNow(place.id);
  const stored = adminDb.doc(`boards/${place.id}`);
  expect((await stored.get()).data()).toMatchObject({ version: 2, listing: 'listed' });
  await eventually(async () => {
    expect((await stored.collection('checkpoints').get()).size).toBe(1);
    expect((await stored.collection('changeMarks').get()).size).toBe(0);
  });
});

test('a large commit reaches the server in one write', async () => {
  await on(guest, async (board) => {
    board.commit(drawnBy(guest, handwriting(1000)));
    await board.whenSaved();
  });
  const { docs } = await adminDb.collection(`boards/${place.id}/edits`).select().get();
  expect(docs.length).toBeGreaterThan(1);
  expect(new Set(docs.map(({ createTime }) => createTime.valueOf())).size).toBe(1);
  expect(await on(teacher, (board) => board.scene.size)).toBe(1000);
});

test('malformed and huge elements hold up neither readers nor the sweep', async () => {
  const bad = [
    { width: 1e9 },
    { points: [[NaN, 0, 0]] },
    { points: Array(20_000).fill([1, 1, 1]) },
  ];
  const [good, ...hostile] = drawnBy(guest, [{}, ...bad].map(strokeElement));
  await writeElements(guest, place.id, [...hostile, good]);
  expect(await on(teacher, (board) => board.scene.all())).toEqual([good]);
  await packNow(place.id);
  expect(await on(teacher, (board) => board.scene.all())).toEqual([good]);
  expect(await on(teacher, (board) => board.history())).toMatchObject([
    { writerId: guest.uid, elements: [good] },
  ]);
});
