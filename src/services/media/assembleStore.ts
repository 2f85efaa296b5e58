import { createStore } from 'zustand/vanilla';
import { assertWithinPageLimit, assertWithinSizeLimit, kindOf } from '@/domain/documents/asset';
import { AppError } from '@/domain/errors';
import type { ByteStore } from '../storage/byteStore';
import type { MediaCloud } from './mediaCloud';
import type { MediaFile, MediaPlace, MediaStore, Transfer, Upload } from './mediaStore';
import { openOutbox } from './outbox';
import { shelfAt } from './shelf';
import { stopIfCancelled } from './stopIfCancelled';

/** How much of an account's cloud media the device keeps. */
const CACHE_BYTES = 600 * 1024 * 1024;

export interface StoreParts {
  cloud: MediaCloud;
  device: ByteStore;
  assetIdOf(bytes: Uint8Array): Promise<string>;
  /** Reports who is signed in, now and whenever that changes. */
  watchAccount(listener: (uid: string | null) => void): void;
}

const accountFolder = (uid: string) => `media/accounts/${uid}`;
const projectFolder = (projectId: string) => `media/projects/${projectId}`;

/** A media store of a cloud and this device, where each account and project has its own shelf. */
export function assembleStore({ cloud, device, assetIdOf, watchAccount }: StoreParts): MediaStore {
  const uploads = createStore<readonly Upload[]>(() => []);
  const downloads = new Map<string, Promise<MediaFile>>();
  const addresses = new Map<string, string>();
  let account: ReturnType<typeof openAccount> | null = null;

  function openAccount(uid: string) {
    const shelf = shelfAt(device, accountFolder(uid));
    const outbox = openOutbox({ cloud, device, shelf, uploads });
    outbox
      .resume()
      .then(outbox.waitingAssets)
      .then((waiting) => shelf.trim(CACHE_BYTES, (assetId) => waiting.has(assetId)))
      .catch(console.error);
    return { shelf, outbox };
  }

  watchAccount((uid) => {
    account?.outbox.close();
    account = uid ? openAccount(uid) : null;
  });

  function signedIn() {
    if (!account) throw new AppError('signInRequired');
    return account;
  }

  const shelfOf = ({ kind, id }: MediaPlace) =>
    kind === 'project' ? shelfAt(device, projectFolder(id)) : signedIn().shelf;

  function identify(file: MediaFile) {
    assertWithinSizeLimit(kindOf(file.mimeType), file.bytes.length);
    assertWithinPageLimit(file.pageCount ?? 1);
    return assetIdOf(file.bytes);
  }

  async function put(place: MediaPlace, file: MediaFile, transfer?: Transfer, asThumbnail = false) {
    const shelf = shelfOf(place);
    const assetId = await identify(file);
    stopIfCancelled(transfer?.signal);
    if (place.kind === 'project') await shelf.keep(assetId, file);
    else {
      await cloud.upload({ boardId: place.id, assetId, file, asThumbnail }, transfer);
      // The server has it, so a full device costs only a download.
      await shelf.keep(assetId, file).catch(() => {});
    }
    return assetId;
  }

  async function read(assetId: string, place: MediaPlace): Promise<MediaFile> {
    const shelf = shelfOf(place);
    const kept = await shelf.read(assetId);
    if (kept) return kept;
    if (place.kind === 'project') throw new AppError('mediaMissing');
    const key = `${shelf.folder}/${place.id}/${assetId}`;
    const download = async () => {
      const file = await cloud.download(assetId, place.id);
      await shelf.keep(assetId, file).catch(() => {});
      return file;
    };
    const downloading = downloads.get(key) ?? download().finally(() => downloads.delete(key));
    downloads.set(key, downloading);
    return downloading;
  }

  return {
    put: (place, file, transfer) => put(place, file, transfer),
    putThumbnail: (id, file) => put({ kind: 'board', id }, file, {}, true),
    read,

    async getUrl(assetId, place) {
      const shelf = shelfOf(place);
      const key = `${shelf.folder}/${assetId}`;
      const address =
        addresses.get(key) ??
        (await shelf.addressOf(assetId)) ??
        (await read(assetId, place).then(() => shelf.addressOf(assetId)));
      if (!address) throw new AppError('storageFull');
      addresses.set(key, address);
      return address;
    },

    async remove(assetId, place) {
      const shelf = shelfOf(place);
      if (place.kind === 'board') {
        await cloud.remove(assetId, place.id);
        if ((await signedIn().outbox.waitingAssets()).has(assetId)) return;
      }
      addresses.delete(`${shelf.folder}/${assetId}`);
      await shelf.remove(assetId);
    },

    async copy(assetIds, from, to, { signal, onProgress } = {}) {
      const wanted = [...new Set(assetIds)];
      const inCloud = wanted.length > 0 && from.kind === 'board' && to.kind === 'board';
      const due = inCloud ? await cloud.share(wanted, from.id, to.id) : wanted;
      for (const [index, assetId] of due.entries()) {
        const report = (fraction: number) => onProgress?.((index + fraction) / due.length);
        await put(to, await read(assetId, from), { signal, onProgress: report });
      }
      onProgress?.(1);
    },

    removeProject: (projectId) => device.removeFolder(projectFolder(projectId)),
    forgetAccount: (uid) => device.removeFolder(accountFolder(uid)),
    onArrival: cloud.onArrival,

    outbox: {
      uploads,
      async add(boardId, file, about) {
        const { shelf, outbox } = signedIn();
        const assetId = await identify(file);
        await shelf.keep(assetId, file);
        return outbox.add({ ...about, boardId, assetId, id: `${Date.now()}-${assetId}` });
      },
      retry: (upload) => signedIn().outbox.add(upload),
      discard: (upload) => signedIn().outbox.discard(upload),
    },
  };
}
