import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { IconButton, ListCard, Section } from '@/design-system';
import { clearLessonFlag } from '@/domain/lessons/contracts';
import { LessonRow } from '@/features/lessons';
import { useLiveList, useServerCall } from '@/services/api/hooks';
import { flaggedLessons, type LessonScope } from '@/services/api/lessons.api';
import { showError } from '@/state/toast';

/** Any more appear as these are checked off. */
const AT_A_TIME = 5;

/** Lessons that the sweep ended with a charge that their teacher may want to adjust. */
export function FlaggedLessons({ scope }: { scope: LessonScope }) {
  const { t } = useTranslation('lessons', { keyPrefix: 'home' });
  const { data: flagged = [] } = useLiveList(flaggedLessons(scope, AT_A_TIME));
  const clear = useServerCall(clearLessonFlag);
  if (flagged.length === 0) return null;
  return (
    <Section title={t('flagged')}>
      <ListCard>
        {flagged.map((lesson) => (
          <LessonRow
            key={lesson.id}
            lesson={lesson}
            note={lesson.flag ? t(`flag.${lesson.flag}`) : undefined}
            action={
              <IconButton
                variant="secondary"
                icon={Check}
                label={t('checked')}
                busy={clear.isPending && clear.variables.lessonId === lesson.id}
                onPress={() => clear.mutate({ lessonId: lesson.id }, { onError: showError })}
              />
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
