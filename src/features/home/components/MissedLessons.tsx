import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow, useToday } from '@/components/useNow';
import { Button, ListCard, Section, Text } from '@/design-system';
import { isMissed, type Lesson } from '@/domain/lessons/lesson';
import { EndLessonDialog, ShowMore, usePagedLists } from '@/features/billing';
import { LessonRow } from '@/features/lessons';
import { inState, lessonsBefore, type LessonScope } from '@/services/api/lessons.api';

/** Past lessons that were never started, each of which may be money that was never billed. */
export function MissedLessons({ scope }: { scope: LessonScope }) {
  const { t } = useTranslation('lessons');
  const [now, today] = [useNow(), useToday()];
  const { data: page } = usePagedLists([lessonsBefore(inState(scope, 'scheduled'), today.to)]);
  const [logging, setLogging] = useState<Lesson | null>(null);
  const missed = page?.rows.filter((lesson) => isMissed(lesson, now)) ?? [];
  return (
    <>
      {page && missed.length > 0 && (
        <Section title={t('home.missed')}>
          <Text color="muted">{t('home.missedHint')}</Text>
          <ListCard>
            {missed.map((lesson) => (
              <LessonRow
                key={lesson.id}
                lesson={lesson}
                action={
                  <Button
                    variant="secondary"
                    label={t('home.log')}
                    aria-label={t('detail.log')}
                    onPress={() => setLogging(lesson)}
                  />
                }
              />
            ))}
          </ListCard>
          <ShowMore page={page} />
        </Section>
      )}
      {logging && <EndLessonDialog lesson={logging} onClose={() => setLogging(null)} />}
    </>
  );
}
