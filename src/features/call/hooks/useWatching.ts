import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { peersInView } from '@/domain/call/peers';
import type { CallSession } from '@/services/call/transport';

/** Who has a tile. Their video is asked for while this is mounted and the app is in front. */
export function useWatching(session: CallSession): string[] {
  const uids = useStore(
    session.company,
    useShallow(({ peers }) => peersInView(peers).map(({ uid }) => uid)),
  );

  useEffect(() => {
    const ask = () => session.watch(AppState.currentState === 'background' ? [] : uids);
    ask();
    const changes = AppState.addEventListener('change', ask);
    return () => changes.remove();
  }, [session, uids]);
  useEffect(() => () => session.watch([]), [session]);

  return uids;
}
