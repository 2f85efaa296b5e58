import type { Transaction } from 'firebase-admin/firestore';
import { AppError } from '@/domain/errors';
import type { Member } from '@/domain/sharing/member';
import { hasRoomFor, occupied, roomPath, roomSchema, SEAT_LEASE_MS } from '@/domain/sharing/seats';
import { db } from '../lib/admin';
import { findRow } from '../lib/documents';

/** A whole class arrives at once, and each of them needs a turn at the same document. */
export const CROWDED = { maxAttempts: 15 };

/** Takes or renews a seat. It reads, so it must come before the transaction's other writes. */
export async function leaseSeat(transaction: Transaction, member: Member): Promise<void> {
  const { boardId, uid, name, role } = member;
  const now = Date.now();
  const room = await findRow(roomSchema, roomPath(boardId), transaction);
  const seats = occupied(room?.seats ?? {}, now);
  if (!hasRoomFor(seats, uid, role)) throw new AppError('boardFull');
  const since = seats[uid]?.since ?? new Date(now);
  seats[uid] = { name, role, since, until: new Date(now + SEAT_LEASE_MS) };
  transaction.set(db.doc(roomPath(boardId)), { seats });
}
