import { FieldValue, type Query, type Transaction } from 'firebase-admin/firestore';
import { memberPath, memberSchema, membersPath, type Member } from '@/domain/sharing/member';
import { roomPath } from '@/domain/sharing/seats';
import { db } from '../lib/admin';
import { writeEach } from '../lib/bulk';
import { findRow, listRows } from '../lib/documents';

export const membersOf = (boardId: string) => db.collection(membersPath(boardId));

export const findMember = (boardId: string, uid: string, within?: Transaction) =>
  findRow(memberSchema, memberPath(boardId, uid), within);

export const listMembers = (query: Query, within?: Transaction) =>
  listRows(memberSchema, query, within);

/** Ends a membership, and frees its seat. */
export function dismiss(transaction: Transaction, { boardId, uid }: Member): void {
  transaction.delete(db.doc(memberPath(boardId, uid)));
  const seats = { [uid]: FieldValue.delete() };
  transaction.set(db.doc(roomPath(boardId)), { seats }, { merge: true });
}

export const dismissAll = (members: readonly Member[]) => writeEach(members, dismiss);
