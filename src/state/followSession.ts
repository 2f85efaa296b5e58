import type { Identity } from '@/services/auth';
import type { Services } from '@/services/createServices';
import type { Unsubscribe } from '@/services/firebase/database';
import { useSessionStore, VISITOR, type Session } from './session';
import { recallSession, rememberSession } from './sessionCache';
import { watchAccount, type AccountDocuments } from './watchAccount';

/** Keeps the session store equal to whoever is signed in. */
export function followSession({ auth, database }: Services): Unsubscribe {
  let identity: Identity | null = null;
  let documents: AccountDocuments | undefined;
  let stopAccount: Unsubscribe | undefined;

  function publish(session: Session) {
    if (session.uid !== (identity?.uid ?? null)) return;
    useSessionStore.setState({ session });
    rememberSession(session);
  }

  function publishAccount() {
    if (!identity?.email || documents === undefined) return;
    const login = { ...identity, email: identity.email };
    publish(
      documents ? { status: 'account', ...login, ...documents } : { status: 'newcomer', ...login },
    );
  }

  function refreshLogin() {
    auth.refresh().catch(() => undefined);
  }

  function learnDocuments(latest: AccountDocuments) {
    const deleted = documents && !latest;
    const confirmedElsewhere = latest?.profile.emailConfirmed && !identity?.emailVerified;
    if (deleted || confirmedElsewhere) refreshLogin();
    if (deleted) return;
    documents = latest;
    publishAccount();
  }

  async function enter({ uid, email }: Identity) {
    if (email) {
      stopAccount = watchAccount(database, uid, { next: learnDocuments, error: refreshLogin });
    }
    const remembered = await recallSession(uid);
    if (remembered && useSessionStore.getState().session?.uid !== uid) publish(remembered);
  }

  async function publishGuest(uid: string) {
    // Offline with an expired token there are no claims, and the remembered session stands.
    const boardId = await auth.guestBoardId().catch(() => null);
    if (boardId) publish({ status: 'guest', uid, boardId });
  }

  const stopAuth = auth.watch((latest) => {
    const samePerson = latest?.uid === identity?.uid;
    identity = latest;
    if (!samePerson) {
      stopAccount?.();
      stopAccount = documents = undefined;
      if (latest) void enter(latest);
    }
    if (!latest) publish(VISITOR);
    else if (latest.email) publishAccount();
    else void publishGuest(latest.uid);
  });

  return () => {
    stopAuth();
    stopAccount?.();
  };
}
