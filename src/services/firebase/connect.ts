import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import type { Settings } from '../settings';
import { authPersistence } from './authPersistence';
import { createBackend, type Backend } from './backend';

export function connectBackend(settings: Settings): Backend {
  const auth = initializeAuth(initializeApp(settings.firebase), { persistence: authPersistence });
  return createBackend(auth, settings);
}
