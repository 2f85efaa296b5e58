import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Badge, Button, Card, Heading, ListRow, Stack, Text } from '@/design-system';
import { QuickStudentDialog, useStudentChoices } from '@/features/lessons';

const STEPS = ['student', 'schedule', 'start'] as const;

/** Shown until a tutor has started their first lesson. The last step is the Start button above it. */
export function FirstLessonGuide({ scheduled }: { scheduled: boolean }) {
  const { t } = useTranslation('lessons');
  const navigation = useNavigation();
  const students = useStudentChoices();
  const [adding, setAdding] = useState(false);
  const reached = scheduled ? 2 : Math.min(students.length, 1);
  const schedule = (studentId?: string) => navigation.navigate('ScheduleLesson', { studentId });

  return (
    <Card>
      <Stack gap="xs">
        <Heading variant="title">{t('guide.title')}</Heading>
        <Text color="muted">{t('guide.message')}</Text>
      </Stack>
      <Stack gap="none">
        {STEPS.map((step, index) => (
          <ListRow
            key={step}
            title={t(`guide.${step}.title`)}
            subtitle={index < reached ? undefined : t(`guide.${step}.hint`)}
            trailing={index < reached && <Badge tone="positive" label={t('guide.done')} />}
            leading={
              index < reached ? (
                <Avatar icon={Check} />
              ) : (
                <Avatar name={String(index + 1)} tone={index === reached ? 'live' : 'neutral'} />
              )
            }
          />
        ))}
      </Stack>
      {reached === 0 && <Button label={t('guide.addFirst')} onPress={() => setAdding(true)} />}
      {reached === 1 && (
        <Button
          label={t('schedule')}
          onPress={() => schedule(students.length === 1 ? students[0]?.value : undefined)}
        />
      )}
      {adding && <QuickStudentDialog onAdded={schedule} onClose={() => setAdding(false)} />}
    </Card>
  );
}
