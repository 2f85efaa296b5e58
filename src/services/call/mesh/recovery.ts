import type { LinkState } from '@/domain/call/peers';
import { clamp } from '@/domain/numbers';

const NO_ROUTE_AFTER_MS = 12_000;
/** A link that drops often comes back by itself within this. */
const GRACE_MS = 2000;
const FIRST_RETRY_MS = 8000;
const LONGEST_RETRY_MS = 30_000;

type Timer = ReturnType<typeof setTimeout>;

/** Names a link's state, and keeps asking for an ICE restart for as long as it is down. */
export function watchRecovery(restart: () => void, report: (state: LinkState) => void) {
  let state: LinkState | null = null;
  let retry: Timer | undefined;
  let verdict: Timer | undefined;

  function become(next: LinkState) {
    state = next;
    report(next);
  }

  function retryIn(wait: number) {
    clearTimeout(retry);
    retry = setTimeout(() => {
      restart();
      retryIn(clamp(2 * wait, FIRST_RETRY_MS, LONGEST_RETRY_MS));
    }, wait);
  }

  function stop() {
    clearTimeout(retry);
    clearTimeout(verdict);
    verdict = undefined;
  }

  return {
    /** The two ends can signal, so if media still does not flow there is no route for it. */
    agreed() {
      if (state === 'connected') return;
      verdict ??= setTimeout(() => become('noRoute'), NO_ROUTE_AFTER_MS);
      if (state !== null) return;
      retryIn(FIRST_RETRY_MS);
      become('connecting');
    },
    connectionChanged(connected: boolean) {
      if (connected) {
        stop();
        become('connected');
      } else if (state === 'connected') {
        retryIn(GRACE_MS);
        become('reconnecting');
      }
    },
    retryNow() {
      if (state !== 'connected') retryIn(0);
    },
    stop,
  };
}
