import type { DocumentReference, Query, WriteBatch } from 'firebase-admin/firestore';
import { db } from './admin';

const WRITES_AT_ONCE = 500;

async function writeEach(query: Query, write: (batch: WriteBatch, to: DocumentReference) => void) {
  const waiting = [...(await query.select().get()).docs];
  while (waiting.length > 0) {
    const batch = db.batch();
    for (const { ref } of waiting.splice(0, WRITES_AT_ONCE)) write(batch, ref);
    await batch.commit();
  }
}

export const updateAll = (query: Query, fields: object) =>
  writeEach(query, (batch, reference) => batch.update(reference, fields));

export const deleteAll = (query: Query) =>
  writeEach(query, (batch, reference) => batch.delete(reference));
