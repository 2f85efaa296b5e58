import type * as z from 'zod';

export type Unsubscribe = () => void;

type Operator = '==' | '!=' | '<' | '<=' | '>' | '>=' | 'in' | 'array-contains';
export type Filter = readonly [field: string, operator: Operator, value: unknown];

/** A schema is given the document's fields, its `id` and `hasPendingWrites`. */
export interface DocumentSource<Row> {
  document: string;
  schema: z.ZodType<Row>;
}

export interface ListSource<Row> {
  collection: string;
  schema: z.ZodType<Row>;
  where?: readonly Filter[];
  /** `__name__` orders by id. */
  orderBy?: readonly (readonly [field: string, direction: 'asc' | 'desc'])[];
  startAfter?: readonly unknown[];
  limit?: number;
}

export interface Observer<Snapshot> {
  next(snapshot: Snapshot): void;
  /** Ends the watch. */
  error(error: Error): void;
}

export interface DocumentSnapshot<Row> {
  data: Row | null;
  /** Not confirmed by the server. Offline, a missing row may only be one that is not cached. */
  fromCache: boolean;
}

export interface ListSnapshot<Row> {
  data: Row[];
  /** The rows added or modified since the last snapshot. */
  changed: Row[];
  fromCache: boolean;
}

/** As a top-level field's value, becomes the server's time of the write. */
export const SERVER_TIME = Symbol('server time');

export type Fields = Record<string, unknown>;

/**
 * Firestore, with queries as plain data, so that the SDK loads on first use and not with the
 * first screen. Top-level bytes are `Uint8Array`s, and failures are `AppError`s.
 */
export interface Database {
  /** Reads from the server, and fails when offline. */
  get<Row>(source: DocumentSource<Row>): Promise<Row | null>;
  list<Row>(source: ListSource<Row>): Promise<Row[]>;
  watch<Row>(source: DocumentSource<Row>, observer: Observer<DocumentSnapshot<Row>>): Unsubscribe;
  watchList<Row>(source: ListSource<Row>, observer: Observer<ListSnapshot<Row>>): Unsubscribe;
  /** Settles when the server answers, so stays pending while offline. */
  set(document: string, fields: Fields): Promise<void>;
  /** Writes all of the documents or none. */
  setAll(writes: readonly (readonly [document: string, fields: Fields])[]): Promise<void>;
  update(document: string, fields: Fields): Promise<void>;
  remove(document: string): Promise<void>;
  /** Tries a broken connection again now, instead of after the SDK's back-off. */
  reconnect(): Promise<void>;
}
