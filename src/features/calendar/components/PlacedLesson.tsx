import { StyleSheet, View } from 'react-native';
import { radius, shadow } from '@/design-system';
import { draggedStart, type PlacedStretch } from '@/domain/lessons/dayLayout';
import { clamp } from '@/domain/numbers';
import { useMayRun, type LessonLabel, type Move } from '@/features/lessons';
import { useDateFormats } from '@/state/session';
import { useDrag, type Offset } from '../hooks/useDrag';
import { LessonBlock } from './LessonBlock';

const SNAP_MINUTES = 15;
const GAP = 2;

export interface Grid {
  now: Date;
  minuteHeight: number;
  columnWidth: number;
  /** How many columns there are when each is a day, and 0 when they all show the same one. */
  days: number;
  onLifted: (lifted: boolean) => void;
  onMove: (move: Move) => void;
}

interface PlacedLessonProps {
  stretch: PlacedStretch;
  column: number;
  label: LessonLabel;
  grid: Grid;
}

/** A lesson at its place in the grid. Whoever may change it can drag it to another. */
export function PlacedLesson({ stretch, column, label, grid }: PlacedLessonProps) {
  const { lesson, from, to, lane, lanes } = stretch;
  const { timeZone } = useDateFormats();
  const movable = useMayRun()(lesson) && lesson.state === 'scheduled';

  function landing({ dx, dy }: Offset) {
    const target = clamp(column + Math.round(dx / grid.columnWidth), 0, grid.days - 1);
    const days = grid.days > 0 ? target - column : 0;
    const minutes = Math.round(dy / grid.minuteHeight / SNAP_MINUTES) * SNAP_MINUTES;
    return { days, minutes, startAt: draggedStart(lesson, days, minutes, timeZone) };
  }

  const drag = useDrag((offset) => {
    const { days, minutes, startAt } = landing(offset);
    if (days !== 0 || minutes !== 0) grid.onMove({ lesson, startAt });
  }, grid.onLifted);

  const laneWidth = (grid.columnWidth - GAP) / lanes;
  const block = {
    label,
    now: grid.now,
    width: laneWidth - GAP,
    height: (to - from) * grid.minuteHeight - GAP,
  };
  const placeAt = ({ days = 0, minutes = 0 }) => ({
    left: (column + days) * grid.columnWidth + lane * laneWidth + GAP,
    top: (from + minutes) * grid.minuteHeight + GAP / 2,
  });
  const carried = drag.offset && landing(drag.offset);

  return (
    <>
      <View
        {...(movable && drag.handlers)}
        style={[styles.placed, placeAt({}), carried && styles.leftBehind]}
      >
        <LessonBlock {...block} lesson={lesson} onLongPress={movable ? drag.lift : undefined} />
      </View>
      {carried && (
        <View aria-hidden style={[styles.placed, styles.carried, placeAt(carried)]}>
          <LessonBlock {...block} lesson={{ ...lesson, startAt: carried.startAt }} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  placed: { position: 'absolute' },
  leftBehind: { opacity: 0.4 },
  carried: {
    zIndex: 1,
    borderRadius: radius.sm,
    boxShadow: shadow.floating,
    pointerEvents: 'none',
  },
});
