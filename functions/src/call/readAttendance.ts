import { attendanceOf, heartbeatRunSchema, heartbeatsPath } from '@/domain/call/attendance';
import type { Lesson } from '@/domain/lessons/lesson';
import { db } from '../lib/admin';
import { listRows } from '../lib/documents';

/** Several times what a class of twenty writes in a long lesson. */
const MOST_RUNS = 3000;

/** Who has been in a lesson's call between its start and `now`. */
export async function readAttendance(
  { boardId, teacherId, startedAt }: Pick<Lesson, 'boardId' | 'teacherId' | 'startedAt'>,
  now: Date,
) {
  const period = { from: startedAt ?? now, to: now };
  const query = db.collection(heartbeatsPath(boardId)).where('to', '>=', period.from);
  const runs = await listRows(heartbeatRunSchema, query.orderBy('to').limit(MOST_RUNS));
  return attendanceOf(runs, teacherId, period);
}
