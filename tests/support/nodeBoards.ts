import { randomUUID } from 'node:crypto';
import { startEngine } from '@/services/sync/engine';

/** Storage in memory. Engines that are given the same one are on the same device. */
export function memoryStorage() {
  const [files, entries] = [new Map(), new Map()];
  const under = (folder) => [...files.keys()].filter((key) => key.startsWith(`${folder}/`));
  return {
    stored: { files, entries },
    bytes: {
      read: async (key) => files.get(key) ?? null,
      has: async (key) => files.has(key),
      write: async (key, bytes) => void files.set(key, bytes.slice()),
      remove: async (key) => void files.delete(key),
      list: async (folder) =>
        under(folder)
          .map((key) => key.slice(folder.length + 1))
          .filter((name) => !name.includes('/')),
      removeFolder: async (folder) => under(folder).forEach((key) => files.delete(key)),
    },
    entries: {
      getAllKeys: async () => [...entries.keys()],
      getItem: async (key) => entries.get(key) ?? null,
      setItem: async (key, text) => void entries.set(key, text),
      removeItem: async (key) => void entries.delete(key),
    },
  };
}

/** The app's own board service in Node, for someone from `createPerson` or `joinAsGuest`. */
export const boardsFor = ({ uid, database, server }, storage = memoryStorage()) =>
  startEngine({
    ...storage,
    database,
    server,
    currentUid: () => uid,
    deviceTime: Date.now,
    randomId: randomUUID,
    onNetworkRegained: () => () => {},
  });
