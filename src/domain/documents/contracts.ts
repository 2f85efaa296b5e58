import * as z from 'zod';
import { contract } from '../contract';
import { documentId } from '../fields';
import { assetId, fileFacts } from './asset';

const MAX_ASSETS_PER_COPY = 500;

/** Makes room for one file, or finds the caller's earlier upload of it and the chunks still due. */
export const reserveMedia = contract({
  name: 'reserveMedia',
  audience: 'participant',
  input: fileFacts.pick({ kind: true, bytes: true }).extend({ boardId: documentId, assetId }),
  output: z.object({ mediaId: documentId, missingChunks: z.int().array(), complete: z.boolean() }),
});

const source = z.discriminatedUnion('from', [
  z.object({ from: z.literal('upload'), mediaId: documentId, asThumbnail: z.boolean() }),
  z.object({
    from: z.literal('board'),
    boardId: documentId,
    assetIds: assetId.array().max(MAX_ASSETS_PER_COPY),
  }),
]);

/** Lets a board hold the caller's own upload, or files from another board that they may open. */
export const attachAssets = contract({
  name: 'attachAssets',
  audience: 'participant',
  input: z.object({ boardId: documentId, source }),
  /** The files that the other board does not hold. */
  output: z.object({ missing: assetId.array() }),
});

/**
 * Takes a file off a board, and discards what the caller has uploaded of it if no board holds it.
 * With no board, only discards.
 */
export const removeAsset = contract({
  name: 'removeAsset',
  audience: 'participant',
  input: z.object({ boardId: documentId.nullable(), assetId }),
  output: z.null(),
});
