import type { FirebaseApp } from 'firebase/app';
import {
  Bytes,
  collection,
  deleteDoc,
  disableNetwork,
  doc,
  enableNetwork,
  getDocFromServer,
  getDocsFromServer,
  initializeFirestore,
  limit,
  memoryEagerGarbageCollector,
  memoryLocalCache,
  onSnapshot,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  startAfter,
  updateDoc,
  where,
  writeBatch,
  type DocumentSnapshot,
  type QuerySnapshot,
} from 'firebase/firestore';
import type * as z from 'zod';
import { convertEach, storedBytes } from '@/domain/storedBytes';
import type { FirestoreAddress } from '../settings';
import {
  SERVER_TIME,
  type Database,
  type Fields,
  type ListSource,
  type Observer,
} from './database';
import { rethrowAsAppError, toAppError } from './errors';

const WITH_METADATA = { includeMetadataChanges: true };

const plainValue = (value: unknown) => (value instanceof Bytes ? value.toUint8Array() : value);

function parseRow<Row>(snapshot: DocumentSnapshot, schema: z.ZodType<Row>): Row {
  const fields: Fields = { ...snapshot.data({ serverTimestamps: 'estimate' }) };
  for (const [name, value] of Object.entries(fields)) fields[name] = convertEach(value, plainValue);
  const { hasPendingWrites } = snapshot.metadata;
  return schema.parse({ ...fields, id: snapshot.id, hasPendingWrites });
}

const parseIfPresent = <Row>(snapshot: DocumentSnapshot, schema: z.ZodType<Row>) =>
  snapshot.exists() ? parseRow(snapshot, schema) : null;

function storedValue(value: unknown) {
  if (value === SERVER_TIME) return serverTimestamp();
  if (!(value instanceof Uint8Array)) return value;
  return convertEach(storedBytes(value), (piece) => Bytes.fromUint8Array(piece));
}

const stored = (fields: Fields) =>
  Object.fromEntries(Object.entries(fields).map(([name, value]) => [name, storedValue(value)]));

/** Hands on converted snapshots; a row that fails its schema reaches the observer as an error. */
function converting<Raw, Snapshot>(observer: Observer<Snapshot>, convert: (raw: Raw) => Snapshot) {
  let failed = false;
  const error = (cause: unknown) => {
    failed = true;
    observer.error(toAppError(cause));
  };
  const next = (raw: Raw) => {
    if (failed) return;
    let snapshot: Snapshot;
    try {
      snapshot = convert(raw);
    } catch (cause) {
      return error(cause);
    }
    observer.next(snapshot);
  };
  return { next, error };
}

export function openFirestore(app: FirebaseApp, address?: FirestoreAddress): Database {
  // React-query is the cache. The SDK forgets what nobody watches, so listening again starts afresh.
  const localCache = memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() });
  const db = initializeFirestore(app, { ...address, localCache, ignoreUndefinedProperties: true });

  const queryOf = (source: ListSource<unknown>) =>
    query(
      collection(db, source.collection),
      ...(source.where ?? []).map((filter) => where(...filter)),
      ...(source.orderBy ?? []).map((order) => orderBy(...order)),
      ...(source.startAfter ? [startAfter(...source.startAfter)] : []),
      ...(source.limit ? [limit(source.limit)] : []),
    );

  return {
    get: ({ document, schema }) =>
      getDocFromServer(doc(db, document))
        .then((snapshot) => parseIfPresent(snapshot, schema))
        .catch(rethrowAsAppError),

    list: (source) =>
      getDocsFromServer(queryOf(source))
        .then(({ docs }) => docs.map((snapshot) => parseRow(snapshot, source.schema)))
        .catch(rethrowAsAppError),

    watch: ({ document, schema }, observer) =>
      onSnapshot(
        doc(db, document),
        WITH_METADATA,
        converting(observer, (snapshot: DocumentSnapshot) => ({
          data: parseIfPresent(snapshot, schema),
          fromCache: snapshot.metadata.fromCache,
        })),
      ),

    watchList(source, observer) {
      // Only changed rows are parsed again, and the others keep their identity for React.
      const rows: z.output<typeof source.schema>[] = [];
      return onSnapshot(
        queryOf(source),
        WITH_METADATA,
        converting(observer, (snapshot: QuerySnapshot) => {
          const changed: typeof rows = [];
          for (const change of snapshot.docChanges(WITH_METADATA)) {
            if (change.type !== 'added') rows.splice(change.oldIndex, 1);
            if (change.type === 'removed') continue;
            const row = parseRow(change.doc, source.schema);
            rows.splice(change.newIndex, 0, row);
            changed.push(row);
          }
          return { data: [...rows], changed, fromCache: snapshot.metadata.fromCache };
        }),
      );
    },

    set: (path, fields) => setDoc(doc(db, path), stored(fields)).catch(rethrowAsAppError),
    setAll(writes) {
      const batch = writeBatch(db);
      for (const [path, fields] of writes) batch.set(doc(db, path), stored(fields));
      return batch.commit().catch(rethrowAsAppError);
    },
    update: (path, fields) => updateDoc(doc(db, path), stored(fields)).catch(rethrowAsAppError),
    remove: (path) => deleteDoc(doc(db, path)).catch(rethrowAsAppError),
    reconnect: () => disableNetwork(db).then(() => enableNetwork(db)),
  };
}
