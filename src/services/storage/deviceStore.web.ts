import { openDB, type DBSchema, type IDBPDatabase } from 'idb';
import { AppError } from '@/domain/errors';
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

const read = async (key: string) => (await (await database()).get('bytes', key)) ?? null;

export const deviceStore: ByteStore = {
  read,
  has: async (key) => (await (await database()).count('bytes', key)) > 0,

  async write(key, bytes) {
    try {
      const transaction = (await database()).transaction('bytes', 'readwrite');
      const putting = transaction.store.put(withOwnBuffer(bytes), key);
      // Without this the browser waits for the page, which may be closing, before it commits.
      transaction.commit();
      await Promise.all([putting, transaction.done]);
    } catch (cause) {
      throw new AppError('storageFull', {}, { cause });
    }
  },

  remove: async (key) => (await database()).delete('bytes', key),

  async list(folder) {
    const keys = await (await database()).getAllKeys('bytes', within(folder));
    return keys.map((key) => key.slice(folder.length + 1)).filter((name) => !name.includes('/'));
  },

  removeFolder: async (folder) => (await database()).delete('bytes', within(folder)),

  async addressOf(key, type) {
    const bytes = await read(key);
    return bytes && URL.createObjectURL(new Blob([bytes], { type }));
  },
};
