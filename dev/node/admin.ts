import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { LOOPBACK, PORTS, PROJECT_ID } from '../addresses';

Object.assign(process.env, {
  METADATA_SERVER_DETECTION: 'none',
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${PORTS.auth}`,
});

const app = initializeApp({ projectId: PROJECT_ID }, 'emulators');

/** The emulators with no rules in the way, for the seed, tests and benchmarks. */
export const adminDb = getFirestore(app);
export const adminAuth = getAuth(app);
