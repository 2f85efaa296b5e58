import type { Transaction } from 'firebase-admin/firestore';
import { AppError } from '@/domain/errors';
import { mayChange, type Staff } from '@/domain/organisation/staff';
import { findPackage } from '../lib/rows';
import { assertAdmin, assertMayChange, findStaff } from '../lib/staff';
import { studentsIn } from './students';

// What a member of staff may choose for a lesson, whether booking it or changing it.

export async function chosenTeacher(staff: Staff, teacherId: string, within?: Transaction) {
  assertMayChange(staff, [teacherId]);
  const teacher = await findStaff(teacherId, staff.practice.id, within);
  if (!teacher) throw new AppError('teacherUnavailable');
  return { teacherId, teacherName: teacher.member.displayName };
}

export async function chosenStudents(staff: Staff, studentIds: string[], within?: Transaction) {
  const bookable = (await studentsIn([{ studentIds }], within)).filter(
    ({ practiceId, kind, archived, teacherIds }) =>
      practiceId === staff.practice.id &&
      kind === 'student' &&
      !archived &&
      mayChange(staff, teacherIds),
  );
  if (bookable.length < studentIds.length) throw new AppError('studentUnavailable');
  return bookable;
}

/** In a centre, only admins set prices. */
export async function checkChosenRate(staff: Staff, packageId: string, within?: Transaction) {
  assertAdmin(staff);
  const offer = await findPackage(packageId, within);
  if (offer?.practiceId !== staff.practice.id || !offer.active)
    throw new AppError('rateUnavailable');
}
