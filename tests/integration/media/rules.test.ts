import { CHUNK_BYTES } from '@/domain/documents/asset';
import { attachAssets, removeAsset, reserveMedia } from '@/domain/documents/contracts';
import { MEGABYTE } from '@/domain/numbers';
import { adminDb } from '../../../dev/node/admin';
import { createPerson } from '../../../dev/node/client';
import { runSweep } from '../../../dev/stack/sweep';
import { createBoardFor, createGuest } from '../../support/boards';
import { eventually } from '../../support/eventually';
import { hashOf, mediaStoreOf, onBoard, someImage } from '../../support/media';
import * as z from 'zod';
import { refused } from '../../support/refused';

const read = (person, document) => person.database.get({ document, schema: z.any() });
const stored = async (path) => (await adminDb.doc(path).get()).data();
const storagePathOf = async (id, assetId) =>
  (await stored(`boards/${id}/assets/${assetId}`)).storagePath;

let teacher, stranger, guest, boardId, strangersBoard;

beforeAll(async () => {
  [teacher, stranger] = await Promise.all([createPerson('teacher'), createPerson('teacher')]);
  [boardId, strangersBoard] = await Promise.all(
    [teacher, stranger].map((one) => createBoardFor(one)),
  );
  guest = await createGuest(teacher, boardId);
});

async function reserve(person, fields = {}) {
  const file = { boardId, kind: 'pdf', bytes: 10, assetId: hashOf(someImage().bytes), ...fields };
  const { mediaId } = await person.call(reserveMedia, file);
  const manifest = {
    ownerId: person.uid,
    hash: file.assetId,
    bytes: file.bytes,
    kind: 'pdf',
    mimeType: 'application/pdf',
    pageCount: 1,
  };
  return { mediaId, path: `media/${mediaId}`, manifest };
}

const attach = (person, mediaId) =>
  person.call(attachAssets, { boardId, source: { from: 'upload', mediaId, asThumbnail: false } });

test('only the uploader writes a file, once, and no more than was reserved', async () => {
  const { path, mediaId, manifest } = await reserve(guest);
  const data = new Uint8Array(10);
  await refused(teacher.database.set(`${path}/chunks/0`, { data }));
  await refused(teacher.database.set(path, { ...manifest, ownerId: teacher.uid }));
  await refused(guest.database.set('media/unreserved/chunks/0', { data }));
  await refused(guest.database.set(`${path}/chunks/0`, { data: new Uint8Array(11) }));
  await refused(guest.database.set(`${path}/chunks/0`, { data, more: 'x' }));
  for (const index of ['1', '00', '-1'])
    await refused(guest.database.set(`${path}/chunks/${index}`, { data }));

  await guest.database.set(`${path}/chunks/0`, { data });
  await guest.database.set(`${path}/chunks/0`, { data });
  await refused(guest.database.set(`${path}/chunks/0`, { data: data.map(() => 1) }));
  await refused(guest.database.remove(`${path}/chunks/0`));
  await refused(guest.database.update(`mediaReservations/${mediaId}`, { bytes: CHUNK_BYTES }));
  await refused(
    teacher.database.set(`boards/${boardId}/assets/${manifest.hash}`, { storagePath: path }),
  );
});

test('the server and the rules both hold the limits', async () => {
  await expect(reserve(teacher, { bytes: 50 * MEGABYTE + 1 })).rejects.toThrow('pdfTooLarge');
  await expect(reserve(teacher, { kind: 'image', bytes: 21 * MEGABYTE })).rejects.toThrow(
    'imageTooLarge',
  );
  const { path, manifest } = await reserve(teacher, { bytes: 50 * MEGABYTE });
  const image = { kind: 'image', mimeType: 'image/png', pageCount: null };
  for (const change of [
    { pageCount: 301 },
    { bytes: manifest.bytes + 1 },
    { mimeType: 'text/html' },
    image,
  ]) {
    await refused(teacher.database.set(path, { ...manifest, ...change }));
  }
  await teacher.database.set(path, { ...manifest, pageCount: 300 });
});

test('a guest has an allowance, which cancelling gives back, and none on other boards or to look only', async () => {
  const visitor = await createGuest(teacher, boardId);
  const { manifest } = await reserve(visitor, { bytes: 50 * MEGABYTE });
  await expect(reserve(visitor, { bytes: 11 * MEGABYTE })).rejects.toThrow('guestMediaFull');
  await visitor.call(removeAsset, { boardId: null, assetId: manifest.hash });
  await reserve(visitor, { bytes: 11 * MEGABYTE });
  await refused(reserve(visitor, { boardId: strangersBoard }));
  await adminDb.doc(`boards/${boardId}/members/${visitor.uid}`).update({ scope: 'view' });
  await refused(reserve(visitor));
});

