import type { Transaction } from 'firebase-admin/firestore';
import { AppError } from '@/domain/errors';
import { teamMemberPath, teamMemberSchema } from '@/domain/organisation/practice';
import { isAdmin, mayChange, maySee, runsCentre, type Staff } from '@/domain/organisation/staff';
import { findRow } from './documents';
import { findPractice, requireLesson } from './rows';

export async function findStaff(uid: string, practiceId: string, within?: Transaction) {
  const [practice, member] = await Promise.all([
    findPractice(practiceId, within),
    findRow(teamMemberSchema, teamMemberPath(practiceId, uid), within),
  ]);
  return practice && member && { practice, member };
}

/** Reads the team and the plan as they are now, since a token's claims can lag an hour. */
export async function requireStaff(
  uid: string,
  practiceId: string,
  within?: Transaction,
): Promise<Staff> {
  const staff = await findStaff(uid, practiceId, within);
  if (!staff) throw new AppError('notAllowed');
  return staff;
}

const refusalFor = (staff: Staff) =>
  new AppError(runsCentre(staff) ? 'planInactive' : 'notAllowed');

export function assertAdmin(staff: Staff): void {
  if (!isAdmin(staff)) throw new AppError('notAllowed');
}

export function assertMaySee(staff: Staff, teacherIds: readonly string[]): void {
  if (!maySee(staff, teacherIds)) throw refusalFor(staff);
}

/** Passes for what the caller teaches, and for anything if they manage the team. */
export function assertMayChange(staff: Staff, teacherIds: readonly string[]): void {
  if (!mayChange(staff, teacherIds)) throw refusalFor(staff);
}

export const assertManagesTeam = (staff: Staff) => assertMayChange(staff, []);

export async function requireOwnLesson(uid: string, lessonId: string, within?: Transaction) {
  const lesson = await requireLesson(lessonId, within);
  assertMayChange(await requireStaff(uid, lesson.practiceId, within), [lesson.teacherId]);
  return lesson;
}
