import { connectAuthEmulator, type Auth } from 'firebase/auth';
import type { Settings } from '@/services/settings';
import { functionsUrlAt, PORTS, PROJECT_ID } from './addresses';

export const emulatorSettings = (host: string): Settings => ({
  firebase: { projectId: PROJECT_ID, apiKey: 'emulator' },
  appUrl: `http://${host}:${PORTS.app}`,
  planCheckoutUrl: '',
  planPortalUrl: '',
  firestoreAddress: { host: `${host}:${PORTS.firestore}`, ssl: false },
  functionsUrl: functionsUrlAt(host),
});

export const connectEmulatedAuth = (auth: Auth, host: string) =>
  connectAuthEmulator(auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
