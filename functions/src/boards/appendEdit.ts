import { randomUUID } from 'node:crypto';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { BoardElement } from '@/domain/board';
import { changeMarksPath, editsPath } from '@/domain/sync/edit';
import { db } from '../lib/admin';
import { editsOf } from './log';

/** Adds or changes elements on behalf of `writerId`. They must carry their stamps already. */
export function appendEdit(
  transaction: Transaction,
  boardId: string,
  writerId: string,
  elements: readonly BoardElement[],
): void {
  for (const { id, fields } of editsOf(randomUUID(), writerId, elements)) {
    transaction.create(db.doc(`${editsPath(boardId)}/${id}`), fields);
  }
  transaction.set(db.doc(`${changeMarksPath(boardId)}/${writerId}`), {
    at: FieldValue.serverTimestamp(),
  });
}
