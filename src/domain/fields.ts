import * as z from 'zod';
import type { ErrorCode } from './errors';

/** A schema's messages are error codes, so a form and the server word a fault the same way. */
export const failsWith = (code: ErrorCode) => ({ error: code });

const isTimestamp = (value: unknown): value is { toMillis(): number } =>
  typeof value === 'object' && value !== null && 'toMillis' in value;

/** A moment: a Timestamp in Firestore, ISO text in JSON, a Date in code. */
export const instant = z.preprocess(
  (value: Date): unknown => {
    if (isTimestamp(value)) return new Date(Math.floor(value.toMillis()));
    return typeof value === 'string' ? new Date(value) : value;
  },
  z.date(failsWith('invalidDate')),
);

/** Safe as one segment of a Firestore path. */
export const documentId = z.string().regex(/^[A-Za-z0-9][\w:-]{0,199}$/, failsWith('required'));

export const optionalText = (max: number) => z.string().trim().max(max, failsWith('tooLong'));
export const requiredText = (max: number) => optionalText(max).min(1, failsWith('required'));

export const personName = requiredText(80);
export const title = requiredText(120);

export const emailAddress = requiredText(254)
  .toLowerCase()
  .pipe(z.email(failsWith('invalidEmail')));

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const timeZoneName = requiredText(64).refine(isTimeZone, failsWith('invalidTimeZone'));
export const localDate = z.iso.date(failsWith('invalidDate'));
export const localTime = z.iso.time({ precision: -1, ...failsWith('invalidTime') });
