import type { Transaction } from 'firebase-admin/firestore';
import * as z from 'zod';
import { instant } from '@/domain/fields';
import { boardPath } from '@/domain/sharing/board';
import { DAY_MS } from '@/domain/time';
import { db } from '../lib/admin';
import { findRow } from '../lib/documents';

// A student with a login needs no code, so without this they could walk straight back in.

/** Long enough to outlast the lesson, and short enough not to cost a child their notebook. */
const KEPT_OUT_MS = DAY_MS / 2;

const removalSchema = z.object({ at: instant });
const removalPath = (boardId: string, uid: string) => `${boardPath(boardId)}/removals/${uid}`;

export function noteRemoval(transaction: Transaction, boardId: string, uid: string): void {
  transaction.set(db.doc(removalPath(boardId, uid)), { at: new Date() });
}

/** When the teacher removed this person, if that still keeps them out. */
export async function removedAt(boardId: string, uid: string, within?: Transaction) {
  const removal = await findRow(removalSchema, removalPath(boardId, uid), within);
  return removal && Date.now() - removal.at.getTime() < KEPT_OUT_MS ? removal.at : null;
}
