import * as contracts from '@/domain/billing/contracts';
import { AppError } from '@/domain/errors';
import { lessonPath, lessonSchema } from '@/domain/lessons/lesson';
import { payerOf } from '@/domain/people/contact';
import { readAttendance } from '../call/readAttendance';
import { requireRow } from '../lib/documents';
import { implement } from '../lib/implement';
import { assertMayChange, requireStaff } from '../lib/staff';
import { ratedStudents } from './rates';

export const quoteLesson = implement(contracts.quoteLesson, async ({ lessonId }, { uid }) => {
  const lesson = await requireRow(lessonSchema, lessonPath(lessonId));
  const now = new Date();
  assertMayChange(await requireStaff(uid, lesson.practiceId), [lesson.teacherId]);
  if (lesson.state === 'completed') throw new AppError('cannotEndLesson');

  const [students, { together }] = await Promise.all([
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
