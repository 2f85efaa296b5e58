import { createHash, randomBytes } from 'node:crypto';
import { assembleStore } from '@/services/media/assembleStore';
import { createFirestoreCloud } from '@/services/media/firestoreCloud';
import { createMemoryDevice } from '../../dev/standIns/mediaStore';

export const hashOf = (bytes) => createHash('sha256').update(bytes).digest('hex');
export const assetIdOf = async (bytes) => hashOf(bytes);
export const onBoard = (id) => ({ kind: 'board', id });

export const someImage = (size = 2000) => ({
  bytes: new Uint8Array(randomBytes(size)),
  mimeType: 'image/png',
  pageCount: null,
});
export const somePdf = (size = 2000) => ({
  ...someImage(size),
  mimeType: 'application/pdf',
  pageCount: 3,
});

/** An app may open its lite Firestore client only once. */
const clouds = new Map();

/** The real store, as this person would have it on a new device. */
export function mediaStoreOf(person) {
  if (!clouds.has(person.app)) clouds.set(person.app, createFirestoreCloud(person));
  return assembleStore({
    cloud: clouds.get(person.app),
    device: createMemoryDevice(),
    assetIdOf,
    watchAccount: (listener) => listener(person.uid),
  });
}
