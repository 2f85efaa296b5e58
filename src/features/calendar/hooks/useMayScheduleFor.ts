import { mayChange } from '@/domain/organisation/staff';
import { useOptionalStaff } from '@/state/session';

/** With no teacher named, a lesson would be the viewer's own. */
export function useMayScheduleFor(): (teacherId: string | undefined) => boolean {
  const staff = useOptionalStaff();
  return (teacherId) => staff !== null && mayChange(staff, [teacherId ?? staff.member.id]);
}
