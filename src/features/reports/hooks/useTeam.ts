import { useTranslation } from 'react-i18next';
import { NO_TEACHER } from '@/domain/billing/totals';
import { useLiveList } from '@/services/api/hooks';
import { teamOf } from '@/services/api/session.api';
import { useStaff } from '@/state/session';

/** For screens behind `TeamGate`. A teacher who has left keeps their figures, but not their name. */
export function useTeam() {
  const { t } = useTranslation('reports');
  const members = useLiveList(teamOf(useStaff().practice.id)).data;

  function nameOf(teacherId: string): string {
    if (teacherId === NO_TEACHER) return t('transactions.noTeacher');
    if (!members) return '';
    return members.find(({ id }) => id === teacherId)?.displayName ?? t('formerTeacher');
  }

  return { members: members ?? [], nameOf };
}
