import { assertWithinPageLimit, assertWithinSizeLimit, kindOf } from '@/domain/documents/asset';
import { inParts } from './mediaCloud';
import type { MediaFile, MediaPlace, MediaStore, Transfer } from './mediaStore';
import { createReader } from './reader';
import { openShelves, type ShelfParts } from './shelves';
import { stopIfCancelled } from './stopIfCancelled';

export interface StoreParts extends ShelfParts {
  assetIdOf(bytes: Uint8Array): Promise<string>;
}

/** A media store made of a cloud and this device. */
export function assembleStore(parts: StoreParts): MediaStore {
  const { cloud, assetIdOf } = parts;
  const { uploads, signedIn, shelfOf, removeProject, forgetAccount } = openShelves(parts);
  const { read, getUrl, forgetUrl } = createReader(cloud, shelfOf);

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
      await cloud.upload(
        { boardId: place.id, assetId, file: inParts(file), asThumbnail },
        transfer,
      );
      // The server has it, so a full device costs only a download.
      await shelf.keep(assetId, file).catch(() => undefined);
    }
    return assetId;
  }

  return {
    put: (place, file, transfer) => put(place, file, transfer),
    putThumbnail: (id, file) => put({ kind: 'board', id }, file, {}, true),
    read,
    getUrl,

    async remove(assetId, place) {
      const shelf = shelfOf(place);
      if (place.kind === 'board') {
        await cloud.remove(assetId, place.id);
        if ((await signedIn().outbox.waitingAssets()).has(assetId)) return;
      }
      forgetUrl(assetId, shelf);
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

    removeProject,
    forgetAccount,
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
