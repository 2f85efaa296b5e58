import { randomBytes } from 'node:crypto';
import type { Profile } from '@/domain/accounts/profile';
import { auth, db } from '../lib/admin';
import { findProfile } from '../lib/rows';

export interface Login {
  uid: string;
  confirmed: boolean;
  /** Null when sign-up stopped halfway. */
  profile: Profile | null;
}

export async function findLogin(email: string): Promise<Login | null> {
  const [user] = (await auth.getUsers([{ email }])).users;
  if (!user) return null;
  return { uid: user.uid, confirmed: user.emailVerified, profile: await findProfile(user.uid) };
}

/** Shuts out whoever registered an address that has turned out to be someone else's. */
export async function reclaimLogin(uid: string): Promise<void> {
  // Unlinking the password would free the address too, so it becomes one that nobody knows.
  await auth.updateUser(uid, { password: randomBytes(32).toString('base64') });
  await auth.revokeRefreshTokens(uid);
  // A revoked token lasts up to an hour. Rules and callables refuse it on finding this.
  await db.doc(`reclaimedLogins/${uid}`).set({ reclaimedAt: new Date() });
}
