import { onIdTokenChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import type { Backend } from '../firebase/backend';
import type { Unsubscribe } from '../firebase/database';
import { rethrowAsAppError } from '../firebase/errors';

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
  signInWithToken(token: string): Promise<void>;
  signOut(): Promise<void>;
}

export function createAuthService({ auth }: Backend): AuthService {
  return {
    watch: (listener) =>
      onIdTokenChanged(auth, (user) =>
        listener(user && { uid: user.uid, email: user.email, emailVerified: user.emailVerified }),
      ),
    async guestBoardId() {
      const boardId = (await auth.currentUser?.getIdTokenResult())?.claims.boardId;
      return typeof boardId === 'string' ? boardId : null;
    },
    async signInWithToken(token) {
      await signInWithCustomToken(auth, token).catch(rethrowAsAppError);
    },
    signOut: () => signOut(auth),
  };
}
