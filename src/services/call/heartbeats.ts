import { randomUUID } from 'expo-crypto';
import { HEARTBEAT_MS, heartbeatsPath } from '@/domain/call/attendance';
import { SERVER_TIME, type Database, type Unsubscribe } from '../firebase/database';
import type { CallPlace, CallSession } from './transport';

const succeeds = (write: Promise<void>) =>
  write.then(
    () => true,
    () => false,
  );

/** Tells the server that we are in the call, and who with, until stopped. */
export function sendHeartbeats(
  database: Database,
  { boardId, uid }: CallPlace,
  company: CallSession['company'],
): Unsubscribe {
  let run: { path: string; peerIds: string[] } | null = null;
  let beating = false;
  let stopped = false;

  const connectedPeers = () =>
    company
      .getState()
      .peers.filter(({ link }) => link === 'connected')
      .map((peer) => peer.uid);

  const extendRun = async (left: boolean) =>
    run !== null && succeeds(database.update(run.path, { to: SERVER_TIME, left }));

  function beginRun(peerIds: string[]) {
    run = { path: `${heartbeatsPath(boardId)}/${randomUUID()}`, peerIds };
    const fields = { uid, peerIds, from: SERVER_TIME, to: SERVER_TIME, left: false };
    return succeeds(database.set(run.path, fields));
  }

  // A write queued offline is stamped when it arrives. The rules refuse to stretch a run over such
  // a gap, and a new run begins only once the server has answered, so time away is never counted.
  async function beat() {
    if (beating) return;
    beating = true;
    const extended = await extendRun(false);
    const peerIds = connectedPeers();
    const unchanged = extended && peerIds.join() === run?.peerIds.join();
    if (!stopped && !unchanged) await beginRun(peerIds);
    beating = false;
  }

  void beat();
  const timer = setInterval(beat, HEARTBEAT_MS);
  const stopWatching = company.subscribe(() => {
    const peerIds = connectedPeers();
    if (run?.peerIds.some((peerId) => !peerIds.includes(peerId))) void beat();
  });

  return () => {
    stopped = true;
    clearInterval(timer);
    stopWatching();
    void extendRun(true);
  };
}
