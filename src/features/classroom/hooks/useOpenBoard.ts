import { useEffect, useState } from 'react';
import { hasCode } from '@/domain/errors';
import { useServices } from '@/services/context';
import type { BoardPlace, OpenBoard } from '@/services/sync';

const RETRY_MS = 2000;

/** Holds a board open, with its seat, for as long as the component is mounted. */
export function useOpenBoard({ kind, id }: BoardPlace) {
  const { boards } = useServices();
  const [outcome, setOutcome] = useState<{ board?: OpenBoard; error?: unknown }>({});
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let isWanted = true;
    const opening = boards.open({ kind, id }).then(
      (board) => ({ board }),
      (error: unknown) => ({ board: undefined, error }),
    );
    void opening.then((opened) => isWanted && setOutcome(opened));
    return () => {
      isWanted = false;
      void opening.then(({ board }) => board?.close());
    };
  }, [boards, kind, id, attempt]);

  // A board that is not on the device opens by itself once there is a connection.
  useEffect(() => {
    if (!hasCode(outcome.error, 'boardNotOnDevice')) return;
    const timer = setTimeout(() => setAttempt((count) => count + 1), RETRY_MS);
    return () => clearTimeout(timer);
  }, [outcome]);

  return outcome;
}
