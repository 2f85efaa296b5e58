import { useTranslation } from 'react-i18next';
import { Button, Section } from '@/design-system';
import { LessonList, NoLessons } from '@/features/lessons';
import { useOpenTab } from '@/navigation';
import { useOptionalStaff } from '@/state/session';
import type { Agenda } from '../hooks/useAgenda';

export function AgendaSections({ agenda: { next, today, later } }: { agenda: Agenda }) {
  const { t } = useTranslation('lessons', { keyPrefix: 'home' });
  const openTab = useOpenTab();
  const staff = useOptionalStaff();
  const others = today.filter((lesson) => lesson !== next);
  const calendar = (
    <Button variant="quiet" label={t('calendar')} onPress={() => openTab('Calendar')} />
  );
  return (
    <>
      {today.length === 0 && (
        <Section title={t('today')}>
          <NoLessons message={t('freeToday')} offer={staff && !next && {}} />
        </Section>
      )}
      {others.length > 0 && (
        <Section title={t(others.length < today.length ? 'alsoToday' : 'today')}>
          <LessonList hideDay lessons={others} />
        </Section>
      )}
      {later.length > 0 && (
        <Section title={t('comingUp')} action={calendar}>
          <LessonList lessons={later} />
        </Section>
      )}
    </>
  );
}
