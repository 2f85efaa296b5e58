import { onAuthStateChanged } from 'firebase/auth';
import type { Backend } from '../firebase/backend';
import { deviceStore } from '../storage';
import { assembleStore } from './assembleStore';
import { assetIdOf } from './assetIdOf';
import { createFirestoreCloud } from './firestoreCloud';
import type { MediaStore } from './mediaStore';

export type { MediaFile, MediaPlace, MediaStore, Transfer, Upload } from './mediaStore';

export const createMediaStore = (backend: Backend): MediaStore =>
  assembleStore({
    cloud: createFirestoreCloud(backend),
    device: deviceStore,
    assetIdOf,
    watchAccount: (listener) =>
      onAuthStateChanged(backend.auth, (user) => listener(user?.uid ?? null)),
  });
