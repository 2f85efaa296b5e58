import type { Transaction } from 'firebase-admin/firestore';
import * as contracts from '@/domain/billing/contracts';
import { liveLessonSchema, liveLessonsPath } from '@/domain/call/liveLesson';
import { AppError } from '@/domain/errors';
import { lessonPath } from '@/domain/lessons/lesson';
import { announceLive } from '../call/liveLesson';
import { openNotebookSection } from '../lessons/notebook';
import { db } from '../lib/admin';
import { listRows } from '../lib/documents';
import { implement } from '../lib/implement';
import { requireOwnLesson } from '../lib/staff';
import { fixRates, ratedStudents } from './rates';

/** A notebook has one call, so the sweep would bill a lesson left open for the next one's time. */
async function assertCallIsFree(boardId: string, within: Transaction) {
  const live = await listRows(liveLessonSchema, db.collection(liveLessonsPath(boardId)), within);
  if (live.some(({ withCall }) => withCall)) throw new AppError('notebookInUse');
}

export const startLesson = implement(
  contracts.startLesson,
  async ({ lessonId }, { uid }) => {
    const started = await db.runTransaction(async (transaction) => {
      const lesson = await requireOwnLesson(uid, lessonId, transaction);
      if (lesson.state === 'live') return lesson;
      if (lesson.state !== 'scheduled') throw new AppError('cannotStartLesson');
      if (lesson.inNotebook) await assertCallIsFree(lesson.boardId, transaction);

      fixRates(transaction, lesson, await ratedStudents(lesson, transaction));
      const start = { state: 'live', startedAt: new Date() } as const;
      transaction.update(db.doc(lessonPath(lessonId)), start);
      announceLive(transaction, lesson);
      return { ...lesson, ...start };
    });
    await openNotebookSection(started);
    return { boardId: started.boardId };
  },
  { memory: '1GiB' },
);
