import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { space, Text, themedStyles, Touchable, useTheme } from '@/design-system';
import { useDateFormats } from '@/state/session';
import type { CalendarDays } from '../hooks/useCalendarDays';
import { longDayOf } from '../labels';
import { lookOf } from '../looks';
import { DayNumber } from './DayButton';

const MOST_LINES = 3;

interface MonthCellProps {
  date: string;
  days: CalendarDays;
  now: Date;
  isToday: boolean;
  chosen: boolean;
  faint: boolean;
  onPress: () => void;
}

/** A day of a wide month, which names its first few lessons. */
export function MonthCell({ days, now, onPress, ...day }: MonthCellProps) {
  const { t } = useTranslation('calendar');
  const styles = useStyles();
  const { colors } = useTheme();
  const formats = useDateFormats();
  const all = days.on(day.date);
  const named = all.length > MOST_LINES ? all.slice(0, MOST_LINES - 1) : all;

  return (
    <Touchable
      aria-label={t('day', { day: longDayOf(day.date), count: all.length })}
      onPress={onPress}
      style={styles.cell}
    >
      <View style={styles.number}>
        <DayNumber {...day} />
      </View>
      {named.map(({ lesson }) => {
        const { fill, ink } = lookOf(lesson, now);
        return (
          <View key={lesson.id} style={[styles.line, { backgroundColor: colors[fill] }]}>
            <Text variant="tiny" color={ink} numberOfLines={1}>
              {formats.time(lesson.startAt)} {days.labelOf(lesson).name}
            </Text>
          </View>
        );
      })}
      {all.length > named.length && (
        <Text variant="tiny" color="muted" style={styles.line}>
          {t('more', { count: all.length - named.length })}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  cell: {
    flex: 1,
    minWidth: 0,
    minHeight: 104,
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  number: { alignItems: 'center' },
  line: { borderRadius: space.xs, paddingHorizontal: space.xs, paddingVertical: 1 },
}));
