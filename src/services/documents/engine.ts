import { MEGABYTE } from '@/domain/numbers';
import page from '../../../assets/generated/documents.html';
import { createEngine } from '../engine/createEngine';
import type { MediaPlace, MediaStore } from '../media';
import type { DocumentMethods } from './page/main';

/** Where the files that elements name can be read. */
export interface DocumentSource {
  media: Pick<MediaStore, 'read'>;
  place: MediaPlace;
}

export type Load = (assetId: string) => Promise<{ bytes: Uint8Array; password?: string }>;

interface OpenFile {
  opened: Promise<unknown>;
  size: number;
  users: number;
}

/** Files that nothing is using stay open in the engine up to this size in all. */
const IDLE_BYTES = 64 * MEGABYTE;

/** Least recently used first. */
const files = new Map<string, OpenFile>();

export const askEngine = createEngine<DocumentMethods>(page, {
  patienceMs: 90_000,
  stoppedCode: 'engineStopped',
  onStop: () => files.clear(),
});

function openInEngine(assetId: string, load: Load): OpenFile {
  const opened = load(assetId).then(({ bytes, password }) => {
    file.size = bytes.length;
    return askEngine('open', { assetId, bytes, password });
  });
  const file: OpenFile = { opened, size: 0, users: 0 };
  opened.catch(() => files.get(assetId) === file && files.delete(assetId));
  return file;
}

function closeIdleFiles() {
  let size = 0;
  for (const [assetId, file] of [...files].reverse()) {
    size += file.size;
    if (size <= IDLE_BYTES || file.users > 0) continue;
    files.delete(assetId);
    askEngine('close', { assetId }).catch(() => undefined);
  }
}

/** Has the engine hold these files while `work` runs, loading those that it lacks. */
export async function withFiles<Result>(
  assetIds: Iterable<string>,
  load: Load,
  work: () => Promise<Result>,
): Promise<Result> {
  const held: OpenFile[] = [];
  try {
    for (const assetId of new Set(assetIds)) {
      const file = files.get(assetId) ?? openInEngine(assetId, load);
      files.delete(assetId);
      files.set(assetId, file);
      file.users++;
      held.push(file);
      await file.opened;
    }
    return await work();
  } finally {
    held.forEach((file) => file.users--);
    closeIdleFiles();
  }
}

export const storedIn =
  ({ media, place }: DocumentSource): Load =>
  (assetId) =>
    media.read(assetId, place);
