import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  largeText,
  radius,
  space,
  Text,
  Touchable,
  typography,
  useTextScale,
  useTheme,
} from '@/design-system';
import { standingOf, type Lesson } from '@/domain/lessons/lesson';
import { timesOf, type LessonLabel } from '@/features/lessons';
import { dotted } from '@/services/i18n/dotted';
import { useDateFormats } from '@/state/session';
import { lookOf } from '../looks';

const PADDING = 3;
/** Below this width there is room for a name only. */
const NARROW = 72;

interface LessonBlockProps {
  lesson: Lesson;
  label: LessonLabel;
  now: Date;
  width: number;
  height: number;
  onLongPress?: () => void;
}

export function LessonBlock({ lesson, label, now, width, height, onLongPress }: LessonBlockProps) {
  const { t } = useTranslation('lessons');
  const navigation = useNavigation();
  const formats = useDateFormats();
  const { colors } = useTheme();
  const { fill, edge, ink } = lookOf(lesson, now);
  const times = timesOf(lesson, formats);
  const standing = t(`standing.${standingOf(lesson, now)}`);
  const narrow = width < NARROW;
  const lineHeight = typography.tiny.lineHeight * Math.min(useTextScale(), largeText.pinned);
  const room = Math.max(1, Math.floor((height - 2 * PADDING) / lineHeight));
  const lines = narrow ? label.name.split(' ', 2) : [label.name, times, label.detail];

  return (
    <Touchable
      aria-label={dotted(label.name, label.detail, formats.day(lesson.startAt), times, standing)}
      onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
      onLongPress={onLongPress}
      style={[
        styles.block,
        narrow && styles.narrow,
        { width, height, backgroundColor: colors[fill], borderLeftColor: colors[edge] },
      ]}
    >
      {lines.slice(0, room).map((line, row) => (
        <Text
          key={row}
          variant="tiny"
          color={ink}
          numberOfLines={1}
          maxFontSizeMultiplier={largeText.pinned}
          style={[row > 0 && styles.quiet, lesson.state === 'cancelled' && styles.struck]}
        >
          {line}
        </Text>
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  block: {
    overflow: 'hidden',
    borderRadius: radius.sm,
    borderLeftWidth: 3,
    paddingVertical: PADDING,
    paddingLeft: space.xs + 2,
    paddingRight: 2,
  },
  narrow: { borderLeftWidth: 2, paddingLeft: 2, paddingRight: 0 },
  quiet: { fontFamily: typography.body.fontFamily },
  struck: { textDecorationLine: 'line-through' },
});