test('bytes that do not match their id are never attached, and nor is another person’s upload', async () => {
  const { path, mediaId, manifest } = await reserve(guest);
  await guest.database.set(`${path}/chunks/0`, { data: new Uint8Array(10) });
  await guest.database.set(path, manifest);
  await refused(attach(teacher, mediaId));
  await expect(attach(guest, mediaId)).rejects.toThrow('mediaIncomplete');
  expect(await stored(`${path}/chunks/0`)).toBeUndefined();
});

test('only present members of a board that holds a file can read it', async () => {
  const assetId = await mediaStoreOf(teacher).put(onBoard(boardId), someImage());
  const path = await storagePathOf(boardId, assetId);
  const visitor = await createGuest(teacher, boardId);
  await refused(read(visitor, `${path}/chunks/0`));
  await visitor.database.set(`${path}/grants/${visitor.uid}`, { boardId, assetId });
  expect(hashOf((await read(visitor, `${path}/chunks/0`)).data)).toBe(assetId);
  await refused(visitor.database.set(`${path}/grants/${stranger.uid}`, { boardId, assetId }));
  await refused(visitor.call(removeAsset, { boardId, assetId }));
  await adminDb.doc(`boards/${boardId}/members/${visitor.uid}`).delete();
  await refused(read(visitor, `${path}/chunks/0`));

  const ownAsset = await mediaStoreOf(stranger).put(onBoard(strangersBoard), someImage());
  for (const grant of [
    { boardId, assetId },
    { boardId: strangersBoard, assetId },
    { boardId: strangersBoard, assetId: ownAsset },
  ]) {
    await refused(stranger.database.set(`${path}/grants/${stranger.uid}`, grant));
  }
  for (const document of [path, `${path}/chunks/0`, `boards/${boardId}/assets/${assetId}`]) {
    await refused(read(stranger, document));
  }
  await refused(mediaStoreOf(stranger).copy([assetId], onBoard(boardId), onBoard(strangersBoard)));
});

test('a new thumbnail replaces the last, and is all that someone who only lists the board can read', async () => {
  const id = await createBoardFor(teacher, { viewerIds: [stranger.uid] });
  const [store, worksheet, thumbnail] = [mediaStoreOf(teacher), someImage(), someImage()];
  const worksheetId = await store.put(onBoard(id), worksheet);
  for (const file of [someImage(), worksheet]) await store.putThumbnail(id, file);
  const thumbnailId = await store.putThumbnail(id, thumbnail);

  expect((await stored(`boards/${id}`)).thumbnailPath).toBe(thumbnailId);
  const held = await adminDb.collection(`boards/${id}/assets`).get();
  expect(held.docs.map((asset) => asset.id)).toEqual([worksheetId, thumbnailId].sort());
  expect(await mediaStoreOf(stranger).read(thumbnailId, onBoard(id))).toEqual(thumbnail);
  await refused(mediaStoreOf(stranger).read(worksheetId, onBoard(id)));
  await refused(mediaStoreOf(guest).putThumbnail(boardId, someImage()));
});

test('a file is stored once and goes with its last board; an abandoned upload goes after a day', async () => {
  const [store, file, second] = [mediaStoreOf(teacher), someImage(), await createBoardFor(teacher)];
  const assetId = await mediaStoreOf(guest).put(onBoard(boardId), file);
  await store.copy([assetId], onBoard(boardId), onBoard(second));
  const path = await storagePathOf(boardId, assetId);
  expect(await storagePathOf(second, assetId)).toBe(path);

  const abandoned = await reserve(teacher);
  await teacher.database.set(`${abandoned.path}/chunks/0`, { data: new Uint8Array(10) });
  await adminDb.doc(`mediaReservations/${abandoned.mediaId}`).update({ checkAt: new Date(0) });
  await store.remove(assetId, onBoard(boardId));
  await runSweep();
  await eventually(async () => expect(await stored(`${abandoned.path}/chunks/0`)).toBeUndefined());
  expect(await stored(`${path}/chunks/0`)).toBeDefined();

  await store.remove(assetId, onBoard(second));
  await runSweep();
  await eventually(async () => expect(await stored(`${path}/chunks/0`)).toBeUndefined());
});

test('pasting a file that a board already holds leaves no upload behind for ever', async () => {
  const [store, file, second] = [mediaStoreOf(teacher), someImage(), await createBoardFor(teacher)];
  const assetId = await mediaStoreOf(guest).put(onBoard(boardId), file);
  const path = await storagePathOf(boardId, assetId);
  await store.put(onBoard(second), file);
  await store.copy([assetId], onBoard(second), onBoard(boardId));
  expect(await storagePathOf(boardId, assetId)).toBe(path);
});
