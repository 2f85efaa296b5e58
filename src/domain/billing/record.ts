import * as z from 'zod';
import { documentId, instant, localDate } from '../fields';
import { ledgerId } from './ids';
import { basisSchema } from './ratePackage';

export const attendanceSchema = z.enum(['present', 'absentCharged', 'absentWaived']);

/** How a lesson came to be completed: the first three by its teacher, the others by the sweep. */
export const outcomeSchema = z.enum([
  'ended',
  'logged',
  'mistake',
  'leftCall',
  'overran',
  'neverMet',
]);

/** `lessonRecords/{lessonId~studentId}`: written once, and never changed or deleted. */
export const lessonRecordSchema = z.object({
  id: ledgerId,
  practiceId: documentId,
  lessonId: documentId,
  lessonKind: z.enum(['lesson', 'meeting']),
  boardId: documentId,
  teacherId: documentId,
  studentId: documentId,
  payerId: documentId,
  /** The day that it started, in the practice's zone. */
  date: localDate,
  startedAt: instant,
  endedAt: instant,
  actualMinutes: z.int(),
  attendance: attendanceSchema,
  outcome: outcomeSchema,
  /** Null, as the currency is, for a meeting or a student with no package. */
  basis: basisSchema.nullable(),
  rateMinor: z.int(),
  currency: z.string().nullable(),
  amountMinor: z.int(),
  createdAt: instant,
});

export type Attendance = z.infer<typeof attendanceSchema>;
export type Outcome = z.infer<typeof outcomeSchema>;
export type LessonRecord = z.infer<typeof lessonRecordSchema>;

export const recordPath = (recordId: string) => `lessonRecords/${recordId}`;

/** The lesson did not take place: its records hold no minutes and no charge. */
export const isVoid = (outcome: Outcome) => outcome === 'mistake' || outcome === 'neverMet';
