import { createHash } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import {
  assetPath,
  assetSchema,
  CHUNK_BYTES,
  chunkIndexes,
  chunksPath,
  manifestSchema,
  mediaPath,
  type Asset,
} from '@/domain/documents/asset';
import * as contracts from '@/domain/documents/contracts';
import { AppError } from '@/domain/errors';
import { boardPath, type Board } from '@/domain/sharing/board';
import { requireBoardAccess } from '../boards/access';
import { db } from '../lib/admin';
import { findRow, type Stored } from '../lib/documents';
import { implement, type Caller } from '../lib/implement';
import { copyAssets } from './copyAssets';
import { deleteIfUnheld } from './deleteIfUnheld';
import { releaseAsset } from './releaseAssets';
import { reservations, reservationSchema } from './reservations';

async function requireOwnReservation(mediaId: string, { uid }: Caller, within?: Transaction) {
  const reservation = await findRow(reservationSchema, reservations.doc(mediaId).path, within);
  if (reservation?.ownerId !== uid) throw new AppError('notAllowed');
  return reservation;
}

async function hashOfChunks(storagePath: string, bytes: number): Promise<string> {
  const hash = createHash('sha256');
  for (const index of chunkIndexes(bytes)) {
    const chunk = await db.doc(`${chunksPath(storagePath)}/${index}`).get();
    if (!chunk.exists) throw new AppError('mediaIncomplete');
    for (const piece of [chunk.get('data')].flat()) hash.update(piece);
  }
  return hash.digest('hex');
}

/** Otherwise a participant could claim a worksheet's id for other bytes before the teacher did. */
async function requireWholeUpload(mediaId: string, caller: Caller) {
  const { verified } = await requireOwnReservation(mediaId, caller);
  const manifest = await findRow(manifestSchema, mediaPath(mediaId));
  if (!manifest) throw new AppError('mediaIncomplete');
  if (verified || (await hashOfChunks(mediaPath(mediaId), manifest.bytes)) === manifest.hash) {
    return manifest;
  }
  await deleteIfUnheld(mediaId);
  throw new AppError('mediaIncomplete');
}

async function replaceThumbnail(transaction: Transaction, board: Board, assetId: string) {
  const { id, thumbnailPath, listing } = board;
  const old =
    thumbnailPath && (await findRow(assetSchema, assetPath(id, thumbnailPath), transaction));
  if (old && old.onlyThumbnail && old.id !== assetId) releaseAsset(transaction, old);
  const change: Partial<Board> = {
    thumbnailPath: assetId,
    updatedAt: new Date(),
    listing: listing === 'unused' ? 'listed' : listing,
  };
  transaction.update(db.doc(boardPath(id)), change);
}

async function attachUpload(
  boardId: string,
  mediaId: string,
  asThumbnail: boolean,
  caller: Caller,
) {
  const { hash, ownerId, ...facts } = await requireWholeUpload(mediaId, caller);
  if (asThumbnail && caller.guestBoardId) throw new AppError('notAllowed');
  if (asThumbnail && (facts.kind !== 'image' || facts.bytes > CHUNK_BYTES)) {
    throw new AppError('invalidInput');
  }
  await db.runTransaction(async (transaction) => {
    const [{ board }, held] = await Promise.all([
      requireBoardAccess(boardId, caller, 'draw', transaction),
      findRow(assetSchema, assetPath(boardId, hash), transaction),
      requireOwnReservation(mediaId, caller, transaction),
    ]);
    if (asThumbnail) await replaceThumbnail(transaction, board, hash);
    const asset: Stored<Asset> = {
      ...facts,
      boardId,
      storagePath: mediaPath(mediaId),
      ...(held && assetSchema.omit({ id: true }).parse(held)),
      addedBy: held && held.addedBy !== ownerId ? null : ownerId,
      onlyThumbnail: asThumbnail && (held?.onlyThumbnail ?? true),
    };
    transaction.set(db.doc(assetPath(boardId, hash)), asset);
    const isSpare = asset.storagePath !== mediaPath(mediaId);
    transaction.update(reservations.doc(mediaId), {
      verified: true,
      checkAt: isSpare ? new Date() : null,
    });
  });
}

export const attachAssets = implement(
  contracts.attachAssets,
  async ({ boardId, source }, caller) => {
    if (source.from === 'upload') {
      await attachUpload(boardId, source.mediaId, source.asThumbnail, caller);
      return { missing: [] };
    }
    await Promise.all([
      requireBoardAccess(boardId, caller, 'draw'),
      requireBoardAccess(source.boardId, caller, 'view'),
    ]);
    return { missing: await copyAssets(source.boardId, boardId, source.assetIds) };
  },
);
