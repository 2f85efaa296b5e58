import { mediaPath } from '@/domain/documents/asset';
import { db } from '../lib/admin';
import { findRow } from '../lib/documents';
import { reservations, reservationSchema } from './reservations';

/** Deletes a file that no board holds. With `dueBy`, not if it has been reserved again since. */
export async function deleteIfUnheld(mediaId: string, dueBy?: Date): Promise<void> {
  const reference = reservations.doc(mediaId);
  const holders = db.collectionGroup('assets').where('storagePath', '==', mediaPath(mediaId));
  const doomed = await db.runTransaction(async (transaction) => {
    const reservation = await findRow(reservationSchema, reference.path, transaction);
    const isDue = !dueBy || (reservation?.checkAt && reservation.checkAt <= dueBy);
    if (!reservation || !isDue) return false;
    const { empty } = await transaction.get(holders.limit(1));
    // With no owner it can be neither written nor attached, and a sweep finishes an interrupted job.
    transaction.update(
      reference,
      empty ? { ownerId: null, checkAt: new Date() } : { checkAt: null },
    );
    return empty;
  });
  if (!doomed) return;
  await db.recursiveDelete(db.doc(mediaPath(mediaId)));
  await reference.delete();
}
