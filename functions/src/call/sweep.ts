import { DAY_MS } from '@/domain/time';
import { db } from '../lib/admin';
import { finishAll } from '../lib/finishAll';
import { dropSilentCallers } from './dropSilentCallers';

const MOST_DELETED_AT_ONCE = 5000;

/** What calls leave behind, and for how long it is kept. */
const LEFTOVERS = [
  { collection: 'signals', stamp: 'sentAt', days: 1 },
  { collection: 'chat', stamp: 'sentAt', days: 1 },
  { collection: 'heartbeats', stamp: 'to', days: 30 },
];

async function clearOld({ collection, stamp, days }: (typeof LEFTOVERS)[number], now: Date) {
  const { docs } = await db
    .collectionGroup(collection)
    .where(stamp, '<', new Date(now.getTime() - days * DAY_MS))
    .limit(MOST_DELETED_AT_ONCE)
    .select()
    .get();
  await finishAll(docs.map(({ ref }) => ref.delete()));
}

export const sweepCalls = (now: Date) =>
  finishAll([dropSilentCallers(now), ...LEFTOVERS.map((leftover) => clearOld(leftover, now))]);
