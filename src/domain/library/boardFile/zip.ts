import JSZip from 'jszip';
import { AppError } from '@/domain/errors';
import { FILE_LIMITS, MAX_FILE_BYTES } from './manifest';

declare module 'jszip' {
  // Documented by JSZip, but missing from its types.
  interface JSZipObject {
    internalStream(type: 'uint8array'): JSZip.JSZipStreamHelper<Uint8Array>;
  }
}

export type ZipEntry = [name: string, bytes: Uint8Array];

const DIRECTORY_RECORD = [0x50, 0x4b, 0x01, 0x02] as const;

const tooLarge = () => new AppError('boardFileTooLarge', FILE_LIMITS);

/** JSZip builds an object for every entry before it can be asked how many there are. */
function hasTooManyEntries(bytes: Uint8Array): boolean {
  const [first] = DIRECTORY_RECORD;
  let count = 0;
  for (let at = bytes.indexOf(first); at >= 0; at = bytes.indexOf(first, at + 1)) {
    if (DIRECTORY_RECORD.every((byte, offset) => bytes[at + offset] === byte)) count++;
    if (count > FILE_LIMITS.entries) return true;
  }
  return false;
}

/** A zip can lie about its sizes, so this unpacks an entry, keeping nothing, and counts. */
function unpackedSize(entry: JSZip.JSZipObject, room: number): Promise<number> {
  return new Promise((resolve, reject) => {
    let size = 0;
    const stream = entry.internalStream('uint8array');
    stream.on('data', ({ length }) => {
      size += length;
      if (size <= room) return;
      stream.pause();
      reject(tooLarge());
    });
    stream.on('error', reject).on('end', () => resolve(size));
    stream.resume();
  });
}

/** Checks a zip's size and checksums, and returns a reader of its entries. */
export async function openZip(bytes: Uint8Array) {
  if (hasTooManyEntries(bytes)) throw tooLarge();
  let room = MAX_FILE_BYTES;
  for (const entry of Object.values((await JSZip.loadAsync(bytes)).files)) {
    room -= await unpackedSize(entry, room);
  }
  const zip = await JSZip.loadAsync(bytes, { checkCRC32: true });
  return (name: string): Promise<Uint8Array> => {
    const entry = zip.file(name);
    if (!entry) throw new AppError('boardFileCorrupt');
    return entry.async('uint8array');
  };
}

export function zipOf(entries: ZipEntry[]): Promise<Uint8Array> {
  const zip = new JSZip();
  for (const [name, bytes] of entries) {
    // PDFs and images are compressed already.
    const compression = name.endsWith('.json') ? 'DEFLATE' : 'STORE';
    zip.file(name, bytes, { compression, compressionOptions: { level: 1 }, createFolders: false });
  }
  return zip.generateAsync({ type: 'uint8array' });
}
