import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { AppError } from '@/domain/errors';
import type { ByteStore } from './byteStore';

const ROOT = 'store';
// A value is written under one name, renamed once it is whole, and only then moved into place:
// moving over an old value deletes that first, and the app may be stopped between the two.
const PARTIAL = '~partial';
const WHOLE = '~whole';

const fileAt = (key: string) => new File(Paths.document, ROOT, key);
const folderAt = (folder: string) => new Directory(Paths.document, ROOT, folder);
const filesOf = (key: string) => [fileAt(key), fileAt(key + WHOLE)].filter(({ exists }) => exists);

function deleteIfThere(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const deviceStore: ByteStore = {
  read: async (key) => filesOf(key)[0]?.bytes() ?? null,
  has: async (key) => filesOf(key).length > 0,

  async readPart(key, start, end) {
    const handle = filesOf(key)[0]?.open(FileMode.ReadOnly);
    if (!handle) return null;
    try {
      handle.offset = start;
      return handle.readBytes(end - start);
    } finally {
      handle.close();
    }
  },

  async write(key, bytes) {
    try {
      const file = fileAt(key + PARTIAL);
      file.create({ intermediates: true, overwrite: true });
      file.write(bytes);
      file.moveSync(fileAt(key + WHOLE), { overwrite: true });
      file.moveSync(fileAt(key), { overwrite: true });
    } catch (cause) {
      deleteIfThere(fileAt(key + PARTIAL));
      throw new AppError('storageFull', {}, { cause });
    }
  },

  remove: async (key) => filesOf(key).forEach((file) => file.delete()),

  async list(folder) {
    const directory = folderAt(folder);
    const names = (directory.exists ? directory.list() : [])
      .filter((entry) => entry instanceof File && !entry.name.endsWith(PARTIAL))
      .map(({ name }) => name.replace(WHOLE, ''));
    return [...new Set(names)].sort();
  },

  removeFolder: async (folder) => deleteIfThere(folderAt(folder)),
  addressOf: async (key) => filesOf(key)[0]?.uri ?? null,
};
