import { AppError } from '@/domain/errors';

/** React Native's signals have no `throwIfAborted`. */
export function stopIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new AppError('transferCancelled');
}
