import { useState } from 'react';
import { seesTeam } from '@/domain/organisation/staff';
import { useOwnScope } from '@/features/lessons';
import { teacherOrTeam } from '@/services/api/lessons.api';
import { useAccount } from '@/state/session';
import { TeacherFilter } from '../components/TeacherFilter';

/** An admin sees the whole team, or one teacher. Everyone else sees their own lessons. */
export function useWhoseCalendar() {
  const { uid, staff } = useAccount();
  const own = useOwnScope();
  const [chosen, choose] = useState<string | null>(null);
  if (!staff || !seesTeam(staff)) return { scope: own, filter: null };
  return {
    scope: teacherOrTeam(staff, chosen),
    teacherId: chosen ?? uid,
    filter: <TeacherFilter hideLabel teacherId={chosen} onChange={choose} />,
  };
}
