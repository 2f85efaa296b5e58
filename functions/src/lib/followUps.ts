import type { Transaction } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import * as z from 'zod';
import { MINUTE_MS } from '@/domain/time';
import { db } from './admin';
import { listRows } from './documents';
import { MOST_A_SWEEP, workThrough } from './workThrough';

/** How long the sweep leaves a follow-up to the call that noted it. */
const HEAD_START_MS = MINUTE_MS;
const RETRY_MS = 5 * MINUTE_MS;

/** `followUps/{id}`, there from the change that calls for some work until that work is done. */
const markerSchema = z.object({ id: z.string(), kind: z.string(), ids: z.array(z.string()) });
const markers = db.collection('followUps');

const workOfKind = new Map<string, (...ids: string[]) => Promise<unknown>>();
const notedIn = new WeakMap<Transaction, z.infer<typeof markerSchema>[]>();

const dueIn = (ms: number) => ({ dueAt: new Date(Date.now() + ms) });

async function carryOut({ id, kind, ids }: z.infer<typeof markerSchema>): Promise<void> {
  const work = workOfKind.get(kind);
  if (!work) throw new Error(`No follow-up is called ${kind}.`);
  await work(...ids);
  await markers.doc(id).delete();
}

/**
 * Work that is too large for the transaction that calls for it, yet must happen even if the
 * function then dies. It may run twice, so it goes by what is stored when it runs.
 */
export function defineFollowUp(kind: string, work: (...ids: string[]) => Promise<unknown>) {
  workOfKind.set(kind, work);

  function mark(transaction: Transaction, ids: string[], waitMs: number) {
    const reference = markers.doc();
    transaction.create(reference, { kind, ids, ...dueIn(waitMs) });
    return { id: reference.id, kind, ids };
  }

  return {
    after(transaction: Transaction, ids: string[]): void {
      if (ids.length === 0) return;
      const marker = mark(transaction, ids, HEAD_START_MS);
      notedIn.get(transaction)?.push(marker);
    },
    later: mark,
  };
}

/** A transaction, and then its follow-ups. One that fails is left to the sweep. */
export async function runWithFollowUps<Result>(
  change: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const { result, noted = [] } = await db.runTransaction(async (transaction) => {
    notedIn.set(transaction, []);
    return { result: await change(transaction), noted: notedIn.get(transaction) };
  });
  // One at a time, since they can concern the same lessons and boards.
  for (const marker of noted) await carryOut(marker).catch(logger.error);
  return result;
}

export async function sweepFollowUps(now: Date): Promise<void> {
  const due = markers.where('dueAt', '<=', now).limit(MOST_A_SWEEP);
  await workThrough(await listRows(markerSchema, due), async (marker) => {
    await markers.doc(marker.id).update(dueIn(RETRY_MS));
    await carryOut(marker);
  });
}
