import { FirebaseError } from 'firebase/app';
import { AppError, type ErrorCode } from '@/domain/errors';

const CODES: Record<string, ErrorCode> = {
  'permission-denied': 'notAllowed',
  unauthenticated: 'signInRequired',
  'not-found': 'notFound',
  unavailable: 'offline',
  'deadline-exceeded': 'timedOut',
  'resource-exhausted': 'tooManyAttempts',
  // The SDK's word for a request that got no answer. Our functions name their own faults.
  internal: 'offline',
};

export function toAppError(cause: unknown): AppError {
  if (cause instanceof AppError) return cause;
  if (!(cause instanceof FirebaseError)) return new AppError('unknown', {}, { cause });
  const { details } = cause as { details?: Pick<AppError, 'code' | 'values'> };
  const code = details?.code ?? CODES[cause.code.replace('functions/', '')] ?? 'unknown';
  return new AppError(code, details?.values, { cause });
}

export function rethrowAsAppError(cause: unknown): never {
  throw toAppError(cause);
}
