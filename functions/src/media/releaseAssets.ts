import type { Transaction } from 'firebase-admin/firestore';
import { assetPath, assetSchema, assetsPath, type Asset } from '@/domain/documents/asset';
import { db } from '../lib/admin';
import { listRows } from '../lib/documents';
import { reservationOf } from './reservations';

/** Takes a file off its board. The sweep deletes its bytes if no other board holds it. */
export function releaseAsset(transaction: Transaction, { boardId, id, storagePath }: Asset): void {
  transaction.delete(db.doc(assetPath(boardId, id)));
  transaction.update(reservationOf(storagePath), { checkAt: new Date() });
}

/** Call this before deleting a board's documents. */
export function releaseAssets(boardId: string): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const assets = await listRows(assetSchema, db.collection(assetsPath(boardId)), transaction);
    assets.forEach((asset) => releaseAsset(transaction, asset));
  });
}
