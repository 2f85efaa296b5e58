import type { StoreApi } from 'zustand/vanilla';
import { AppError, hasCode } from '@/domain/errors';
import { toAppError } from '../firebase/errors';
import type { ByteStore } from '../storage/byteStore';
import { recordsIn } from '../storage/records';
import { wait } from '../wait';
import type { MediaCloud } from './mediaCloud';
import type { MediaFile, Upload } from './mediaStore';
import type { Shelf } from './shelf';

interface Entry extends Omit<Upload, 'state' | 'progress' | 'error'> {
  /** Kept, so that a file that was rejected is not sent unasked after a restart. */
  failure?: Pick<AppError, 'code' | 'values'>;
}

const RETRY_MS = 4000;

interface OutboxParts {
  cloud: MediaCloud;
  device: ByteStore;
  shelf: Shelf;
  uploads: StoreApi<readonly Upload[]>;
}

/** Sends one account's inserted files. An entry leaves the device only when the server has its file. */
export function openOutbox({ cloud, device, shelf, uploads }: OutboxParts) {
  const entries = recordsIn<Entry>(device, `${shelf.folder}/outbox`);
  const attempts = new Map<string, AbortController>();
  /** Work on one file runs in order, so that discarding it cannot undo inserting it again. */
  const lastWork = new Map<string, Promise<unknown>>();
  let closed = false;

  const change = (edit: (all: readonly Upload[]) => Upload[]) =>
    closed || uploads.setState(edit, true);
  const update = (id: string, fields: Partial<Upload>) =>
    change((all) => all.map((one) => (one.id === id ? { ...one, ...fields } : one)));

  function inOrder<Result>(assetId: string, work: () => Promise<Result>) {
    const done = (lastWork.get(assetId) ?? Promise.resolve()).then(work, work);
    lastWork.set(assetId, done);
    return done;
  }

  async function forget(id: string) {
    attempts.get(id)?.abort();
    attempts.delete(id);
    change((all) => all.filter((one) => one.id !== id));
    await entries.remove(id);
  }

  async function sendWhenOnline(
    { id, boardId, assetId }: Entry,
    signal: AbortSignal,
    inHand?: MediaFile,
  ) {
    const file = inHand ?? (await shelf.read(assetId));
    if (!file) throw new AppError('mediaIncomplete');
    const onProgress = (progress: number) => update(id, { state: 'sending', progress });
    const upload = () => cloud.upload({ boardId, assetId, file }, { signal, onProgress });
    while (!signal.aborted) {
      try {
        return await inOrder(assetId, upload);
      } catch (error) {
        if (!hasCode(error, 'offline', 'timedOut')) throw error;
        update(id, { state: 'offline' });
        await wait(RETRY_MS);
      }
    }
  }

  async function send(entry: Entry, inHand?: MediaFile) {
    const attempt = new AbortController();
    attempts.set(entry.id, attempt);
    const error = await sendWhenOnline(entry, attempt.signal, inHand).then(() => null, toAppError);
    if (attempt.signal.aborted) return;
    if (!error) return forget(entry.id);
    update(entry.id, { state: 'failed', error });
    await entries.write(entry.id, {
      ...entry,
      failure: { code: error.code, values: error.values },
    });
  }

  function start({ failure, ...entry }: Entry, inHand?: MediaFile): Upload {
    const error = failure && new AppError(failure.code, failure.values);
    const upload: Upload = { ...entry, state: error ? 'failed' : 'sending', progress: 0, error };
    change((all) => [...all.filter(({ id }) => id !== entry.id), upload]);
    if (!error && !closed) send(entry, inHand).catch(console.error);
    return upload;
  }

  /** Asks the device, since another tab may have added an entry. */
  const waitingAssets = async () =>
    new Set((await entries.all()).map(([, { assetId }]) => assetId));

  return {
    waitingAssets,
    async resume() {
      for (const [id, entry] of await entries.all()) if (!attempts.has(id)) start(entry);
    },
    /** `inHand` spares reading a second copy of a large file into memory. */
    async add({ id, boardId, assetId, name, elementIds }: Entry, inHand?: MediaFile) {
      const entry = { id, boardId, assetId, name, elementIds };
      await entries.write(id, entry);
      return start(entry, inHand);
    },
    async discard({ id, assetId }: Entry) {
      await forget(id);
      if ((await waitingAssets()).has(assetId)) return;
      // Offline, the server's sweep clears the chunks instead.
      inOrder(assetId, () => cloud.remove(assetId, null)).catch(() => undefined);
      await shelf.remove(assetId);
    },
    close() {
      change(() => []);
      closed = true;
      attempts.forEach((attempt) => attempt.abort());
    },
  };
}
