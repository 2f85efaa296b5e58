import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { db } from '../lib/admin';

interface Counts {
  [field: string]: number | Counts;
}

function addInto(totals: Counts, counts: Counts): Counts {
  for (const [field, count] of Object.entries(counts)) {
    const total = totals[field];
    if (typeof count === 'number') totals[field] = count + (typeof total === 'number' ? total : 0);
    // Merging an empty map into a document would wipe the stored one.
    else if (Object.keys(count).length > 0) {
      totals[field] = addInto(typeof total === 'object' ? total : {}, count);
    }
  }
  return totals;
}

const incrementsOf = (counts: Counts): object =>
  Object.fromEntries(
    Object.entries(counts).map(([field, count]) => [
      field,
      typeof count === 'number' ? FieldValue.increment(count) : incrementsOf(count),
    ]),
  );

/**
 * Gathers changes to stored totals, and writes each document once, as increments. Nothing reads
 * the totals first, so fifty lessons that end on the hour do not make each other retry.
 */
export class Tallies {
  private readonly documents = new Map<string, { fields: object; counts: Counts }>();

  add(path: string, fields: object, counts: Counts): void {
    const earlier = this.documents.get(path)?.counts ?? {};
    this.documents.set(path, { fields, counts: addInto(earlier, counts) });
  }

  writeIn(transaction: Transaction): void {
    for (const [path, { fields, counts }] of this.documents) {
      transaction.set(db.doc(path), { ...fields, ...incrementsOf(counts) }, { merge: true });
    }
  }
}
