import { assetPath, assetSchema } from '@/domain/documents/asset';
import * as contracts from '@/domain/documents/contracts';
import { AppError } from '@/domain/errors';
import { requireBoardAccess } from '../boards/access';
import { db } from '../lib/admin';
import { findRow } from '../lib/documents';
import { implement, type Caller } from '../lib/implement';
import { deleteIfUnheld } from './deleteIfUnheld';
import { releaseAsset } from './releaseAssets';
import { reservationsBy } from './reservations';

const takeOffBoard = (boardId: string, assetId: string, caller: Caller) =>
  db.runTransaction(async (transaction) => {
    const { grant } = await requireBoardAccess(boardId, caller, 'draw', transaction);
    const asset = await findRow(assetSchema, assetPath(boardId, assetId), transaction);
    if (!asset) return;
    if (grant.role !== 'teacher' && asset.addedBy !== caller.uid) throw new AppError('notAllowed');
    releaseAsset(transaction, asset);
  });

export const removeAsset = implement(
  contracts.removeAsset,
  async ({ boardId, assetId }, caller) => {
    if (boardId) await takeOffBoard(boardId, assetId, caller);
    const own = await reservationsBy(caller.uid).where('hash', '==', assetId).get();
    for (const { id } of own.docs) await deleteIfUnheld(id);
  },
);
