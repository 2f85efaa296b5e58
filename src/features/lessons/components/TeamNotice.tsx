import { useTranslation } from 'react-i18next';
import { Banner } from '@/design-system';
import type { Lesson } from '@/domain/lessons/lesson';
import { mayChange, seesTeam } from '@/domain/organisation/staff';
import { useLiveList } from '@/services/api/hooks';
import { teamOf } from '@/services/api/session.api';
import { useOptionalStaff } from '@/state/session';

/** Tells an admin why a coming lesson is locked, or that it has lost its teacher. */
export function TeamNotice({ lesson }: { lesson: Lesson }) {
  const { t } = useTranslation('lessons', { keyPrefix: 'detail' });
  const staff = useOptionalStaff();
  const concerned =
    staff?.practice.id === lesson.practiceId && seesTeam(staff) && lesson.state === 'scheduled';
  const { data: team } = useLiveList(concerned ? teamOf(lesson.practiceId) : null);
  if (!concerned || !team) return null;
  if (!mayChange(staff, [lesson.teacherId])) return <Banner message={t('readOnly')} />;
  if (team.some(({ id }) => id === lesson.teacherId)) return null;
  return <Banner message={t('teacherLeft', { name: lesson.teacherName })} />;
}
