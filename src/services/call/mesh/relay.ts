import { getRelay, RELAY_CREDENTIALS_LAST_MS } from '@/domain/call/contracts';
import type { Server } from '../../firebase/server';
import { wait } from '../../wait';

const RETRY_MS = 15_000;
/** Joining waits no longer than this for credentials; an ICE restart picks up late ones. */
const PATIENCE_MS = 3000;

/** Keeps fresh credentials for the operator's relay. Without them, direct routes still work. */
export function openRelay(server: Server, boardId: string) {
  let iceServers: RTCIceServer[] = [];
  let renewal: ReturnType<typeof setTimeout> | undefined;
  let closed = false;

  async function renew() {
    const fresh = await server.call(getRelay, { boardId }).catch(() => null);
    iceServers = fresh ?? iceServers;
    if (!closed) renewal = setTimeout(renew, fresh ? RELAY_CREDENTIALS_LAST_MS / 2 : RETRY_MS);
  }

  return {
    ready: Promise.race([renew(), wait(PATIENCE_MS)]),
    configuration: (): RTCConfiguration => ({ iceServers, bundlePolicy: 'max-bundle' }),
    close() {
      closed = true;
      clearTimeout(renewal);
    },
  };
}
