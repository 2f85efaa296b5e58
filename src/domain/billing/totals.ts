import * as z from 'zod';
import { documentId } from '../fields';

const tally = z.int().default(0);
const tallies = z.record(z.string(), z.int()).default({});

/**
 * `lessonTotals/{id}`: a month of records, day by day. One is kept for the practice, one for each
 * teacher, and one for each student with each of their teachers and payers.
 */
export const lessonTotalsSchema = z.object({
  practiceId: documentId,
  grain: z.enum(['practice', 'teacher', 'student']),
  teacherId: documentId.nullable(),
  studentId: documentId.nullable(),
  payerId: documentId.nullable(),
  month: z.string(),
  days: z.record(z.string(), z.object({ lessons: tally, minutes: tally, amounts: tallies })),
});

const figuresSchema = z.object({ charge: tally, payment: tally, adjustment: tally });

/** `ledgerTotals/{practiceId~month}`: a month of entries, by currency and then by teacher. */
export const ledgerTotalsSchema = z.object({
  practiceId: documentId,
  month: z.string(),
  currencies: z.record(z.string(), z.record(z.string(), figuresSchema)).default({}),
  /** Minutes taught, by teacher. */
  minutes: tallies,
});

/** Stands for the teacher of entries that have none, such as payments. */
export const NO_TEACHER = 'none';

export type LessonTotals = z.infer<typeof lessonTotalsSchema>;
export type LedgerTotals = z.infer<typeof ledgerTotalsSchema>;
export type Figures = z.infer<typeof figuresSchema>;
