import { useEffect, useState } from 'react';
import { useServices } from '@/services/context';
import type { BoardPlace, OpenBoard } from '@/services/sync';

/** Holds a board open, with its seat, for as long as the component is mounted. */
export function useOpenBoard({ kind, id }: BoardPlace) {
  const { boards } = useServices();
  const [outcome, setOutcome] = useState<{ board?: OpenBoard; error?: unknown }>({});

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
  }, [boards, kind, id]);

  return outcome;
}
