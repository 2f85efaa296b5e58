import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/components/useNow';
import { ListCard, ListRow, radius, space, Stack, Text, themedStyles } from '@/design-system';
import { standingOf, type Lesson } from '@/domain/lessons/lesson';
import { dateOf, dayOfMonth } from '@/domain/time';
import { dotted } from '@/services/i18n/dotted';
import { useAccount, useDateFormats } from '@/state/session';
import { useLessonLabels } from '../hooks/useLessonLabels';
import { timesOf } from '../wording';
import { StandingBadge } from './StandingBadge';

function Hour({ lesson }: { lesson: Lesson }) {
  const { t } = useTranslation('lessons');
  const styles = useStyles();
  return (
    <Stack gap="none" style={styles.hour}>
      <Text variant="strong">{useDateFormats().time(lesson.startAt)}</Text>
      <Text variant="caption" color="muted">
        {t('minutes', { count: lesson.plannedMinutes })}
      </Text>
    </Stack>
  );
}

function DateTile({ lesson }: { lesson: Lesson }) {
  const { shortMonth, timeZone } = useDateFormats();
  return (
    <Stack gap="none" align="center" style={useStyles().tile}>
      <Text variant="heading">{dayOfMonth(dateOf(lesson.startAt, timeZone))}</Text>
      <Text variant="tiny" color="muted">
        {shortMonth(lesson.startAt)}
      </Text>
    </Stack>
  );
}

interface LessonRowProps {
  lesson: Lesson;
  /** For a list whose heading already names the day. */
  hideDay?: boolean;
  /** For a list of one student's lessons, which need not repeat the name. */
  byTitle?: boolean;
  /** Takes the place of the line under the name. */
  note?: string;
  /** Takes the place of the badge. */
  action?: ReactNode;
}

export function LessonRow({ lesson, hideDay, byTitle, note, action }: LessonRowProps) {
  const navigation = useNavigation();
  const formats = useDateFormats();
  const standing = standingOf(lesson, useNow());
  const { uid, staff } = useAccount();
  const label = useLessonLabels([lesson])(lesson);
  const colleague = staff !== null && lesson.teacherId !== uid && lesson.teacherName;
  const { name, detail } = byTitle ? { name: lesson.title, detail: colleague } : label;
  const when = !hideDay && `${formats.weekday(lesson.startAt)} ${timesOf(lesson, formats)}`;
  const badge = standing === 'scheduled' ? undefined : <StandingBadge standing={standing} />;
  return (
    <ListRow
      title={name}
      subtitle={note ?? dotted(when, detail)}
      brief={!note}
      leading={hideDay ? <Hour lesson={lesson} /> : <DateTile lesson={lesson} />}
      trailing={action ? undefined : badge}
      action={action}
      onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
    />
  );
}

type LessonListProps = Pick<LessonRowProps, 'hideDay' | 'byTitle'> & { lessons: readonly Lesson[] };

export function LessonList({ lessons, ...row }: LessonListProps) {
  return (
    <ListCard>
      {lessons.map((lesson) => (
        <LessonRow key={lesson.id} lesson={lesson} {...row} />
      ))}
    </ListCard>
  );
}

const useStyles = themedStyles((colors) => ({
  hour: { minWidth: 56 },
  tile: {
    minWidth: 48,
    padding: space.xs,
    borderRadius: radius.field,
    backgroundColor: colors.sunken,
  },
}));
