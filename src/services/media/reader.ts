import { AppError } from '@/domain/errors';
import type { MediaCloud } from './mediaCloud';
import type { MediaFile, MediaPlace } from './mediaStore';
import type { Shelf } from './shelf';

/** Reads from the device, and downloads once whatever it lacks. */
export function createReader(cloud: MediaCloud, shelfOf: (place: MediaPlace) => Shelf) {
  const downloads = new Map<string, Promise<MediaFile>>();
  const addresses = new Map<string, string>();

  async function read(assetId: string, place: MediaPlace): Promise<MediaFile> {
    const shelf = shelfOf(place);
    const kept = await shelf.read(assetId);
    if (kept) return kept;
    if (place.kind === 'project') throw new AppError('mediaMissing');
    const key = `${shelf.folder}/${place.id}/${assetId}`;
    const download = async () => {
      const file = await cloud.download(assetId, place.id);
      await shelf.keep(assetId, file).catch(() => undefined);
      return file;
    };
    const downloading = downloads.get(key) ?? download().finally(() => downloads.delete(key));
    downloads.set(key, downloading);
    return downloading;
  }

  async function getUrl(assetId: string, place: MediaPlace): Promise<string> {
    const shelf = shelfOf(place);
    const key = `${shelf.folder}/${assetId}`;
    const address =
      addresses.get(key) ??
      (await shelf.addressOf(assetId)) ??
      (await read(assetId, place).then(() => shelf.addressOf(assetId)));
    if (!address) throw new AppError('storageFull');
    addresses.set(key, address);
    return address;
  }

  const forgetUrl = (assetId: string, shelf: Shelf) =>
    addresses.delete(`${shelf.folder}/${assetId}`);

  return { read, getUrl, forgetUrl };
}
