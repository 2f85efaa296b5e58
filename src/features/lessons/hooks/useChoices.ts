import { useContacts } from '@/components/useContacts';
import { useStudents } from '@/components/useStudents';
import type { Choice } from '@/design-system';
import { mayChange, seesTeam } from '@/domain/organisation/staff';
import { useLiveList } from '@/services/api/hooks';
import { teamOf } from '@/services/api/session.api';
import { useStaff } from '@/state/session';

/** The team for a centre's admin; for anyone else, just themselves. */
export function useTeacherChoices(): Choice[] {
  const staff = useStaff();
  const { data: team } = useLiveList(seesTeam(staff) ? teamOf(staff.practice.id) : null);
  return (team ?? [staff.member]).map(({ id, displayName }) => ({ value: id, label: displayName }));
}

/** The students whom the viewer may book, and any who are `chosen` already. */
export function useStudentChoices(chosen: readonly string[] = []): Choice[] {
  const staff = useStaff();
  const students = useStudents(chosen);
  const bookable = (useContacts().data ?? [])
    .filter((one) => one.kind === 'student' && !one.archived && mayChange(staff, one.teacherIds))
    .map(({ id }) => id);
  return [...new Set([...bookable, ...chosen])].flatMap((value) => {
    const student = students.get(value);
    return student ? { value, label: student.name } : [];
  });
}
