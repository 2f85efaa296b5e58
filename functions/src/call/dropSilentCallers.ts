import { heartbeatRunSchema, heartbeatsPath, SILENCE_MS } from '@/domain/call/attendance';
import { callersPath } from '@/domain/call/signalling';
import { db } from '../lib/admin';
import { listRows } from '../lib/documents';
import { finishAll } from '../lib/finishAll';

async function dropFrom(boardId: string, silentSince: Date) {
  const recent = db.collection(heartbeatsPath(boardId)).where('to', '>=', silentSince);
  const runs = await listRows(heartbeatRunSchema, recent);
  const heardOf = new Set(runs.flatMap(({ uid, peerIds }) => [uid, ...peerIds]));
  const callers = db.collection(callersPath(boardId)).where('joinedAt', '<', silentSince);
  await db.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(callers);
    for (const { id, ref } of docs) if (!heardOf.has(id)) transaction.delete(ref);
  });
}

/** Takes people whose app closed or lost its connection off the list of who is in each call. */
export async function dropSilentCallers(now: Date): Promise<void> {
  const silentSince = new Date(now.getTime() - SILENCE_MS);
  const { docs } = await db.collectionGroup('callers').where('joinedAt', '<', silentSince).get();
  const boardIds = new Set(docs.flatMap(({ ref }) => ref.parent.parent?.id ?? []));
  await finishAll([...boardIds].map((boardId) => dropFrom(boardId, silentSince)));
}
