import { hashKey, type QueryFunctionContext } from '@tanstack/react-query';
import { AppError } from '@/domain/errors';
import type { Observer, Unsubscribe } from '../firebase/database';

export type Watch<Data> = (observer: Observer<{ data: Data; fromCache: boolean }>) => Unsubscribe;

const isEmpty = (data: unknown) => (Array.isArray(data) ? data.length === 0 : data === null);

/**
 * A query function that resolves with a watch's first snapshot, and writes later ones into the
 * cache until the query is fetched again or dropped.
 */
export function liveQuery<Data>(watch: Watch<Data>) {
  return ({ client, queryKey }: QueryFunctionContext) =>
    new Promise<Data>((resolve, reject) => {
      const hash = hashKey(queryKey);
      let delivered = false;

      const stopWatching = watch({
        next({ data, fromCache }) {
          // Offline, Firestore answers from an empty cache, which must not read as "nothing here".
          if (fromCache && isEmpty(data)) return reject(new AppError('offline'));
          delivered = true;
          resolve(data);
          client.setQueryData(queryKey, data);
        },
        error(error) {
          // Fetching again puts the query in its error state, or mends a passing fault.
          if (delivered) void client.resetQueries({ queryKey, exact: true });
          else reject(error);
        },
      });

      const stopListening = client.getQueryCache().subscribe((event) => {
        if (event.query.queryHash !== hash) return;
        const refetched = event.type === 'updated' && event.action.type === 'fetch';
        if (event.type !== 'removed' && !refetched) return;
        stopWatching();
        stopListening();
      });
    });
}
