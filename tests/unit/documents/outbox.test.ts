import { AppError } from '@/domain/errors';
import { assembleStore } from '@/services/media/assembleStore';
import { createMemoryCloud, createMemoryDevice } from '../../../dev/standIns/mediaStore';
import { assetIdOf, onBoard, somePdf } from '../../support/media';

const ABOUT = { name: 'paper.pdf', elementIds: ['ana:1'] };
const settle = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

beforeEach(() => void jest.useFakeTimers());

/** One device and one cloud, whose uploads and downloads fail with `world.fault` while that is set. */
function createWorld() {
  const [device, cloud] = [createMemoryDevice(), createMemoryCloud()];
  const faulty =
    (work) =>
    (...input) =>
      world.fault ? Promise.reject(new AppError(world.fault)) : work(...input);
  const world = {
    cloud,
    fault: null,
    signIn: (_uid) => {},
    launch(uid) {
      world.signIn(null);
      const store = assembleStore({
        device,
        assetIdOf,
        cloud: { ...cloud, upload: faulty(cloud.upload), download: faulty(cloud.download) },
        watchAccount: (listener) => void (world.signIn = listener),
      });
      world.signIn(uid);
      return store;
    },
  };
  return world;
}

const states = (store) => store.outbox.uploads.getState().map(({ state }) => state);

test('a file inserted offline shows at once, outlasts a restart and is sent on reconnect', async () => {
  const [world, file] = [createWorld(), somePdf()];
  world.fault = 'offline';
  const { assetId } = await world.launch('ana').outbox.add('board', file, ABOUT);
  const store = world.launch('ana');
  await settle();
  expect(states(store)).toEqual(['offline']);
  expect(await store.read(assetId, onBoard('board'))).toEqual(file);

  world.fault = null;
  await settle(5000);
  expect(states(store)).toEqual([]);
  expect(await world.cloud.download(assetId, 'board')).toEqual(file);
});

test('a refused file waits for Retry, after a restart too', async () => {
  const world = createWorld();
  world.fault = 'notAllowed';
  const { assetId } = await world.launch('ana').outbox.add('board', somePdf(), ABOUT);
  await settle();
  world.fault = null;
  const store = world.launch('ana');
  await settle(60_000);
  const [failed] = store.outbox.uploads.getState();
  expect(failed).toMatchObject({ state: 'failed', error: { code: 'notAllowed' } });

  await store.outbox.retry(failed);
  await settle();
  await expect(world.cloud.download(assetId, 'board')).resolves.toBeDefined();
});

test('a cancelled file leaves nothing on the device and is never sent', async () => {
  const world = createWorld();
  world.fault = 'offline';
  const { outbox } = world.launch('ana');
  const upload = await outbox.add('board', somePdf(), ABOUT);
  await outbox.discard(upload);
  world.fault = null;
  await settle(5000);
  const store = world.launch('ana');
  await settle();
  await expect(store.read(upload.assetId, onBoard('board'))).rejects.toThrow('mediaMissing');
});

test('the next account on the device neither reads nor sends the last one’s files', async () => {
  const world = createWorld();
  world.fault = 'offline';
  const store = world.launch('ana');
  const { assetId } = await store.outbox.add('board', somePdf(), ABOUT);
  await store.getUrl(assetId, onBoard('board'));
  world.signIn('ben');
  world.fault = null;
  await settle(5000);
  expect(states(store)).toEqual([]);
  await expect(store.getUrl(assetId, onBoard('board'))).rejects.toThrow('mediaMissing');
  await expect(store.read(assetId, { kind: 'project', id: 'mine' })).rejects.toThrow(
    'mediaMissing',
  );

  world.signIn('ana');
  await settle();
  await expect(world.cloud.download(assetId, 'board')).resolves.toBeDefined();
});
