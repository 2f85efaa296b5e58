import { File } from 'expo-file-system';
import { deviceStore } from '@/services/storage';

const bytesAt = async (key) => [...(await deviceStore.read(key))];

afterEach(() => jest.restoreAllMocks());

test('keeps values as files in folders', async () => {
  await deviceStore.write('log/b', Uint8Array.of(1, 2));
  await deviceStore.write('log/a', Uint8Array.of(3));
  await deviceStore.write('log/a', Uint8Array.of(4));
  await deviceStore.write('log/deeper/c.png', Uint8Array.of(5));

  expect(await deviceStore.list('log')).toEqual(['a', 'b']);
  expect(await bytesAt('log/a')).toEqual([4]);
  expect(await deviceStore.addressOf('log/deeper/c.png', 'image/png')).toMatch(/^file:.*c\.png$/);

  await deviceStore.remove('log/a');
  expect(await deviceStore.read('log/a')).toBeNull();
  await deviceStore.removeFolder('log');
  expect(await deviceStore.list('log')).toEqual([]);
  expect(await deviceStore.has('log/deeper/c.png')).toBe(false);
});

test('reads a part of a value, which ends where the value does', async () => {
  await deviceStore.write('parts/value', Uint8Array.of(1, 2, 3, 4, 5));

  expect([...(await deviceStore.readPart('parts/value', 1, 3))]).toEqual([2, 3]);
  expect([...(await deviceStore.readPart('parts/value', 3, 9))]).toEqual([4, 5]);
  expect(await deviceStore.readPart('parts/other', 0, 1)).toBeNull();
});

test('keeps the old value when the disk fills part-way through the new one', async () => {
  await deviceStore.write('full/value', Uint8Array.of(1));
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementation(function (bytes) {
    write.call(this, bytes.slice(0, 1));
    throw new Error('No space left on device');
  });

  await expect(deviceStore.write('full/value', Uint8Array.of(2, 3))).rejects.toThrow('storageFull');
  expect(await deviceStore.list('full')).toEqual(['value']);
  expect(await bytesAt('full/value')).toEqual([1]);
});

test('has the new value when it is stopped just after deleting the old one', async () => {
  await deviceStore.write('stopped/value', Uint8Array.of(1));
  const { moveSync } = File.prototype;
  jest.spyOn(File.prototype, 'moveSync').mockImplementation(function (destination, options) {
    if (destination.name !== 'value') return moveSync.call(this, destination, options);
    destination.delete();
    throw new Error('Stopped');
  });

  await deviceStore.write('stopped/value', Uint8Array.of(2)).catch(() => {});
  expect(await deviceStore.list('stopped')).toEqual(['value']);
  expect(await bytesAt('stopped/value')).toEqual([2]);
});
