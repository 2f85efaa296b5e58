import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useNow, useToday } from '@/components/useNow';
import {
  Badge,
  Button,
  Card,
  Heading,
  Row,
  Stack,
  Text,
  themedStyles,
  useCell,
} from '@/design-system';
import type { Lesson } from '@/domain/lessons/lesson';
import { MINUTE_MS } from '@/domain/time';
import { EnterButton, timesOf, useLessonLabels } from '@/features/lessons';
import { dotted } from '@/services/i18n/dotted';
import { useDateFormats } from '@/state/session';

function useNearness({ state, startAt }: Lesson): string {
  const { t } = useTranslation('lessons', { keyPrefix: 'home' });
  const minutes = Math.ceil((startAt.getTime() - useNow().getTime()) / MINUTE_MS);
  if (state === 'live') return t('liveNow');
  if (minutes <= 0) return t('dueNow');
  return minutes <= 60 ? t('inMinutes', { count: minutes }) : t('next');
}

export function NextLesson({ lesson }: { lesson: Lesson }) {
  const { t } = useTranslation('lessons');
  const navigation = useNavigation();
  const styles = useStyles();
  const formats = useDateFormats();
  const today = useToday();
  const nearness = useNearness(lesson);
  const { name, detail } = useLessonLabels([lesson])(lesson);
  const isToday = today.from <= lesson.startAt && lesson.startAt < today.to;
  const day = isToday ? t('home.today') : formats.day(lesson.startAt);

  return (
    <Card style={styles.card}>
      <Row wrap gap="lg" align="flex-end">
        <Stack gap="xs" align="flex-start" style={useCell(260, 100)}>
          <Badge tone="live" label={nearness} />
          <Heading variant="title" numberOfLines={2}>
            {name}
          </Heading>
          <Text variant="strong">{dotted(day, timesOf(lesson, formats))}</Text>
          <Text numberOfLines={2}>
            {dotted(detail, t(lesson.withCall ? 'withCall' : 'inPerson'))}
          </Text>
        </Stack>
        <Row wrap justify="center" style={useCell(220)}>
          <Stack style={useCell(110)}>
            <EnterButton lesson={lesson} />
          </Stack>
          <Button
            variant="plain"
            label={t('home.details')}
            onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
          />
        </Row>
      </Row>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { backgroundColor: colors.accentTint },
}));
