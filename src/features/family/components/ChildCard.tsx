import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNow } from '@/components/useNow';
import { Avatar, Button, Card, Heading, Row, Stack, Text, useCell } from '@/design-system';
import { isAhead, type Lesson } from '@/domain/lessons/lesson';
import type { Contact } from '@/domain/people/contact';
import { LessonRow } from '@/features/lessons';

const LESSONS_SHOWN = 2;

export function ChildCard({ child, lessons }: { child: Contact; lessons: Lesson[] }) {
  const { id: studentId, name } = child;
  const { t } = useTranslation('people', { keyPrefix: 'family' });
  const navigation = useNavigation();
  const now = useNow();
  const next = lessons.filter((one) => one.studentIds.includes(studentId) && isAhead(one, now));
  return (
    <Card style={useCell(320)}>
      <Row gap="md">
        <Avatar name={name} />
        <Stack grow>
          <Heading level={3} numberOfLines={3}>
            {name}
          </Heading>
        </Stack>
      </Row>
      <Stack gap="none" style={styles.lessons}>
        {next.length === 0 && <Text color="muted">{t('noLessons')}</Text>}
        {next.slice(0, LESSONS_SHOWN).map((lesson) => (
          <LessonRow key={lesson.id} lesson={lesson} byTitle />
        ))}
      </Stack>
      <Row wrap>
        <Button
          variant="secondary"
          label={t('allLessons')}
          aria-label={t('allLessonsOf', { name })}
          onPress={() => navigation.navigate('Child', { studentId })}
        />
        <Button
          variant="secondary"
          label={t('reports')}
          aria-label={t('reportsOf', { name })}
          onPress={() => navigation.navigate('StudentReports', { studentId })}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  lessons: { flexGrow: 1 },
});
