import { DAY_MINUTES, instantAt, MINUTE_MS, shiftDate, wallClockOf } from '../time';
import type { Lesson } from './lesson';

/** A shorter lesson is still drawn this long, so that it can be read and tapped. */
const SHORTEST_DRAWN = 25;

/** The part of a lesson that falls on one day, in minutes after midnight on the wall clock. */
export interface Stretch {
  lesson: Lesson;
  from: number;
  to: number;
}

export interface PlacedStretch extends Stretch {
  lane: number;
  lanes: number;
}

export const minutesOf = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

export const timeAt = (minutes: number) =>
  [Math.floor(minutes / 60), minutes % 60].map((part) => String(part).padStart(2, '0')).join(':');

/** Each day's stretches, by date. A lesson that passes midnight appears on both of its days. */
export function stretchesByDay(lessons: readonly Lesson[], timeZone: string) {
  const days = new Map<string, Stretch[]>();
  const add = (date: string, stretch: Stretch) =>
    days.set(date, [...(days.get(date) ?? []), stretch]);
  for (const lesson of lessons) {
    const { date, time } = wallClockOf(lesson.startAt, timeZone);
    const from = minutesOf(time);
    const to = from + lesson.plannedMinutes;
    add(date, { lesson, from, to: Math.min(to, DAY_MINUTES) });
    if (to > DAY_MINUTES) add(shiftDate(date, 1), { lesson, from: 0, to: to - DAY_MINUTES });
  }
  return days;
}

function drawnAtLeast({ lesson, from, to }: Stretch): Stretch {
  const start = Math.min(from, DAY_MINUTES - SHORTEST_DRAWN);
  return { lesson, from: start, to: Math.max(to, start + SHORTEST_DRAWN) };
}

/** Puts overlapping stretches side by side. Each run of overlaps shares the width equally. */
export function sideBySide(stretches: readonly Stretch[]): PlacedStretch[] {
  const inOrder = stretches.map(drawnAtLeast).sort((a, b) => a.from - b.from || b.to - a.to);
  let laneEnds: number[] = [];
  return inOrder
    .map((stretch) => {
      if (laneEnds.every((end) => end <= stretch.from)) laneEnds = [];
      const free = laneEnds.findIndex((end) => end <= stretch.from);
      const lane = free === -1 ? laneEnds.length : free;
      laneEnds[lane] = stretch.to;
      return { stretch, lane, run: laneEnds };
    })
    .map(({ stretch, lane, run }) => ({ ...stretch, lane, lanes: run.length }));
}

/** Where a lesson starts once dragged over the grid, whose days and hours are the wall clock's. */
export function draggedStart(lesson: Lesson, days: number, minutes: number, timeZone: string) {
  const onTheWall = instantAt(wallClockOf(lesson.startAt, timeZone), 'UTC').getTime();
  const dragged = new Date(onTheWall + (days * DAY_MINUTES + minutes) * MINUTE_MS);
  return instantAt(wallClockOf(dragged, 'UTC'), timeZone);
}
