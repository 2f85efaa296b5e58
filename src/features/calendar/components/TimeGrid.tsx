import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useNow } from '@/components/useNow';
import { themedStyles } from '@/design-system';
import { minutesOf, sideBySide, type Stretch } from '@/domain/lessons/dayLayout';
import { DAY_MINUTES, wallClockOf } from '@/domain/time';
import { MoveDialog, type Move } from '@/features/lessons';
import { dotted } from '@/services/i18n/dotted';
import { useDateFormats } from '@/state/session';
import type { CalendarDays } from '../hooks/useCalendarDays';
import { useMayScheduleFor } from '../hooks/useMayScheduleFor';
import { longDayOf } from '../labels';
import { FreeSlots } from './FreeSlots';
import { GUTTER, HourLines } from './HourLines';
import { PlacedLesson, type Grid } from './PlacedLesson';

const MORNING = 9 * 60;
/** How much of the time before the first lesson is in view. */
const LEAD_MINUTES = 45;

export interface Column {
  date: string;
  teacherId?: string;
  teacherName?: string;
  stretches: readonly Stretch[];
}

interface TimeGridProps {
  columns: readonly Column[];
  days: CalendarDays;
  hourHeight: number;
}

/** Brings the first lesson into view each time that other days are shown. */
function useScrollToFirst(columns: readonly Column[], minuteHeight: number, ready: boolean) {
  const scroller = useRef<ScrollView>(null);
  const scrolled = useRef(false);
  const scroll = useEffectEvent(() => {
    const starts = columns.flatMap(({ stretches }) => stretches.map(({ from }) => from));
    if (starts.length === 0 && scrolled.current) return;
    const first = starts.length > 0 ? Math.min(...starts) : MORNING;
    const y = Math.max(0, first - LEAD_MINUTES) * minuteHeight;
    scroller.current?.scrollTo({ y, animated: false });
    scrolled.current = true;
  });
  const shown = columns.map(({ date }) => date).join();
  useEffect(() => {
    if (ready) scroll();
  }, [shown, minuteHeight, ready]);
  return scroller;
}

export function TimeGrid({ columns, days, hourHeight }: TimeGridProps) {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const styles = useStyles();
  const mayScheduleFor = useMayScheduleFor();
  const now = useNow();
  const clock = wallClockOf(now, useDateFormats().timeZone);
  const [width, setWidth] = useState(0);
  const [lifted, setLifted] = useState(false);
  const [move, setMove] = useState<Move | null>(null);
  const minuteHeight = hourHeight / 60;
  const scroller = useScrollToFirst(columns, minuteHeight, width > 0 && !days.loading);

  const grid: Grid = {
    now,
    minuteHeight,
    columnWidth: width / columns.length,
    days: columns[0]?.date === columns.at(-1)?.date ? 0 : columns.length,
    onLifted: setLifted,
    onMove: setMove,
  };

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      scrollEnabled={!lifted}
      showsVerticalScrollIndicator={false}
    >
      <HourLines minuteHeight={minuteHeight} />
      <View
        style={[styles.columns, { height: DAY_MINUTES * minuteHeight }]}
        // A screen that another one covers is laid out with no width.
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      >
        {columns.map(({ date, teacherId, teacherName }, column) => (
          <View key={column} style={styles.column}>
            {mayScheduleFor(teacherId) && (
              <FreeSlots
                label={dotted(t('scheduleOn', { day: longDayOf(date) }), teacherName)}
                minuteHeight={minuteHeight}
                onPick={(time) => navigation.navigate('ScheduleLesson', { date, time, teacherId })}
              />
            )}
            {date === clock.date && (
              <View style={[styles.now, { top: minutesOf(clock.time) * minuteHeight }]} />
            )}
          </View>
        ))}
        {width > 0 &&
          columns.flatMap(({ stretches }, column) =>
            sideBySide(stretches).map((stretch) => (
              <PlacedLesson
                key={`${column} ${stretch.lesson.id}`}
                label={days.labelOf(stretch.lesson)}
                {...{ stretch, column, grid }}
              />
            )),
          )}
      </View>
      {move && <MoveDialog {...move} onClose={() => setMove(null)} />}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  columns: { flexDirection: 'row', marginLeft: GUTTER },
  column: { flex: 1, borderLeftWidth: 1, borderLeftColor: colors.divider },
  now: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 2,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));
