import { useEffect, useReducer } from 'react';
import { useLatestResult } from '@/components/useLatestResult';
import { hasCode } from '@/domain/errors';
import { useServices } from '@/services/context';
import type { MediaPlace } from '@/services/media';

const RETRY_MS = 5000;
/** The system may kill the engine, or a listener miss a file's arrival, but not time after time. */
const FURTHER_TRIES = 2;

/** Loads a picture of a stored file, and again when that arrives or the network may be back. */
export function useStoredPicture<Picture>(
  { assetId, place }: { assetId: string; place: MediaPlace },
  key: string | null,
  load: (isWanted: () => boolean) => Promise<Picture | null>,
) {
  const { media } = useServices();
  const [attempt, retry] = useReducer((count: number) => count + 1, 0);
  const latest = useLatestResult(key && `${key}/${attempt}`, load);
  const { error } = latest;
  const boardId = place.kind === 'board' ? place.id : null;

  useEffect(() => {
    if (boardId && hasCode(error, 'mediaMissing')) return media.onArrival(assetId, boardId, retry);
  }, [error, media, assetId, boardId]);

  useEffect(() => {
    const mayPass = hasCode(error, 'engineStopped', 'mediaMissing') && attempt < FURTHER_TRIES;
    if (!mayPass && !hasCode(error, 'offline', 'timedOut')) return;
    const timer = setTimeout(retry, RETRY_MS);
    return () => clearTimeout(timer);
  }, [error, attempt]);

  return latest;
}
