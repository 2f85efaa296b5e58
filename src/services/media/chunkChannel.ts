import { FirebaseError, type FirebaseApp } from 'firebase/app';
import { Bytes, doc, getDoc, initializeFirestore, setDoc } from 'firebase/firestore/lite';
import { AppError } from '@/domain/errors';
import { convertEach, joinBytes, storedBytes } from '@/domain/storedBytes';
import type { Fields } from '../firebase/database';
import { toAppError } from '../firebase/errors';
import type { FirestoreAddress } from '../settings';

/** The codes for a request, or the refresh of its token, that got no answer. */
const UNANSWERED = ['unknown', 'auth/network-request-failed'];

function explain(cause: unknown): never {
  const unanswered = cause instanceof FirebaseError && UNANSWERED.includes(cause.code);
  throw unanswered ? new AppError('offline', {}, { cause }) : toAppError(cause);
}

/** Well within the number of arguments that any engine lets a call have. */
const RUN_BYTES = 20_000;

/** `Bytes.fromUint8Array` builds its string a letter at a time, and leaves far more garbage. */
function toBytes(piece: Uint8Array): Bytes {
  let letters = '';
  for (let start = 0; start < piece.length; start += RUN_BYTES) {
    letters += Reflect.apply(String.fromCharCode, null, piece.subarray(start, start + RUN_BYTES));
  }
  return Bytes.fromBase64String(btoa(letters));
}

/**
 * Firestore by plain requests. On the live channel a file would queue ahead of every stroke, and
 * a write would wait for ever when offline.
 */
export function openChunkChannel(app: FirebaseApp, address?: FirestoreAddress) {
  const db = initializeFirestore(app, { ...address });
  const read = async (path: string) => (await getDoc(doc(db, path)).catch(explain)).data();
  const write = (path: string, fields: Fields) => setDoc(doc(db, path), fields).catch(explain);
  return {
    read,
    write,
    writeChunk: (path: string, data: Uint8Array) =>
      write(path, { data: convertEach(storedBytes(data), toBytes) }),
    async readChunk(path: string): Promise<Uint8Array> {
      const data: Bytes | Bytes[] | undefined = (await read(path))?.data;
      if (!data) throw new AppError('mediaMissing');
      return joinBytes([data].flat().map((piece) => piece.toUint8Array()));
    },
  };
}
