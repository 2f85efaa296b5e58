import type { StoreApi } from 'zustand/vanilla';
import { AppError, type ErrorCode } from '@/domain/errors';

/** Waits until `verdict` says true, or names an error. */
export function until<State>(
  store: Pick<StoreApi<State>, 'getState' | 'subscribe'>,
  verdict: (state: State) => boolean | ErrorCode | null,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const judge = () => {
      const outcome = verdict(store.getState());
      if (!outcome) return;
      stop();
      if (outcome === true) resolve();
      else reject(new AppError(outcome));
    };
    const stop = store.subscribe(judge);
    judge();
  });
}
