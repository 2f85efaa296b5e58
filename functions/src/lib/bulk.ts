import type { Query, Transaction } from 'firebase-admin/firestore';
import { db } from './admin';

/** A commit may take 10 MiB with its index entries, of which a class's lesson has hundreds. */
const WRITES_AT_ONCE = 100;

export async function writeEach<Item>(
  items: readonly Item[],
  write: (transaction: Transaction, item: Item) => void,
): Promise<void> {
  const waiting = [...items];
  while (waiting.length > 0) {
    const some = waiting.splice(0, WRITES_AT_ONCE);
    await db.runTransaction(async (transaction) =>
      some.forEach((item) => write(transaction, item)),
    );
  }
}

const matching = async (query: Query) => (await query.select().get()).docs;

export const updateAll = async (query: Query, fields: object) =>
  writeEach(await matching(query), (transaction, { ref }) => transaction.update(ref, fields));

export const deleteAll = async (query: Query) =>
  writeEach(await matching(query), (transaction, { ref }) => transaction.delete(ref));
