import { seesTeam, type Staff } from '@/domain/organisation/staff';
import type { Filter } from '../firebase/database';

/** Rules do not filter, so a staff query must ask for no more than its sender may read. */
export function staffScope(staff: Staff, field: 'teacherId' | 'ownerId' | 'teacherIds'): Filter[] {
  const inPractice: Filter = ['practiceId', '==', staff.practice.id];
  if (seesTeam(staff)) return [inPractice];
  return [inPractice, [field, field === 'teacherIds' ? 'array-contains' : '==', staff.member.id]];
}
