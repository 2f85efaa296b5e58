import * as contracts from '@/domain/billing/contracts';
import { AppError } from '@/domain/errors';
import type { Lesson } from '@/domain/lessons/lesson';
import { payerOf } from '@/domain/people/contact';
import { readAttendance } from '../call/readAttendance';
import { implement } from '../lib/implement';
import { findBoard } from '../lib/rows';
import { requireOwnLesson } from '../lib/staff';
import { ratedStudents } from './rates';

/** A lesson without a call can stay open while later ones meet in the same notebook. */
async function ownTimeInCall(lesson: Lesson, now: Date) {
  const isLatest = lesson.withCall || (await findBoard(lesson.boardId))?.lessonId === lesson.id;
  return isLatest ? readAttendance(lesson, now) : null;
}

export const quoteLesson = implement(contracts.quoteLesson, async ({ lessonId }, { uid }) => {
  const lesson = await requireOwnLesson(uid, lessonId);
  const now = new Date();
  if (lesson.state === 'completed') throw new AppError('cannotEndLesson');

  const [students, together] = await Promise.all([
    ratedStudents(lesson),
    ownTimeInCall(lesson, now),
  ]);
  return {
    now,
    startedAt: lesson.startedAt,
    together: together && { startedAt: together.from, endedAt: together.to },
    students: students.map(({ student, rate }) => ({
      id: student.id,
      name: student.name,
      payerId: payerOf(student),
      rate,
    })),
  };
});
