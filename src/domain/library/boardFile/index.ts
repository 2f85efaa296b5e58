import type { BoardElement } from '@/domain/board';
import { AppError } from '@/domain/errors';
import { sum } from '../../numbers';
import { assetIdsOf } from '../assetIds';
import { decodeElements, encodeElements } from './elements';
import {
  assetEntry,
  decodeManifest,
  ELEMENTS_ENTRY,
  encodeManifest,
  FILE_LIMITS,
  MANIFEST_ENTRY,
  MAX_FILE_BYTES,
  type ListedAsset,
} from './manifest';
import { openZip, zipOf, type ZipEntry } from './zip';

/** What a `.chalkhour` file holds. docs/board-file.md describes the format. */
interface BoardFile {
  title: string;
  elements: BoardElement[];
  assets: (ListedAsset & { bytes: Uint8Array })[];
}

/** More than a zip spends on the name and the records of one entry. */
const ENTRY_OVERHEAD = 512;

export async function writeBoardFile({ title, elements, assets }: BoardFile): Promise<Uint8Array> {
  const entries: ZipEntry[] = [
    [MANIFEST_ENTRY, encodeManifest({ title, assets })],
    [ELEMENTS_ENTRY, encodeElements(elements)],
    ...assets.map((asset): ZipEntry => [assetEntry(asset), asset.bytes]),
  ];
  const size = sum(entries.map(([, bytes]) => bytes.length + ENTRY_OVERHEAD));
  const couldBeOpened =
    size <= MAX_FILE_BYTES &&
    entries.length <= FILE_LIMITS.entries &&
    elements.length <= FILE_LIMITS.elements;
  if (!couldBeOpened) throw new AppError('boardTooLargeForFile', FILE_LIMITS);
  return zipOf(entries);
}

async function unpack(bytes: Uint8Array): Promise<BoardFile> {
  const read = await openZip(bytes);
  const manifest = decodeManifest(await read(MANIFEST_ENTRY));
  const elements = decodeElements(await read(ELEMENTS_ENTRY));
  const assets: BoardFile['assets'] = [];
  for (const assetId of assetIdsOf(elements)) {
    const listed = manifest.assets.find(({ id }) => id === assetId);
    if (!listed) throw new AppError('boardFileCorrupt');
    assets.push({ ...listed, bytes: await read(assetEntry(listed)) });
  }
  return { title: manifest.title, elements, assets };
}

export async function readBoardFile(file: {
  size: number;
  bytes(): Promise<Uint8Array>;
}): Promise<BoardFile> {
  if (file.size > MAX_FILE_BYTES) throw new AppError('boardFileTooLarge', FILE_LIMITS);
  return unpack(await file.bytes()).catch((cause: unknown) => {
    throw cause instanceof AppError ? cause : new AppError('boardFileCorrupt', {}, { cause });
  });
}
