import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand/vanilla';
import { callersPath, type Caller } from '@/domain/call/signalling';
import { callersOf } from '../../api/call.api';
import { SERVER_TIME, type Database } from '../../firebase/database';
import type { CallNotice, CallPlace } from '../transport';

export type Roster = ReturnType<typeof openRoster>;

interface RosterState {
  online: boolean;
  /** Ours, while we are in the call. */
  session: string | null;
  others: Caller[];
}

/** Who is in a board's call, and our own entry in that list. */
export function openRoster(
  database: Database,
  { boardId, uid }: CallPlace,
  notify: (notice: CallNotice) => void,
) {
  const store = createStore<RosterState>(() => ({ online: true, session: null, others: [] }));
  const path = `${callersPath(boardId)}/${uid}`;
  const mutesHeard = new Set<string>();
  let listed: Caller | null = null;

  const fail = (error: unknown) => notify({ type: 'failed', error });

  function enter() {
    const session = randomUUID();
    listed = null;
    const written = database.set(path, { session, joinedAt: SERVER_TIME, mutes: {} });
    store.setState({ session });
    return written;
  }

  function checkOwnEntry(entry: Caller | undefined, session: string) {
    if (entry?.session === session) {
      listed = entry;
    } else if (listed && entry) {
      store.setState({ session: null });
      notify({ type: 'displaced' });
    } else if (listed) {
      // The sweep struck us off while we were out of reach.
      enter().catch(fail);
    }
  }

  function hearMutes(others: Caller[], session: string) {
    for (const teacher of others.filter(({ mutes }) => mutes[session])) {
      const request = `${teacher.session} ${session} ${teacher.mutes[session]}`;
      if (!mutesHeard.has(request)) notify({ type: 'mutedByTeacher' });
      mutesHeard.add(request);
    }
  }

  const stopWatching = database.watchList(callersOf(boardId), {
    next({ data, fromCache }) {
      const others = data.filter(({ id }) => id !== uid);
      const own = data.find(({ id }) => id === uid);
      store.setState({ online: !fromCache, others });
      const { session } = store.getState();
      if (!session || fromCache) return;
      hearMutes(others, session);
      checkOwnEntry(own, session);
    },
    error: fail,
  });

  return {
    store,
    enter,
    mute(mutedUid: string) {
      const counts = store.getState().others.map(({ id, session }) => {
        const before = listed?.mutes[session] ?? 0;
        return [session, id === mutedUid ? before + 1 : before] as const;
      });
      const mutes = Object.fromEntries(counts.filter(([, count]) => count > 0));
      return database.update(path, { mutes });
    },
    close() {
      stopWatching();
      // If this cannot get through, the sweep strikes us off.
      if (store.getState().session) database.remove(path).catch(() => undefined);
    },
  };
}
