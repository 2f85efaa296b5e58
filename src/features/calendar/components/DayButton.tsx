import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  largeText,
  radius,
  Row,
  size,
  space,
  Text,
  themedStyles,
  Touchable,
} from '@/design-system';
import { dayOfMonth } from '@/domain/time';
import { longDayOf, weekdayOf } from '../labels';

const MOST_DOTS = 4;

interface DayNumberProps {
  date: string;
  isToday: boolean;
  chosen?: boolean;
  /** A day of the month before or after. */
  faint?: boolean;
}

export function DayNumber({ date, isToday, chosen, faint }: DayNumberProps) {
  const styles = useStyles();
  const ordinary = faint ? 'muted' : 'text';
  return (
    <View style={[styles.disc, isToday && styles.today, chosen && styles.chosen]}>
      <Text
        variant={faint ? 'body' : 'strong'}
        color={chosen ? 'onPrimary' : isToday ? 'onAccent' : ordinary}
        maxFontSizeMultiplier={largeText.pinned}
      >
        {dayOfMonth(date)}
      </Text>
    </View>
  );
}

interface DayButtonProps extends DayNumberProps {
  lessonCount: number;
  withWeekday?: boolean;
  withDots?: boolean;
  onPress: () => void;
}

export function DayButton({ lessonCount, withWeekday, withDots, onPress, ...day }: DayButtonProps) {
  const { t } = useTranslation('calendar');
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('day', { day: longDayOf(day.date), count: lessonCount })}
      onPress={onPress}
      style={styles.button}
    >
      {withWeekday && (
        <Text variant="tiny" color="muted" maxFontSizeMultiplier={largeText.pinned}>
          {weekdayOf(day.date)}
        </Text>
      )}
      <DayNumber {...day} />
      {withDots && (
        <Row style={styles.dots}>
          {Array.from({ length: Math.min(lessonCount, MOST_DOTS) }, (_, dot) => (
            <View key={dot} style={styles.dot} />
          ))}
        </Row>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: { flex: 1, minHeight: size.target, alignItems: 'center', paddingVertical: space.xs },
  disc: {
    width: 32,
    height: 32,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  today: { backgroundColor: colors.accent },
  chosen: { backgroundColor: colors.primary },
  dots: { height: space.sm, gap: 2 },
  dot: { width: 4, height: 4, borderRadius: radius.pill, backgroundColor: colors.primary },
}));
