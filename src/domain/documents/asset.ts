import * as z from 'zod';
import { AppError } from '../errors';
import { documentId } from '../fields';
import { MEGABYTE } from '../numbers';

// firestore.rules repeats these limits.
export const MAX_MEGABYTES = { pdf: 50, image: 20 };
export const MAX_PDF_PAGES = 300;
export const CHUNK_BYTES = 900_000;

const mediaType = z.enum(['application/pdf', 'image/jpeg', 'image/png']);
export type MediaType = z.infer<typeof mediaType>;

export type AssetKind = keyof typeof MAX_MEGABYTES;
export const kindOf = (type: MediaType): AssetKind =>
  type === 'application/pdf' ? 'pdf' : 'image';

/** The SHA-256 of a file's bytes, so elements keep it from board to board and device to device. */
export const assetId = z.string().regex(/^[0-9a-f]{64}$/);

export const fileFacts = z.object({
  kind: z.enum(['pdf', 'image']),
  mimeType: mediaType,
  bytes: z.int().positive(),
  pageCount: z.int().min(1).max(MAX_PDF_PAGES).nullable(),
});

/** `media/{mediaId}`, which the uploader writes after the last chunk. */
export const manifestSchema = fileFacts.extend({ ownerId: z.string(), hash: assetId });

/** `boards/{boardId}/assets/{assetId}`: this board holds that file. */
export const assetSchema = fileFacts.extend({
  id: assetId,
  boardId: documentId,
  storagePath: z.string(),
  /** Who may remove it besides the teacher. Null once others may be using it. */
  addedBy: z.string().nullable(),
  /** No element shows it, so it goes when the board gets another thumbnail. */
  onlyThumbnail: z.boolean(),
});
export type Asset = z.infer<typeof assetSchema>;

export const assetsPath = (boardId: string) => `boards/${boardId}/assets`;
export const assetPath = (boardId: string, id: string) => `${assetsPath(boardId)}/${id}`;
export const mediaPath = (mediaId: string) => `media/${mediaId}`;
export const chunksPath = (storagePath: string) => `${storagePath}/chunks`;

export const chunkIndexes = (bytes: number) =>
  Array.from({ length: Math.ceil(bytes / CHUNK_BYTES) }, (_, index) => index);

export function assertWithinSizeLimit(kind: AssetKind, bytes: number): void {
  const megabytes = MAX_MEGABYTES[kind];
  if (bytes > megabytes * MEGABYTE) throw new AppError(`${kind}TooLarge`, { megabytes });
}

export function assertWithinPageLimit(pages: number): void {
  if (pages > MAX_PDF_PAGES) throw new AppError('pdfTooLong', { pages, most: MAX_PDF_PAGES });
}
