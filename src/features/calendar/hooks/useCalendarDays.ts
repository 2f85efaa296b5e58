import { useMemo } from 'react';
import { stretchesByDay, type Stretch } from '@/domain/lessons/dayLayout';
import { daysRange, shiftDate } from '@/domain/time';
import { useLessonLabels } from '@/features/lessons';
import { lessonsBetween, type LessonScope } from '@/services/api/lessons.api';
import { useLessons } from '@/services/api/useLessons';
import { useDateFormats } from '@/state/session';

export type CalendarDays = ReturnType<typeof useCalendarDays>;

const FREE: Stretch[] = [];

/**
 * Lessons are watched a week at a time, so all three views share their queries. A single week
 * brings its neighbours, which makes the next step instant.
 */
export function useCalendarDays(scope: LessonScope | null, weeks: string[], cancelled: boolean) {
  const { timeZone } = useDateFormats();
  const sourceOf = (week: string) =>
    scope && lessonsBetween(scope, daysRange(week, shiftDate(week, 6), timeZone));
  const withNeighbours = (week: string) => [week, shiftDate(week, 7), shiftDate(week, -7)];

  const { data, error, refetch } = useLessons(...weeks.map(sourceOf));
  const watched = weeks.length === 1 ? weeks.flatMap(withNeighbours) : weeks;
  const { arrived } = useLessons(...watched.map(sourceOf));
  const labelOf = useLessonLabels(arrived);

  const byDay = useMemo(() => {
    const shown = arrived.filter(({ state }) => cancelled || state !== 'cancelled');
    return stretchesByDay(shown, timeZone);
  }, [arrived, cancelled, timeZone]);

  const on = (date: string) => byDay.get(date) ?? FREE;
  return { on, labelOf, loading: !data && !error, error, refetch };
}
