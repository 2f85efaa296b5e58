import {
  assetPath,
  assetSchema,
  CHUNK_BYTES,
  chunkIndexes,
  chunksPath,
  kindOf,
  mediaPath,
} from '@/domain/documents/asset';
import { attachAssets, removeAsset, reserveMedia } from '@/domain/documents/contracts';
import { AppError } from '@/domain/errors';
import type { Backend } from '../firebase/backend';
import { loadOnce } from '../loadOnce';
import type { MediaCloud } from './mediaCloud';
import { stopIfCancelled } from './stopIfCancelled';

/** More at once would fill a home connection, and hold up strokes and the call. */
async function twoAtATime(indexes: readonly number[], work: (index: number) => Promise<void>) {
  const due = [...indexes];
  async function lane() {
    try {
      for (let index = due.shift(); index !== undefined; index = due.shift()) await work(index);
    } finally {
      due.length = 0;
    }
  }
  await Promise.all([lane(), lane()]);
}

export function createFirestoreCloud(backend: Backend): MediaCloud {
  const { app, auth, database, server, settings } = backend;
  const openChannel = loadOnce(async () =>
    (await import('./chunkChannel')).openChunkChannel(app, settings.firestoreAddress),
  );

  return {
    async upload({ boardId, assetId, file, asThumbnail = false }, { signal, onProgress } = {}) {
      const { size, mimeType, pageCount } = file;
      const facts = { kind: kindOf(mimeType), bytes: size };
      const [channel, { mediaId, missingChunks, complete }] = await Promise.all([
        openChannel(),
        server.call(reserveMedia, { ...facts, boardId, assetId }),
      ]);
      const chunkCount = chunkIndexes(size).length;
      let sent = chunkCount - missingChunks.length;
      await twoAtATime(missingChunks, async (index) => {
        stopIfCancelled(signal);
        const chunk = await file.readPart(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES);
        await channel.writeChunk(`${chunksPath(mediaPath(mediaId))}/${index}`, chunk);
        onProgress?.(++sent / (chunkCount + 1));
      });
      const ownerId = auth.currentUser?.uid ?? null;
      const manifest = { ...facts, mimeType, pageCount, ownerId, hash: assetId };
      if (!complete) await channel.write(mediaPath(mediaId), manifest);
      stopIfCancelled(signal);
      await server.call(attachAssets, {
        boardId,
        source: { from: 'upload', mediaId, asThumbnail },
      });
      onProgress?.(1);
    },

    async download(assetId, boardId) {
      const channel = await openChannel();
      const fields = await channel.read(assetPath(boardId, assetId));
      if (!fields) throw new AppError('mediaMissing');
      const { storagePath, mimeType, pageCount, ...asset } = assetSchema.parse({
        ...fields,
        id: assetId,
      });
      // Rules cannot search for a board that holds the file, so the reader names one.
      await channel.write(`${storagePath}/grants/${auth.currentUser?.uid}`, { boardId, assetId });
      const bytes = new Uint8Array(asset.bytes);
      await twoAtATime(chunkIndexes(bytes.length), async (index) => {
        bytes.set(
          await channel.readChunk(`${chunksPath(storagePath)}/${index}`),
          index * CHUNK_BYTES,
        );
      });
      return { bytes, mimeType, pageCount };
    },

    async share(assetIds, fromBoardId, boardId) {
      const source = { from: 'board' as const, boardId: fromBoardId, assetIds: [...assetIds] };
      return (await server.call(attachAssets, { boardId, source })).missing;
    },

    remove: async (assetId, boardId) => void (await server.call(removeAsset, { assetId, boardId })),

    onArrival: (assetId, boardId, listener) =>
      database.watch(
        { document: assetPath(boardId, assetId), schema: assetSchema },
        // Whoever loses access is told so by the board itself.
        { next: ({ data, fromCache }) => data && !fromCache && listener(), error: () => {} },
      ),
  };
}
