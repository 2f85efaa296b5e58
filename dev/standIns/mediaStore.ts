import { fromByteArray } from 'base64-js';
import { AppError } from '@/domain/errors';
import { assembleStore, type StoreParts } from '@/services/media/assembleStore';
import type { MediaCloud } from '@/services/media/mediaCloud';
import type { MediaFile, MediaStore } from '@/services/media/mediaStore';
import { stopIfCancelled } from '@/services/media/stopIfCancelled';
import type { ByteStore } from '@/services/storage/byteStore';

export function createMemoryDevice(): ByteStore {
  const values = new Map<string, Uint8Array>();
  const within = (folder: string) =>
    [...values.keys()].filter((key) => key.startsWith(`${folder}/`));
  return {
    read: async (key) => values.get(key) ?? null,
    readPart: async (key, start, end) => values.get(key)?.subarray(start, end) ?? null,
    has: async (key) => values.has(key),
    write: async (key, bytes) => void values.set(key, bytes),
    remove: async (key) => void values.delete(key),
    list: async (folder) =>
      within(folder)
        .map((key) => key.slice(folder.length + 1))
        .filter((name) => !name.includes('/'))
        .sort(),
    removeFolder: async (folder) => within(folder).forEach((key) => values.delete(key)),
    async addressOf(key, mimeType) {
      const bytes = values.get(key);
      return bytes ? `data:${mimeType};base64,${fromByteArray(bytes)}` : null;
    },
  };
}

/** Lets everyone in: it has no rules. */
export function createMemoryCloud(): MediaCloud {
  const held = new Map<string, MediaFile>();
  const watchers = new Set<() => void>();
  function hold(boardId: string, assetId: string, file: MediaFile) {
    held.set(`${boardId}/${assetId}`, file);
    watchers.forEach((check) => check());
  }
  return {
    async upload({ boardId, assetId, file }, { signal, onProgress } = {}) {
      onProgress?.(0.5);
      const { mimeType, pageCount } = file;
      const bytes = await file.readPart(0, file.size);
      stopIfCancelled(signal);
      hold(boardId, assetId, { bytes, mimeType, pageCount });
      onProgress?.(1);
    },
    async download(assetId, boardId) {
      const file = held.get(`${boardId}/${assetId}`);
      if (!file) throw new AppError('mediaMissing');
      return file;
    },
    share: async (assetIds, fromBoardId, toBoardId) =>
      assetIds.filter((assetId) => {
        const file = held.get(`${fromBoardId}/${assetId}`);
        if (file) hold(toBoardId, assetId, file);
        return !file;
      }),
    remove: async (assetId, boardId) => void held.delete(`${boardId}/${assetId}`),
    onArrival(assetId, boardId, listener) {
      const check = () => held.has(`${boardId}/${assetId}`) && listener();
      watchers.add(check);
      check();
      return () => watchers.delete(check);
    },
  };
}

/** A media store that keeps files in memory. Stores that are given one cloud share its files. */
export const createFakeMediaStore = (
  assetIdOf: StoreParts['assetIdOf'],
  cloud = createMemoryCloud(),
): MediaStore =>
  assembleStore({
    cloud,
    assetIdOf,
    device: createMemoryDevice(),
    watchAccount: (listener) => listener('anyone'),
  });
