import * as contracts from '@/domain/billing/contracts';
import { AppError } from '@/domain/errors';
import { payerOf } from '@/domain/people/contact';
import { readAttendance } from '../call/readAttendance';
import { implement } from '../lib/implement';
import { requireOwnLesson } from '../lib/staff';
import { ratedStudents } from './rates';

export const quoteLesson = implement(contracts.quoteLesson, async ({ lessonId }, { uid }) => {
  const lesson = await requireOwnLesson(uid, lessonId);
  const now = new Date();
  if (lesson.state === 'completed') throw new AppError('cannotEndLesson');

  const [students, together] = await Promise.all([
    ratedStudents(lesson),
    readAttendance(lesson, now),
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
