import * as z from 'zod';
import { overruns, spanFrom } from '../billing/span';
import { boardPath } from '../sharing/board';
import { MINUTE_MS, type TimeRange } from '../time';

export const liveLessonsPath = (boardId: string) => `${boardPath(boardId)}/liveLessons`;

/**
 * `boards/{boardId}/liveLessons/{lessonId}`, there from Start to End. It is all that a guest, who
 * cannot read the lesson, learns of it.
 */
export const liveLessonSchema = z.object({ id: z.string(), withCall: z.boolean() });

export const LONGEST_EMPTY_MS = 10 * MINUTE_MS;

/** When the sweep may complete a lesson, unless someone joins its call first. */
export const emptyDeadline = (startedAt: Date, lastHeartbeat = startedAt) =>
  new Date(Math.max(startedAt.getTime(), lastHeartbeat.getTime()) + LONGEST_EMPTY_MS);

/** How a lesson that everyone left is recorded. The wait is never billed. */
export function endingWhenLeft(
  startedAt: Date,
  plannedMinutes: number,
  together: TimeRange | null,
) {
  if (!together) return { startedAt, endedAt: startedAt, outcome: 'neverMet' } as const;
  const taught = { startedAt, endedAt: together.to };
  return overruns(taught, plannedMinutes)
    ? ({ ...spanFrom(startedAt, plannedMinutes), outcome: 'overran' } as const)
    : ({ ...taught, outcome: 'leftCall' } as const);
}
