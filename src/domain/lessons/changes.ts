import { dateOf, daysBetween, instantAt, shiftDate, wallClockOf } from '../time';
import type { LessonChanges } from './contracts';
import type { Lesson } from './lesson';

/** Gives the rest of a series the weekday and the wall-clock time that `first` is moving to. */
function movedWith(first: Lesson, startAt: Date, lesson: Lesson) {
  const { timezone } = first;
  const usualDate = (one: Lesson) => one.seriesDate ?? dateOf(one.startAt, timezone);
  const { date, time } = wallClockOf(startAt, timezone);
  const seriesDate = shiftDate(usualDate(lesson), daysBetween(usualDate(first), date));
  return { seriesDate, startAt: instantAt({ date: seriesDate, time }, timezone) };
}

/** A lesson with the changes made to it alone or, given `first`, to that one and all following. */
export function withChanges(lesson: Lesson, changes: LessonChanges, first?: Lesson): Lesson {
  const moved = first && changes.startAt && movedWith(first, changes.startAt, lesson);
  return { ...lesson, ...changes, ...moved, revision: lesson.revision + 1 };
}

export const wasMoved = (before: Lesson, after: Lesson) =>
  before.startAt.getTime() !== after.startAt.getTime() ||
  before.plannedMinutes !== after.plannedMinutes;
