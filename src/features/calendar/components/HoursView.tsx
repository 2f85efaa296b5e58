import { useToday } from '@/components/useNow';
import {
  Card,
  Divider,
  largeText,
  Row,
  space,
  Text,
  themedStyles,
  useWideWindow,
} from '@/design-system';
import type { Stretch } from '@/domain/lessons/dayLayout';
import { daysOfWeek } from '@/domain/lessons/period';
import type { ViewProps } from '../view';
import { DayButton } from './DayButton';
import { GUTTER } from './HourLines';
import { TimeGrid, type Column } from './TimeGrid';

const HOUR_HEIGHT = 60;
/** On a phone's day, each half hour is large enough for a thumb. */
const THUMB_HOUR_HEIGHT = 88;

/** A column for each teacher who has a lesson that day. */
function teacherColumns(date: string, stretches: readonly Stretch[]): Column[] {
  const names = new Map(stretches.map(({ lesson }) => [lesson.teacherId, lesson.teacherName]));
  return [...names]
    .sort(([, one], [, other]) => one.localeCompare(other))
    .map(([teacherId, teacherName]) => ({
      date,
      teacherId,
      teacherName,
      stretches: stretches.filter(({ lesson }) => lesson.teacherId === teacherId),
    }));
}

/** A day or a week, hour by hour, under a strip of that week's days. */
export function HoursView({ period, weeks, days, teacherId, swipe, onChange }: ViewProps) {
  const styles = useStyles();
  const wide = useWideWindow();
  const today = useToday();
  const week = weeks.flatMap(daysOfWeek);
  const oneDay = period.view === 'day';
  const team = oneDay && wide ? teacherColumns(period.date, days.on(period.date)) : [];
  const dates = oneDay ? [period.date] : week;
  const columns =
    team.length > 1 ? team : dates.map((date) => ({ date, teacherId, stretches: days.on(date) }));

  return (
    <Card grow gap="none" style={styles.card} {...swipe}>
      <Row gap="none" style={[styles.strip, !oneDay && styles.overColumns]}>
        {week.map((date, weekday) => (
          <DayButton
            key={weekday}
            date={date}
            withWeekday
            withDots={oneDay}
            isToday={date === today.date}
            chosen={oneDay && date === period.date}
            lessonCount={days.on(date).length}
            onPress={() => onChange({ view: 'day', date })}
          />
        ))}
      </Row>
      <Divider />
      {team.length > 1 && (
        <Row gap="none" style={[styles.overColumns, styles.teachers]}>
          {team.map((column) => (
            <Text
              key={column.teacherId}
              variant="tiny"
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={largeText.pinned}
              style={styles.teacher}
            >
              {column.teacherName}
            </Text>
          ))}
        </Row>
      )}
      <TimeGrid
        columns={columns}
        days={days}
        hourHeight={oneDay && !wide ? THUMB_HOUR_HEIGHT : HOUR_HEIGHT}
      />
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { padding: 0, marginBottom: space.lg, overflow: 'hidden', userSelect: 'none' },
  strip: { paddingTop: space.xs },
  overColumns: { paddingLeft: GUTTER },
  teachers: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  teacher: { flex: 1, padding: space.sm },
}));
