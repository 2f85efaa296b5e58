import type { AccountErrorCode } from './accounts';
import type { BillingErrorCode } from './billing';
import type { CallErrorCode } from './call';
import type { DocumentErrorCode } from './documents';
import type { LessonErrorCode } from './lessons';
import type { LibraryErrorCode } from './library';
import type { OrganisationErrorCode } from './organisation';
import type { SharingErrorCode } from './sharing';

export type CommonErrorCode =
  | 'unknown'
  | 'offline'
  | 'timedOut'
  | 'signInRequired'
  | 'notAllowed'
  | 'notFound'
  | 'tooManyAttempts'
  | 'invalidInput'
  | 'required'
  | 'tooLong'
  | 'invalidEmail'
  | 'invalidDate'
  | 'invalidTime'
  | 'invalidTimeZone';

export type ErrorCode =
  | CommonErrorCode
  | AccountErrorCode
  | BillingErrorCode
  | CallErrorCode
  | DocumentErrorCode
  | LessonErrorCode
  | LibraryErrorCode
  | OrganisationErrorCode
  | SharingErrorCode;

type ErrorValues = Record<string, string | number>;

/** A failure that we have words for. It crosses from the server to the app unchanged. */
export class AppError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly values: ErrorValues = {},
    options?: ErrorOptions,
  ) {
    super(code, options);
  }
}

export const hasCode = (error: unknown, ...codes: ErrorCode[]): error is AppError =>
  error instanceof AppError && codes.includes(error.code);
