import { MOST_A_SWEEP, workThrough } from '../lib/workThrough';
import { deleteIfUnheld } from './deleteIfUnheld';
import { reservations } from './reservations';

/** Clears abandoned uploads, and files whose last board has let them go. */
export async function sweepMedia(now: Date): Promise<void> {
  const { docs } = await reservations.where('checkAt', '<=', now).limit(MOST_A_SWEEP).get();
  await workThrough(docs, ({ id }) => deleteIfUnheld(id, now));
}
