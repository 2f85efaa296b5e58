import { randomUUID } from 'node:crypto';
import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { initializeAuth, signInWithCustomToken, signInWithEmailAndPassword } from 'firebase/auth';
import { createProfile } from '@/domain/accounts/contracts';
import { profilePath, type ChosenRole } from '@/domain/accounts/profile';
import type { Backend } from '@/services/firebase/backend';
import { openFirestore } from '@/services/firebase/firestoreDatabase';
import { createServer, type Server } from '@/services/firebase/server';
import { LOOPBACK } from '../addresses';
import { connectEmulatedAuth, emulatorSettings } from '../emulatedBackend';
import { PASSWORD } from '../seed/logins';
import { adminAuth, adminDb } from './admin';

/** The app's own connection, from Node: rules and callables treat it as they would a device. */
interface Client extends Backend {
  call: Server['call'];
}

interface Person extends Client {
  uid: string;
  email: string;
  password: string;
  name: string;
  /** A teacher's own practice; empty for anyone else. */
  practiceId: string;
}

/** Nobody is signed in to a new client. */
export function createClient(): Client {
  const settings = emulatorSettings(LOOPBACK);
  const app = initializeApp(settings.firebase, randomUUID());
  const auth = initializeAuth(app);
  connectEmulatedAuth(auth, LOOPBACK);
  const server = createServer(app, settings.functionsUrl);
  const database = openFirestore(app, settings.firestoreAddress);
  return { app, auth, settings, server, database, call: server.call };
}

export async function clientWithToken(token: string): Promise<Client & { uid: string }> {
  const client = createClient();
  const { user } = await signInWithCustomToken(client.auth, token);
  return { ...client, uid: user.uid };
}

/** A new account with its profile, signed in. */
export async function createPerson(
  role: ChosenRole,
  {
    name = `Test ${role}`,
    email = `${role}-${randomUUID()}@chalkhour.test`,
    timezone = 'Europe/Madrid',
    emailVerified = true,
  }: { name?: string; email?: string; timezone?: string; emailVerified?: boolean } = {},
): Promise<Person> {
  const { uid } = await adminAuth.createUser({ email, password: PASSWORD, emailVerified });
  const client = createClient();
  await signInWithEmailAndPassword(client.auth, email, PASSWORD);
  await client.call(createProfile, { role, displayName: name, timezone });
  const practiceId = (await adminDb.doc(profilePath(uid)).get()).get('practiceId') ?? '';
  return { ...client, uid, email, password: PASSWORD, name, practiceId };
}

export const closeClients = () => Promise.all(getApps().map(deleteApp));
