import { createStore } from 'zustand/vanilla';
import { signalsPath, type Signal } from '@/domain/call/signalling';
import { signalsTo } from '../../api/call.api';
import { SERVER_TIME, type Database } from '../../firebase/database';
import type { CallPlace } from '../transport';

export type Signals = ReturnType<typeof openSignals>;

/** The latest signal from each other person, and a way to send ours. */
export function openSignals(
  database: Database,
  { boardId, uid }: CallPlace,
  onError: (error: unknown) => void,
) {
  const collection = signalsPath(boardId);
  const store = createStore(() => ({ from: new Map<string, Signal | null>() }));
  const waiting = new Map<string, Signal>();
  const inFlight = new Set<string>();

  const close = database.watchList(signalsTo(boardId, uid), {
    next: ({ data }) => store.setState({ from: new Map(data.map((row) => [row.from, row.body])) }),
    error: onError,
  });

  /** Candidates found while a write is in flight go together in the next. */
  async function send(to: string, signal: Signal) {
    waiting.set(to, signal);
    if (inFlight.has(to)) return;
    inFlight.add(to);
    while (waiting.has(to)) {
      const fields = { from: uid, to, body: JSON.stringify(waiting.get(to)), sentAt: SERVER_TIME };
      waiting.delete(to);
      // It is refused only when one of us has just been removed, which ends the link anyway.
      await database.set(`${collection}/${uid}~${to}`, fields).catch(() => undefined);
    }
    inFlight.delete(to);
  }

  return { store, send, close };
}
