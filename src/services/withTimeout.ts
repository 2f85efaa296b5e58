import { AppError } from '@/domain/errors';

/** Stops waiting after `ms`. The work itself goes on, and may yet succeed. */
export function withTimeout<Result>(work: Promise<Result>, ms: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new AppError('timedOut')), ms);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
