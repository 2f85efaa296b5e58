import { useTranslation } from 'react-i18next';
import { ShowMore, usePagedLists } from '@/components';
import { useNow, useToday } from '@/components/useNow';
import { ListCard, Section, Text } from '@/design-system';
import { isMissed } from '@/domain/lessons/lesson';
import { LessonRow } from '@/features/lessons';
import { inState, lessonsBefore, type LessonScope } from '@/services/api/lessons.api';
import { useLogging } from '../hooks/useLogging';

/** Earlier days' lessons that were never started, each of which may be money that was never billed. */
export function MissedLessons({ scope }: { scope: LessonScope }) {
  const { t } = useTranslation('lessons', { keyPrefix: 'home' });
  const [now, today] = [useNow(), useToday()];
  const { data: page } = usePagedLists([lessonsBefore(inState(scope, 'scheduled'), today.from)]);
  const logging = useLogging();
  const missed = page?.rows.filter((lesson) => isMissed(lesson, now)) ?? [];
  return (
    <>
      {page && missed.length > 0 && (
        <Section title={t('missed')}>
          <Text color="muted">{t('missedHint')}</Text>
          <ListCard>
            {missed.map((lesson) => (
              <LessonRow key={lesson.id} lesson={lesson} action={logging.buttonFor(lesson)} />
            ))}
          </ListCard>
          <ShowMore page={page} />
        </Section>
      )}
      {logging.dialog}
    </>
  );
}
