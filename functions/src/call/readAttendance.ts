import { heartbeatRunSchema, heartbeatsPath, timeTogether } from '@/domain/call/attendance';
import type { Lesson } from '@/domain/lessons/lesson';
import { db } from '../lib/admin';
import { listRows } from '../lib/documents';

/** Several times what a class of twenty writes in a long lesson. */
const MOST_RUNS = 3000;

/** When the teacher had company in a lesson's call, between its start and `now`. */
export async function readAttendance(
  { boardId, teacherId, startedAt }: Pick<Lesson, 'boardId' | 'teacherId' | 'startedAt'>,
  now: Date,
) {
  const period = { from: startedAt ?? now, to: now };
  const query = db.collection(heartbeatsPath(boardId)).where('to', '>=', period.from);
  const runs = await listRows(heartbeatRunSchema, query.orderBy('to').limit(MOST_RUNS));
  return timeTogether(runs, teacherId, period);
}
