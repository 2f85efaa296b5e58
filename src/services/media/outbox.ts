import type { StoreApi } from 'zustand/vanilla';
import { AppError } from '@/domain/errors';
import { toAppError } from '../firebase/errors';
import type { ByteStore } from '../storage/byteStore';
import { recordsIn } from '../storage/records';
import { createCourier } from './courier';
import type { MediaCloud } from './mediaCloud';
import type { Upload } from './mediaStore';
import type { Shelf } from './shelf';
import { openUploadList } from './uploadList';

interface Entry extends Omit<Upload, 'state' | 'progress' | 'error'> {
  /** Kept, so that a file that was rejected is not sent unasked after a restart. */
  failure?: Pick<AppError, 'code' | 'values'>;
}

interface OutboxParts {
  cloud: MediaCloud;
  device: ByteStore;
  shelf: Shelf;
  uploads: StoreApi<readonly Upload[]>;
}

/** Sends one account's inserted files. An entry leaves the device only when the server has its file. */
export function openOutbox({ cloud, device, shelf, uploads }: OutboxParts) {
  const entries = recordsIn<Entry>(device, `${shelf.folder}/outbox`);
  const courier = createCourier(cloud, shelf);
  const list = openUploadList(uploads);
  const attempts = new Map<string, AbortController>();

  async function forget(id: string) {
    attempts.get(id)?.abort();
    attempts.delete(id);
    list.remove(id);
    await entries.remove(id);
  }

  async function send(entry: Entry) {
    const { id } = entry;
    const attempt = new AbortController();
    attempts.set(id, attempt);
    const delivery = courier.deliver(entry, attempt.signal, (news) => list.update(id, news));
    const error = await delivery.then(() => null, toAppError);
    if (attempt.signal.aborted) return;
    if (!error) return forget(id);
    list.update(id, { state: 'failed', error });
    await entries.write(id, { ...entry, failure: { code: error.code, values: error.values } });
  }

  function start({ failure, ...entry }: Entry): Upload {
    const error = failure && new AppError(failure.code, failure.values);
    const upload: Upload = { ...entry, state: error ? 'failed' : 'sending', progress: 0, error };
    list.put(upload);
    if (!error && list.isOpen()) send(entry).catch(console.error);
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
    async add({ id, boardId, assetId, name, elementIds }: Entry) {
      const entry = { id, boardId, assetId, name, elementIds };
      await entries.write(id, entry);
      return start(entry);
    },
    async discard({ id, assetId }: Entry) {
      await forget(id);
      if ((await waitingAssets()).has(assetId)) return;
      courier.withdraw(assetId);
      await shelf.remove(assetId);
    },
    close() {
      list.close();
      attempts.forEach((attempt) => attempt.abort());
    },
  };
}
