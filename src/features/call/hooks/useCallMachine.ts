import { useCallback, useEffect, useRef, useState } from 'react';
import { loadOnce } from '@/services/loadOnce';
import type { CallActor, CallEvent, CallInput, CallState } from '@/state/machines/call';
import { showError } from '@/state/toast';

const loadActiveCall = loadOnce(() => import('../activeCall'));

type State = CallState & { views?: Pick<typeof import('../activeCall'), 'Banners' | 'Overlay'> };

const IDLE: State = { value: 'idle', context: { session: null, joinedAt: 0 } };
const DOWNLOADING: State = { ...IDLE, value: { active: 'opening' } };

/** Downloads and starts the machine at the first `open`. Events sent meanwhile keep their order. */
export function useCallMachine(input: CallInput) {
  const [state, setState] = useState(IDLE);
  const firstInput = useRef(input);
  const started = useRef<Promise<CallActor | undefined>>(null);

  const send = useCallback((event: CallEvent) => {
    async function start() {
      setState(DOWNLOADING);
      const { startCall, ...views } = await loadActiveCall();
      return startCall(firstInput.current, ({ value, context }) =>
        setState({ value, context, views }),
      );
    }
    function giveUp(error: unknown): undefined {
      started.current = null;
      setState(IDLE);
      showError(error);
    }
    if (event.type === 'open') started.current ??= start().catch(giveUp);
    const mine = started.current;
    // Someone who left during the download must not be asked for their camera.
    void mine?.then((actor) => started.current === mine && actor?.send(event));
  }, []);

  useEffect(
    () => () => {
      void started.current?.then((actor) => actor?.stop());
      started.current = null;
    },
    [],
  );

  return [state, send] as const;
}
