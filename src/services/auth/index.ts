import {
  createUserWithEmailAndPassword,
  onIdTokenChanged,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
  type User,
} from 'firebase/auth';
import type { Credentials } from '@/domain/accounts/credentials';
import { AppError } from '@/domain/errors';
import type { Backend } from '../firebase/backend';
import type { Unsubscribe } from '../firebase/database';
import { withTimeout } from '../withTimeout';
import { rethrowAuthError } from './errors';

export interface Identity {
  uid: string;
  /** Only guests have none. */
  email: string | null;
  emailVerified: boolean;
}

export interface AuthService {
  watch(listener: (identity: Identity | null) => void): Unsubscribe;
  /** The one board that a guest's token opens. */
  guestBoardId(): Promise<string | null>;
  signIn(credentials: Credentials): Promise<void>;
  signUp(credentials: Credentials): Promise<void>;
  signInWithToken(token: string): Promise<void>;
  setPassword(password: string): Promise<void>;
  /** Catches up with another device. A login that was deleted or reclaimed there is signed out. */
  refresh(): Promise<void>;
  signOut(): Promise<void>;
}

/** On a poor connection the app starts after this long, with the token that it has. */
const TOKEN_PATIENCE_MS = 2000;

/** Rules read the token, which can predate a confirmation made on another device. */
async function renewOutdatedToken(user: User) {
  const { claims } = await user.getIdTokenResult();
  if (!claims.email_verified) await user.getIdToken(true);
}

export function createAuthService({ auth }: Backend): AuthService {
  return {
    watch: (listener) =>
      onIdTokenChanged(auth, async (user) => {
        if (user?.emailVerified) {
          await withTimeout(renewOutdatedToken(user), TOKEN_PATIENCE_MS).catch(() => undefined);
        }
        if (user?.uid !== auth.currentUser?.uid) return;
        listener(user && { uid: user.uid, email: user.email, emailVerified: user.emailVerified });
      }),
    async guestBoardId() {
      const boardId = (await auth.currentUser?.getIdTokenResult())?.claims.boardId;
      return typeof boardId === 'string' ? boardId : null;
    },
    async signIn({ email, password }) {
      await signInWithEmailAndPassword(auth, email, password).catch(rethrowAuthError);
    },
    async signUp({ email, password }) {
      await createUserWithEmailAndPassword(auth, email, password).catch(rethrowAuthError);
    },
    async signInWithToken(token) {
      await signInWithCustomToken(auth, token).catch(rethrowAuthError);
    },
    async setPassword(password) {
      if (!auth.currentUser) throw new AppError('signInRequired');
      await updatePassword(auth.currentUser, password).catch(rethrowAuthError);
    },
    async refresh() {
      await auth.currentUser?.reload().catch(rethrowAuthError);
    },
    signOut: () => signOut(auth),
  };
}
