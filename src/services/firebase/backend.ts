import type { FirebaseApp } from 'firebase/app';
import type { Auth } from 'firebase/auth';
import type { Settings } from '../settings';
import type { Database } from './database';
import { createDatabase } from './lazyDatabase';
import { createServer, type Server } from './server';

/** One Firebase project, as the other services use it. */
export interface Backend {
  app: FirebaseApp;
  auth: Auth;
  database: Database;
  server: Server;
  settings: Settings;
}

export function createBackend(auth: Auth, settings: Settings): Backend {
  const { app } = auth;
  const database = createDatabase(app, settings.firestoreAddress);
  return { app, auth, database, server: createServer(app, settings.functionsUrl), settings };
}
