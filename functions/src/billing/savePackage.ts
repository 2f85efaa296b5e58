import type { Transaction } from 'firebase-admin/firestore';
import * as contracts from '@/domain/billing/contracts';
import { packagePath, type RatePackage } from '@/domain/billing/ratePackage';
import { AppError } from '@/domain/errors';
import { lessonSchema } from '@/domain/lessons/lesson';
import { teamMemberSchema, teamPath } from '@/domain/organisation/practice';
import { managesTeam } from '@/domain/organisation/staff';
import { contactSchema } from '@/domain/people/contact';
import { db } from '../lib/admin';
import { listRows, type Stored } from '../lib/documents';
import { implement } from '../lib/implement';
import { findPackage } from '../lib/rows';
import { assertAdmin, assertMayChange, requireStaff } from '../lib/staff';

function holdersOfDefault({ id, practiceId }: RatePackage, transaction: Transaction) {
  const holders = db.collection(teamPath(practiceId)).where('defaultPackageId', '==', id);
  return listRows(teamMemberSchema, holders, transaction);
}

/** The teachers of each student, booked lesson and default that this package prices. */
async function teachersPricedBy(ratePackage: RatePackage, transaction: Transaction) {
  const priced = (name: string) => db.collection(name).where('packageId', '==', ratePackage.id);
  const [students, lessons, holders] = await Promise.all([
    listRows(contactSchema, priced('contacts'), transaction),
    listRows(lessonSchema, priced('lessons').where('state', '==', 'scheduled'), transaction),
    holdersOfDefault(ratePackage, transaction),
  ]);
  return [
    ...students.map((student) => student.teacherIds),
    ...lessons.map((lesson) => [lesson.teacherId]),
    ...holders.map((holder) => [holder.id]),
  ];
}

export const savePackage = implement(contracts.savePackage, ({ id, ...fields }, { uid }) =>
  db.runTransaction(async (transaction) => {
    const staff = await requireStaff(uid, fields.practiceId, transaction);
    assertAdmin(staff);
    const saved = await findPackage(id, transaction);
    if (saved && saved.practiceId !== fields.practiceId) throw new AppError('notAllowed');

    // Without an active plan, an admin still sets their own prices, but not the team's.
    if (saved && staff.practice.isCentre && !managesTeam(staff)) {
      const affected = await teachersPricedBy(saved, transaction);
      affected.forEach((teacherIds) => assertMayChange(staff, teacherIds));
    }
    // Quietly dropping a default would make its students' lessons free.
    if (saved && !fields.active && (await holdersOfDefault(saved, transaction)).length > 0) {
      throw new AppError('packageIsDefault');
    }
    const ratePackage: Stored<RatePackage> = { ...fields, teacherId: saved?.teacherId ?? uid };
    transaction.set(db.doc(packagePath(id)), ratePackage);
  }),
);
