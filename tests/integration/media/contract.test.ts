import { randomUUID } from 'node:crypto';
import { CHUNK_BYTES } from '@/domain/documents/asset';
import { MEGABYTE } from '@/domain/numbers';
import { createPerson } from '../../../dev/node/client';
import { createFakeMediaStore, createMemoryCloud } from '../../../dev/standIns/mediaStore';
import { createBoardFor } from '../../support/boards';
import { eventually } from '../../support/eventually';
import { assetIdOf, hashOf, mediaStoreOf, onBoard, someImage, somePdf } from '../../support/media';

async function onFirestore() {
  const teacher = await createPerson('teacher');
  return {
    newDevice: () => mediaStoreOf(teacher),
    newBoard: async () => onBoard(await createBoardFor(teacher)),
  };
}

async function inMemory() {
  const cloud = createMemoryCloud();
  return {
    newDevice: () => createFakeMediaStore(assetIdOf, cloud),
    newBoard: async () => onBoard(randomUUID()),
  };
}

describe.each([
  ['on Firestore', onFirestore],
  ['in memory', inMemory],
])('the media store %s', (_name, setUp) => {
  const project = { kind: 'project', id: 'homework' };
  let newDevice, newBoard, board, store;
  beforeAll(async () => {
    ({ newDevice, newBoard } = await setUp());
    board = await newBoard();
  });
  beforeEach(() => void (store = newDevice()));

  test('gives another device the same file, and reports progress', async () => {
    const file = somePdf(2 * CHUNK_BYTES + 7);
    const progress = [];
    const assetId = await store.put(board, file, { onProgress: (part) => progress.push(part) });
    const { bytes, ...facts } = await newDevice().read(assetId, board);
    expect([assetId, hashOf(bytes)]).toEqual([hashOf(file.bytes), assetId]);
    expect(facts).toEqual({ mimeType: 'application/pdf', pageCount: 3 });
    expect(progress[0]).toBeLessThan(1);
    expect(progress.at(-1)).toBe(1);
  });

  test('gives an address from a file’s arrival until its removal', async () => {
    const [file, arrived] = [someImage(), jest.fn()];
    const assetId = hashOf(file.bytes);
    const stop = store.onArrival(assetId, board.id, arrived);
    await expect(store.getUrl(assetId, board)).rejects.toThrow('mediaMissing');
    expect(arrived).not.toHaveBeenCalled();
    await newDevice().put(board, file);
    await eventually(() => expect(arrived).toHaveBeenCalled());
    stop();
    expect(await store.getUrl(assetId, board)).toContain(
      Buffer.from(file.bytes).toString('base64'),
    );
    await store.remove(assetId, board);
    await expect(store.getUrl(assetId, board)).rejects.toThrow('mediaMissing');
  });

  test('does not show a cancelled upload, and can finish it later', async () => {
    const [file, stop] = [somePdf(2 * CHUNK_BYTES + 1), new AbortController()];
    const cancelled = store.put(board, file, {
      signal: stop.signal,
      onProgress: () => stop.abort(),
    });
    await expect(cancelled).rejects.toThrow('transferCancelled');
    await expect(store.read(hashOf(file.bytes), board)).rejects.toThrow('mediaMissing');
    const assetId = await store.put(board, file);
    expect(hashOf((await newDevice().read(assetId, board)).bytes)).toBe(assetId);
  });

  test('copies from a project to a board and on to another, which outlasts both', async () => {
    const [file, other] = [someImage(), await newBoard()];
    const assetId = await store.put(project, file);
    await store.copy([assetId], project, board);
    await newDevice().copy([assetId], board, other);
    await store.removeProject(project.id);
    await store.remove(assetId, board);
    await expect(store.read(assetId, project)).rejects.toThrow('mediaMissing');
    expect(await newDevice().read(assetId, other)).toEqual(file);
  });

  test.each([
    ['pdfTooLarge', { ...somePdf(), bytes: new Uint8Array(50 * MEGABYTE + 1) }],
    ['pdfTooLong', { ...somePdf(), pageCount: 301 }],
    ['imageTooLarge', { ...someImage(), bytes: new Uint8Array(20 * MEGABYTE + 1) }],
  ])('refuses with %s', (code, file) => expect(store.put(board, file)).rejects.toThrow(code));
});
