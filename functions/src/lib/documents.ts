import type { DocumentSnapshot, Query, Transaction } from 'firebase-admin/firestore';
import type * as z from 'zod';
import { AppError } from '@/domain/errors';
import { db } from './admin';

/** A row as it is stored: its id is the document's name. */
export type Stored<Row> = Omit<Row, 'id'>;

export const rowOf = <Row>(schema: z.ZodType<Row>, snapshot: DocumentSnapshot): Row =>
  schema.parse({ ...snapshot.data(), id: snapshot.id });

export async function findRow<Row>(schema: z.ZodType<Row>, path: string, within?: Transaction) {
  const snapshot = await (within ? within.get(db.doc(path)) : db.doc(path).get());
  return snapshot.exists ? rowOf(schema, snapshot) : null;
}

export async function requireRow<Row>(schema: z.ZodType<Row>, path: string, within?: Transaction) {
  const row = await findRow(schema, path, within);
  if (row === null) throw new AppError('notFound');
  return row;
}

export async function listRows<Row>(schema: z.ZodType<Row>, query: Query, within?: Transaction) {
  const { docs } = await (within ? within.get(query) : query.get());
  return docs.map((snapshot) => rowOf(schema, snapshot));
}
