import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { useNow, useToday } from '@/components/useNow';
import {
  Card,
  largeText,
  Row,
  space,
  Stack,
  Text,
  TextScaleLimit,
  useCell,
  useWideWindow,
} from '@/design-system';
import { daysOfWeek } from '@/domain/lessons/period';
import { monthOfDate } from '@/domain/time';
import { useMayScheduleFor } from '../hooks/useMayScheduleFor';
import { weekdayOf } from '../labels';
import type { ViewProps } from '../view';
import { DayAgenda } from './DayAgenda';
import { DayButton } from './DayButton';
import { MonthCell } from './MonthCell';

/** The month, with the chosen day's lessons beside it or below it. */
export function MonthView(props: ViewProps) {
  const { period, weeks, days, teacherId, swipe, onChange } = props;
  const navigation = useNavigation();
  const maySchedule = useMayScheduleFor()(teacherId);
  const wide = useWideWindow();
  const [now, today] = [useNow(), useToday()];

  // A wide month's empty cell is an empty slot. On a phone it only turns the list below it.
  function choose(date: string) {
    onChange({ view: 'month', date });
    const isFree = !days.loading && days.on(date).length === 0;
    if (wide && isFree && maySchedule) navigation.navigate('ScheduleLesson', { date, teacherId });
  }

  function cellOf(date: string) {
    const day = {
      date,
      isToday: date === today.date,
      chosen: date === period.date,
      faint: monthOfDate(date) !== monthOfDate(period.date),
      onPress: () => choose(date),
    };
    return wide ? (
      <MonthCell key={date} {...day} days={days} now={now} />
    ) : (
      <DayButton key={date} {...day} withDots lessonCount={days.on(date).length} />
    );
  }

  return (
    <ScrollView tabIndex={0} style={styles.scroller}>
      <Row wrap gap="lg" align="flex-start" style={styles.content}>
        <TextScaleLimit value={largeText.pinned}>
          <Card gap="none" style={styles.month} {...swipe}>
            <Row gap="none" aria-hidden>
              {daysOfWeek(weeks[0] ?? period.date).map((date) => (
                <Text key={date} variant="tiny" color="muted" align="center" style={styles.weekday}>
                  {weekdayOf(date)}
                </Text>
              ))}
            </Row>
            {weeks.map((week) => (
              <Row key={week} gap="none" align="stretch">
                {daysOfWeek(week).map(cellOf)}
              </Row>
            ))}
          </Card>
        </TextScaleLimit>
        <Stack style={useCell(300)}>
          <DayAgenda {...props} />
        </Stack>
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Reaches past the column, so that the cards' shadows are not cut off.
  scroller: { marginHorizontal: -space.lg },
  content: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  month: { flexGrow: 100, flexShrink: 1, flexBasis: 600, padding: space.sm, userSelect: 'none' },
  weekday: { flex: 1, paddingVertical: space.sm },
});
