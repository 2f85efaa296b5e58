import { FirebaseError } from 'firebase/app';
import { AppError, type ErrorCode } from '@/domain/errors';

const CODES: Record<string, ErrorCode> = {
  'auth/invalid-credential': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/wrong-password': 'wrongCredentials',
  'auth/invalid-email': 'invalidEmail',
  'auth/email-already-in-use': 'emailTaken',
  'auth/weak-password': 'shortPassword',
  'auth/user-disabled': 'accountDisabled',
  'auth/requires-recent-login': 'signInAgain',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/network-request-failed': 'offline',
};

export function rethrowAuthError(cause: unknown): never {
  const code = cause instanceof FirebaseError ? CODES[cause.code] : undefined;
  throw new AppError(code ?? 'unknown', {}, { cause });
}
