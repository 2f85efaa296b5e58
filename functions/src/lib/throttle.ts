import type { CallableRequest } from 'firebase-functions/https';
import * as z from 'zod';
import { AppError } from '@/domain/errors';
import { instant } from '@/domain/fields';
import { MINUTE_MS } from '@/domain/time';
import { db } from './admin';
import { findRow } from './documents';
import { sha256 } from './sha256';

interface Allowance {
  action: string;
  most: number;
  minutes: number;
}

/** `throttles/{id}`. A TTL policy on `expiresAt` clears old ones. */
const tallySchema = z.object({ count: z.int(), expiresAt: instant });

const WHOLE_CLASS_AT_ONCE = { maxAttempts: 15 };

/** Google's front end appends the address that it saw; anything before it is the client's claim. */
export function addressOf({ rawRequest }: CallableRequest): string {
  const forwarded = rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim();
  return forwarded ?? rawRequest.ip ?? 'unknown';
}

/**
 * Counts one try by `subject`, and refuses when the allowance is used up. Returns a way to give
 * the try back, for allowances that count only failures.
 */
export async function spend({ action, most, minutes }: Allowance, subject: string) {
  const path = `throttles/${action}-${sha256(subject)}`;
  const add = (change: number) =>
    db.runTransaction(async (transaction) => {
      const stored = await findRow(tallySchema, path, transaction);
      const fresh = { count: 0, expiresAt: new Date(Date.now() + minutes * MINUTE_MS) };
      const tally = stored && stored.expiresAt > new Date() ? stored : fresh;
      if (tally.count + change > most) throw new AppError('tooManyAttempts');
      transaction.set(db.doc(path), { ...tally, count: Math.max(0, tally.count + change) });
    }, WHOLE_CLASS_AT_ONCE);
  await add(1);
  return { refund: () => add(-1) };
}
