import type { Transaction } from 'firebase-admin/firestore';
import { chargeFor, priceOf } from '@/domain/billing/charge';
import { recordIdOf } from '@/domain/billing/ids';
import { isVoid, type Attendance, type LessonRecord, type Outcome } from '@/domain/billing/record';
import { minutesOf, type Span } from '@/domain/billing/span';
import { lessonPath, type Lesson } from '@/domain/lessons/lesson';
import { payerOf } from '@/domain/people/contact';
import { dateOf } from '@/domain/time';
import { moveLessonCodes } from '../boards/codes';
import { announceEnded } from '../call/liveLesson';
import { endCoverAfterWrapUp } from '../lessons/notebookAccess';
import { db } from '../lib/admin';
import { requireLesson, requirePractice } from '../lib/rows';
import { noteLessonPrice } from './ledger';
import { ratedStudents, releaseRates, type RatedStudent } from './rates';
import { writeRecords } from './records';

interface Ending extends Span {
  outcome: Outcome;
  /** By student. Anyone left out was present. */
  attendance?: Record<string, Attendance>;
  /** Left out by the sweep. */
  endedBy?: string;
}

function recordOf(
  lesson: Lesson,
  { student, rate }: RatedStudent,
  ending: Ending,
  timezone: string,
): LessonRecord {
  const { startedAt, outcome } = ending;
  const endedAt = isVoid(outcome) ? startedAt : ending.endedAt;
  const actualMinutes = minutesOf({ startedAt, endedAt });
  const attendance = isVoid(outcome)
    ? 'absentWaived'
    : (ending.attendance?.[student.id] ?? 'present');
  return {
    id: recordIdOf(lesson.id, student.id),
    practiceId: lesson.practiceId,
    lessonId: lesson.id,
    lessonKind: lesson.kind,
    boardId: lesson.boardId,
    teacherId: lesson.teacherId,
    studentId: student.id,
    payerId: payerOf(student),
    date: dateOf(startedAt, timezone),
    startedAt,
    endedAt,
    actualMinutes,
    attendance,
    outcome,
    ...(rate ?? { basis: null, rateMinor: 0, currency: null }),
    amountMinor: chargeFor(rate, actualMinutes, attendance),
    createdAt: new Date(),
  };
}

async function complete(transaction: Transaction, lesson: Lesson, ending: Ending) {
  const [practice, students] = await Promise.all([
    requirePractice(lesson.practiceId, transaction),
    ratedStudents(lesson, transaction),
  ]);
  const { outcome, endedAt } = ending;
  const completion = {
    state: 'completed',
    startedAt: lesson.startedAt ?? ending.startedAt,
    endedAt,
    flag: outcome === 'overran' || outcome === 'neverMet' ? outcome : null,
  } satisfies Partial<Lesson>;

  transaction.update(db.doc(lessonPath(lesson.id)), completion);
  announceEnded(transaction, lesson);
  releaseRates(transaction, lesson);
  endCoverAfterWrapUp(transaction, lesson);
  const records = students.map((rated) => recordOf(lesson, rated, ending, practice.timezone));
  writeRecords(transaction, records, ending.endedBy ?? 'sweep');
  for (const { payerId, studentId, basis, rateMinor, currency, amountMinor } of records) {
    if (!basis || !currency || amountMinor === 0) continue;
    const plannedPrice = priceOf({ basis, rateMinor, currency }, lesson.plannedMinutes);
    noteLessonPrice(transaction, { accountId: payerId, currency }, studentId, plannedPrice);
  }
}

/**
 * The one transaction behind End and the sweep. `decide` sees the lesson as the transaction does,
 * and returns null to leave it alone. Resolves to false when this call completed nothing.
 */
export async function completeLesson(
  lessonId: string,
  decide: (lesson: Lesson, transaction: Transaction) => Promise<Ending | null> | Ending | null,
): Promise<boolean> {
  const completed = await db.runTransaction(async (transaction) => {
    const lesson = await requireLesson(lessonId, transaction);
    const ending = await decide(lesson, transaction);
    const neededState = ending?.outcome === 'logged' ? 'scheduled' : 'live';
    if (!ending || lesson.state !== neededState) return false;
    await complete(transaction, lesson, ending);
    return true;
  });
  if (completed) await moveLessonCodes(lessonId);
  return completed;
}
