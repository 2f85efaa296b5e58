import { openDB, type DBSchema, type IDBPDatabase } from 'idb';
import { CHUNK_BYTES } from '@/domain/documents/asset';
import { AppError } from '@/domain/errors';
import { joinBytes } from '@/domain/storedBytes';
import type { ByteStore } from './byteStore';

interface Stores extends DBSchema {
  bytes: { key: string; value: Uint8Array<ArrayBuffer> };
}

let connection: Promise<IDBPDatabase<Stores>> | undefined;

const database = () =>
  (connection ??= openDB<Stores>('chalkhour', 1, {
    upgrade: (created) => void created.createObjectStore('bytes'),
    // Safari closes the connection of a page that has been in the background.
    terminated: () => (connection = undefined),
  }));

const within = (folder: string) => IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`);

/** IndexedDB stores the whole buffer behind a view. */
const withOwnBuffer = (bytes: Uint8Array) =>
  (bytes.length === bytes.buffer.byteLength ? bytes : bytes.slice()) as Uint8Array<ArrayBuffer>;

/** IndexedDB reads a record only whole, so a long value goes on in records under its key. */
const recordAt = (key: string, offset: number) => (offset === 0 ? key : `${key}/${offset}`);

function* recordsOf(key: string, bytes: Uint8Array) {
  for (let offset = 0; offset <= bytes.length; offset += CHUNK_BYTES) {
    const record = withOwnBuffer(bytes.subarray(offset, offset + CHUNK_BYTES));
    yield [record, recordAt(key, offset)] as const;
  }
}

async function readPart(key: string, start: number, end: number) {
  const { store } = (await database()).transaction('bytes');
  const parts: Uint8Array[] = [];
  for (let offset = start - (start % CHUNK_BYTES); offset < end; offset += CHUNK_BYTES) {
    const record = await store.get(recordAt(key, offset));
    if (!record) return null;
    parts.push(record.subarray(Math.max(0, start - offset), end - offset));
    if (record.length < CHUNK_BYTES) break;
  }
  return parts.length > 1 ? joinBytes(parts) : (parts[0] ?? null);
}

const read = (key: string) => readPart(key, 0, Infinity);

/** Changes all of a value's records in one transaction. With no bytes it only deletes them. */
async function replace(key: string, bytes?: Uint8Array) {
  const transaction = (await database()).transaction('bytes', 'readwrite');
  const { store, done } = transaction;
  const requests: Promise<unknown>[] = [store.delete(key), store.delete(within(key))];
  if (bytes) for (const record of recordsOf(key, bytes)) requests.push(store.put(...record));
  // Without this the browser waits for the page, which may be closing, before it commits.
  transaction.commit();
  await Promise.all([...requests, done]);
}

export const deviceStore: ByteStore = {
  read,
  readPart,
  has: async (key) => (await (await database()).count('bytes', key)) > 0,

  write: (key, bytes) =>
    replace(key, bytes).catch((cause: unknown) => {
      throw new AppError('storageFull', {}, { cause });
    }),

  remove: (key) => replace(key),

  async list(folder) {
    const keys = await (await database()).getAllKeys('bytes', within(folder));
    return keys.map((key) => key.slice(folder.length + 1)).filter((name) => !name.includes('/'));
  },

  removeFolder: async (folder) => (await database()).delete('bytes', within(folder)),

  async addressOf(key, type) {
    const bytes = await read(key);
    return bytes && URL.createObjectURL(new Blob([bytes as BlobPart], { type }));
  },
};
