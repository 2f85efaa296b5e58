import { heartbeatRunSchema, heartbeatsPath } from '@/domain/call/attendance';
import { emptyDeadline, endingWhenLeft, LONGEST_EMPTY_MS } from '@/domain/call/liveLesson';
import { lessonSchema, type Lesson } from '@/domain/lessons/lesson';
import { completeLesson } from './completeLesson';
import { db } from '../lib/admin';
import { listRows, rowOf } from '../lib/documents';
import { finishAll } from '../lib/finishAll';
import { readAttendance } from '../call/readAttendance';

async function endIfEmpty(lesson: Lesson, now: Date) {
  const { id, boardId, startedAt, plannedMinutes } = lesson;
  const latestFirst = db.collection(heartbeatsPath(boardId)).orderBy('to', 'desc');
  const [latest] = await listRows(heartbeatRunSchema, latestFirst.limit(1));
  if (!startedAt || emptyDeadline(startedAt, latest?.to) > now) return;
  const together = await readAttendance(lesson, now);
  const ending = endingWhenLeft(startedAt, plannedMinutes, together);
  await completeLesson(id, ({ withCall }) => (withCall ? ending : null));
}

export async function endEmptyLessons(now: Date): Promise<void> {
  const { docs } = await db
    .collection('lessons')
    .where('state', '==', 'live')
    .where('withCall', '==', true)
    .where('startedAt', '<=', new Date(now.getTime() - LONGEST_EMPTY_MS))
    .get();
  await finishAll(docs.map(async (lesson) => endIfEmpty(rowOf(lessonSchema, lesson), now)));
}
