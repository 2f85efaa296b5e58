import * as logger from 'firebase-functions/logger';

/** A board is packed in memory, so only a few at a time. */
const AT_ONCE = 4;

export const MOST_A_SWEEP = 500;

/** One item's failure is logged, and holds up no other. */
export async function workThrough<Item>(
  items: Iterable<Item>,
  work: (item: Item) => Promise<void>,
): Promise<void> {
  const waiting = [...items].values();
  const worker = async () => {
    for (const item of waiting) await work(item).catch(logger.error);
  };
  await Promise.all(Array.from({ length: AT_ONCE }, worker));
}
