import { addDays } from 'date-fns/addDays';
import {
  assertWithinSizeLimit,
  chunkIndexes,
  chunksPath,
  mediaPath,
} from '@/domain/documents/asset';
import * as contracts from '@/domain/documents/contracts';
import { AppError } from '@/domain/errors';
import { MEGABYTE, sum } from '@/domain/numbers';
import { requireBoardAccess } from '../boards/access';
import { db } from '../lib/admin';
import { listRows, type Stored } from '../lib/documents';
import { implement, type Caller } from '../lib/implement';
import { reservations, reservationsBy, reservationSchema, type Reservation } from './reservations';

const GUEST_ALLOWANCE = { files: 40, megabytes: 60 };

function assertGuestHasRoom(stored: readonly Reservation[], bytes: number) {
  const total = sum(stored.map((reservation) => reservation.bytes)) + bytes;
  if (stored.length >= GUEST_ALLOWANCE.files || total > GUEST_ALLOWANCE.megabytes * MEGABYTE) {
    throw new AppError('guestMediaFull', GUEST_ALLOWANCE);
  }
}

const reserve = ({ uid, guestBoardId }: Caller, hash: string, bytes: number) =>
  db.runTransaction(async (transaction) => {
    const own = guestBoardId ? reservationsBy(uid) : reservationsBy(uid).where('hash', '==', hash);
    const stored = await listRows(reservationSchema, own, transaction);
    const earlier = stored.find((one) => one.hash === hash && one.bytes === bytes);
    if (guestBoardId && !earlier) assertGuestHasRoom(stored, bytes);
    const reference = earlier ? reservations.doc(earlier.id) : reservations.doc();
    const reservation: Stored<Reservation> = {
      ownerId: uid,
      hash,
      bytes,
      verified: earlier?.verified ?? false,
      checkAt: addDays(new Date(), 1),
    };
    transaction.set(reference, reservation);
    return reference.id;
  });

export const reserveMedia = implement(contracts.reserveMedia, async (file, caller) => {
  assertWithinSizeLimit(file.kind, file.bytes);
  await requireBoardAccess(file.boardId, caller, 'draw');
  const mediaId = await reserve(caller, file.assetId, file.bytes);
  const [manifest, chunks] = await Promise.all([
    db.doc(mediaPath(mediaId)).get(),
    db
      .collection(chunksPath(mediaPath(mediaId)))
      .select()
      .get(),
  ]);
  const sent = new Set(chunks.docs.map(({ id }) => Number(id)));
  const missingChunks = chunkIndexes(file.bytes).filter((index) => !sent.has(index));
  return { mediaId, missingChunks, complete: manifest.exists };
});
