import { AppError } from '@/domain/errors';

/** Remembers lazily loaded code. A download that fails is tried again on the next use. */
export function loadOnce<Loaded>(load: () => Promise<Loaded>): () => Promise<Loaded> {
  let loading: Promise<Loaded> | null = null;
  return () =>
    (loading ??= load().catch((cause: unknown) => {
      loading = null;
      throw new AppError('offline', {}, { cause });
    }));
}
