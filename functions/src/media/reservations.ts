import * as z from 'zod';
import { assetId } from '@/domain/documents/asset';
import { instant } from '@/domain/fields';
import { db } from '../lib/admin';

/** `mediaReservations/{mediaId}`, which only the server reads or writes, and the rules consult. */
export const reservationSchema = z.object({
  id: z.string(),
  /** Who may write the file's documents. Null once it is being deleted. */
  ownerId: z.string().nullable(),
  hash: assetId,
  bytes: z.int(),
  /** The chunks have been found to match `hash`, and cannot change. */
  verified: z.boolean(),
  /** When the sweep next asks whether any board holds the file. */
  checkAt: instant.nullable(),
});
export type Reservation = z.infer<typeof reservationSchema>;

export const reservations = db.collection('mediaReservations');

export const reservationOf = (storagePath: string) => reservations.doc(db.doc(storagePath).id);
export const reservationsBy = (uid: string) => reservations.where('ownerId', '==', uid);
