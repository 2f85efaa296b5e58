import { useTranslation } from 'react-i18next';
import { useNow } from '@/components/useNow';
import { Button, ListCard, Section } from '@/design-system';
import { isMissed, type Lesson } from '@/domain/lessons/lesson';
import { LessonList, LessonRow, NoLessons } from '@/features/lessons';
import { useOpenTab } from '@/navigation';
import { dotted } from '@/services/i18n/dotted';
import { useOptionalStaff } from '@/state/session';
import type { Agenda } from '../hooks/useAgenda';
import { useLogging } from '../hooks/useLogging';

function TodaysLessons({ lessons }: { lessons: Lesson[] }) {
  const { t } = useTranslation('lessons');
  const staff = useOptionalStaff();
  const now = useNow();
  const logging = useLogging();
  const offerToLog = (lesson: Lesson) =>
    staff &&
    isMissed(lesson, now) && {
      note: dotted(lesson.title, t('standing.missed')),
      action: logging.buttonFor(lesson),
    };
  return (
    <>
      <ListCard>
        {lessons.map((lesson) => (
          <LessonRow key={lesson.id} hideDay lesson={lesson} {...offerToLog(lesson)} />
        ))}
      </ListCard>
      {logging.dialog}
    </>
  );
}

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
          <TodaysLessons lessons={others} />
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
