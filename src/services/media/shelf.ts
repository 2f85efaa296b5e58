import { AppError } from '@/domain/errors';
import type { ByteStore } from '../storage/byteStore';
import { recordsIn } from '../storage/records';
import type { FileInParts } from './mediaCloud';
import type { MediaFile } from './mediaStore';

interface Facts extends Omit<MediaFile, 'bytes'> {
  size: number;
  keptAt: number;
}

/** One project's or one account's files on the device. A file counts once its facts are written. */
export function shelfAt(device: ByteStore, folder: string) {
  const facts = recordsIn<Facts>(device, `${folder}/facts`);
  const keyOf = (assetId: string) => `${folder}/files/${assetId}`;

  async function remove(assetId: string) {
    await facts.remove(assetId);
    await device.remove(keyOf(assetId));
  }

  return {
    folder,
    remove,
    async keep(assetId: string, { bytes, mimeType, pageCount }: MediaFile) {
      if (await facts.read(assetId)) return;
      await device.write(keyOf(assetId), bytes);
      await facts.write(assetId, { mimeType, pageCount, size: bytes.length, keptAt: Date.now() });
    },
    async read(assetId: string): Promise<MediaFile | null> {
      const known = await facts.read(assetId);
      const bytes = known && (await device.read(keyOf(assetId)));
      return known && bytes && { bytes, mimeType: known.mimeType, pageCount: known.pageCount };
    },
    async inParts(assetId: string): Promise<FileInParts | null> {
      const known = await facts.read(assetId);
      async function readPart(start: number, end: number) {
        const part = await device.readPart(keyOf(assetId), start, end);
        if (!part) throw new AppError('mediaIncomplete');
        return part;
      }
      return known && { ...known, readPart };
    },
    async addressOf(assetId: string) {
      const known = await facts.read(assetId);
      return known && device.addressOf(keyOf(assetId), known.mimeType);
    },
    /** Drops the oldest files beyond `mostBytes`, except those that exist nowhere else. */
    async trim(mostBytes: number, isOnlyCopy: (assetId: string) => boolean) {
      const newestFirst = (await facts.all()).sort(([, a], [, b]) => b.keptAt - a.keptAt);
      let total = 0;
      for (const [assetId, { size }] of newestFirst) {
        total += size;
        if (total > mostBytes && !isOnlyCopy(assetId)) await remove(assetId);
      }
    },
  };
}

export type Shelf = ReturnType<typeof shelfAt>;
