import type { Transaction } from 'firebase-admin/firestore';
import * as z from 'zod';
import { rateOf, rateSchema, type Rate } from '@/domain/billing/ratePackage';
import type { Lesson } from '@/domain/lessons/lesson';
import { teamMemberPath, teamMemberSchema } from '@/domain/organisation/practice';
import type { Contact } from '@/domain/people/contact';
import { db } from '../lib/admin';
import { findRow } from '../lib/documents';
import { findPackage, requireContact } from '../lib/rows';

export interface RatedStudent {
  student: Contact;
  rate: Rate | null;
}

/** `lessonRates/{lessonId}`. No client reads it, so classmates never see each other's rates. */
const fixedRatesSchema = z.object({ rates: z.record(z.string(), rateSchema.nullable()) });
const fixedRatesPath = (lesson: Lesson) => `lessonRates/${lesson.id}`;

type Terms = Pick<Lesson, 'practiceId' | 'teacherId' | 'packageId'>;

/** The lesson's package, else the student's, else the teacher's default. */
export async function currentRate(terms: Terms, student: Contact, within?: Transaction) {
  const { practiceId, teacherId } = terms;
  const packageId =
    terms.packageId ??
    student.packageId ??
    (await findRow(teamMemberSchema, teamMemberPath(practiceId, teacherId), within))
      ?.defaultPackageId;
  if (!packageId) return null;
  const ratePackage = await findPackage(packageId, within);
  return ratePackage?.practiceId === practiceId ? rateOf(ratePackage) : null;
}

/** Each student's rate as Start fixed it or, for a lesson that has not started, as it is now. */
export async function ratedStudents(lesson: Lesson, within?: Transaction): Promise<RatedStudent[]> {
  const fixed =
    lesson.state === 'live'
      ? await findRow(fixedRatesSchema, fixedRatesPath(lesson), within)
      : null;
  return Promise.all(
    [...new Set(lesson.studentIds)].map(async (studentId) => {
      const student = await requireContact(studentId, within);
      if (lesson.kind === 'meeting') return { student, rate: null };
      const rate = fixed ? fixed.rates[studentId] : await currentRate(lesson, student, within);
      return { student, rate: rate ?? null };
    }),
  );
}

export function fixRates(transaction: Transaction, lesson: Lesson, students: RatedStudent[]): void {
  const rates = Object.fromEntries(students.map(({ student, rate }) => [student.id, rate]));
  transaction.set(db.doc(fixedRatesPath(lesson)), { rates });
}

export const releaseRates = (transaction: Transaction, lesson: Lesson) =>
  transaction.delete(db.doc(fixedRatesPath(lesson)));
