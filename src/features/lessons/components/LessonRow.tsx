import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNow } from '@/components/useNow';
import { ListCard, ListRow, Stack, Text } from '@/design-system';
import { standingOf, type Lesson } from '@/domain/lessons/lesson';
import { dotted } from '@/services/i18n/dotted';
import { useDateFormats } from '@/state/session';
import { useLessonLabels } from '../hooks/useLessonLabels';
import { StandingBadge } from './StandingBadge';

interface LessonRowProps {
  lesson: Lesson;
  /** For a list whose heading already names the day. */
  hideDay?: boolean;
  /** Takes the place of the title and the teacher. */
  note?: string;
  /** Takes the place of the badge. */
  action?: ReactNode;
}

export function LessonRow({ lesson, hideDay, note, action }: LessonRowProps) {
  const { t } = useTranslation('lessons');
  const navigation = useNavigation();
  const formats = useDateFormats();
  const standing = standingOf(lesson, useNow());
  const { name, detail } = useLessonLabels([lesson])(lesson);
  return (
    <ListRow
      title={name}
      subtitle={dotted(!hideDay && formats.day(lesson.startAt), note ?? detail)}
      leading={
        <Stack gap="none" style={styles.time}>
          <Text variant="strong" color={standing === 'scheduled' ? 'primary' : 'text'}>
            {formats.time(lesson.startAt)}
          </Text>
          <Text variant="caption" color="muted">
            {t('minutes', { count: lesson.plannedMinutes })}
          </Text>
        </Stack>
      }
      trailing={
        action || standing === 'scheduled' ? undefined : <StandingBadge standing={standing} />
      }
      action={action}
      onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
    />
  );
}

export function LessonList({
  lessons,
  hideDay,
}: {
  lessons: readonly Lesson[];
  hideDay?: boolean;
}) {
  return (
    <ListCard>
      {lessons.map((lesson) => (
        <LessonRow key={lesson.id} lesson={lesson} hideDay={hideDay} />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({ time: { minWidth: 56 } });
