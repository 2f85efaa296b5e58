import { useEffect, useEffectEvent, useState } from 'react';

interface Latest<Result> {
  /** Stays until the next one is ready, so that a picture never blinks. */
  result: Result | null;
  error: unknown;
}

/**
 * Runs `load` whenever `key` changes, unless that is null. Pictures are too large for the query
 * cache, and one that is no longer wanted should never be drawn.
 */
export function useLatestResult<Result>(
  key: string | null,
  load: (isWanted: () => boolean) => Promise<Result | null>,
): Latest<Result> {
  const [latest, setLatest] = useState<Latest<Result>>({ result: null, error: null });
  const start = useEffectEvent(load);
  useEffect(() => {
    if (key === null) return;
    let wanted = true;
    setLatest((before) => (before.error ? { ...before, error: null } : before));
    start(() => wanted).then(
      (result) => wanted && setLatest({ result, error: null }),
      (error: unknown) => wanted && setLatest(({ result }) => ({ result, error })),
    );
    return () => void (wanted = false);
  }, [key]);
  return latest;
}
