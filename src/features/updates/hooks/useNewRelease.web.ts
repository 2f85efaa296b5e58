import { useEffect, useState } from 'react';
import { Workbox } from 'workbox-window';
import { HOUR_MS } from '@/domain/time';

const CHECK_EVERY_MS = HOUR_MS;

interface NewRelease {
  install: () => void;
  postpone: () => void;
}

/**
 * Registers the exported app's service worker, and reports a release that it has downloaded.
 * Nothing reloads unasked, since the page may be in the middle of a lesson.
 */
export function useNewRelease(): NewRelease | null {
  const [release, setRelease] = useState<NewRelease | null>(null);

  useEffect(() => {
    if (__DEV__ || !('serviceWorker' in navigator)) return;
    const worker = new Workbox('/sw.js');
    // Private windows may refuse a worker. The app then needs the network to start.
    const registering = worker.register().catch(() => undefined);

    async function install() {
      // Another tab may have switched to the new release already.
      if (!(await registering)?.waiting) return location.reload();
      worker.addEventListener('controlling', () => location.reload());
      worker.messageSkipWaiting();
    }
    const offer = () => setRelease({ install, postpone: () => setRelease(null) });
    const check = async () => {
      if (!document.hidden) await (await registering)?.update().catch(() => undefined);
    };

    worker.addEventListener('waiting', offer);
    document.addEventListener('visibilitychange', check);
    const timer = setInterval(check, CHECK_EVERY_MS);
    return () => {
      worker.removeEventListener('waiting', offer);
      document.removeEventListener('visibilitychange', check);
      clearInterval(timer);
    };
  }, []);

  return release;
}
