import * as z from 'zod';
import { assetId, fileFacts, kindOf, type MediaType } from '@/domain/documents/asset';
import { AppError } from '@/domain/errors';
import { title } from '@/domain/fields';
import { MEGABYTE } from '../../numbers';

export const MANIFEST_ENTRY = 'manifest.json';
export const ELEMENTS_ENTRY = 'elements.json';

export const FILE_LIMITS = {
  megabytes: 200,
  entries: 5000,
  manifestBytes: MEGABYTE,
  elements: 250_000,
  elementBytes: MEGABYTE,
};

export const MAX_FILE_BYTES = FILE_LIMITS.megabytes * MEGABYTE;

const FORMAT = { format: 'chalkhour', version: 1 } as const;

/** The part of a manifest that every version keeps. */
const identity = z.object({ format: z.literal(FORMAT.format), version: z.int().positive() });

const listedAsset = fileFacts
  .pick({ mimeType: true, pageCount: true })
  .extend({ id: assetId })
  .refine(({ mimeType, pageCount }) => (kindOf(mimeType) === 'pdf') === (pageCount !== null));
const manifestSchema = identity.extend({ title, assets: z.array(listedAsset) });

type Manifest = z.infer<typeof manifestSchema>;
export type ListedAsset = z.infer<typeof listedAsset>;

const EXTENSIONS: Record<MediaType, string> = {
  'application/pdf': 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
};

export const assetEntry = ({ id, mimeType }: ListedAsset) => `assets/${id}.${EXTENSIONS[mimeType]}`;

export function encodeManifest(contents: Pick<Manifest, 'title' | 'assets'>): Uint8Array {
  const manifest = manifestSchema.parse({ ...FORMAT, ...contents });
  return new TextEncoder().encode(JSON.stringify(manifest, null, 2));
}

export function decodeManifest(bytes: Uint8Array): Manifest {
  if (bytes.length > FILE_LIMITS.manifestBytes) throw new AppError('boardFileCorrupt');
  const json: unknown = JSON.parse(new TextDecoder().decode(bytes));
  if (identity.parse(json).version > FORMAT.version) throw new AppError('boardFileTooNew');
  return manifestSchema.parse(json);
}
