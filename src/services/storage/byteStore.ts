/**
 * Bulk bytes on this device. A key is a path such as `media/abc.png`, whose segments hold only
 * letters, digits, `.`, `_` and `-`; no key is also a folder.
 */
export interface ByteStore {
  read(key: string): Promise<Uint8Array | null>;
  /** From `start`, which lies within the value, up to `end`, without loading the rest. */
  readPart(key: string, start: number, end: number): Promise<Uint8Array | null>;
  has(key: string): Promise<boolean>;
  /** A write that is interrupted never leaves part of a value. Fails with `storageFull`. */
  write(key: string, bytes: Uint8Array): Promise<void>;
  remove(key: string): Promise<void>;
  /** The names of the values directly in a folder, sorted. */
  list(folder: string): Promise<string[]>;
  removeFolder(folder: string): Promise<void>;
  /** An address for an `Image`, or null with no such value. iOS needs the key to have an extension. */
  addressOf(key: string, mimeType: string): Promise<string | null>;
}
