import { MINUTE_MS } from '../time';
import { byStart, type Lesson } from './lesson';

export const REMINDER_MINUTES = 15;

/** iOS keeps the soonest 64 pending notifications of an app, and drops the rest. */
export const MOST_REMINDERS = 60;

/** The reminders that are still to come, soonest first. */
export const remindersFor = (lessons: readonly Lesson[], now: Date) =>
  lessons
    .filter(({ state }) => state === 'scheduled')
    .sort(byStart)
    .map((lesson) => ({
      lesson,
      at: new Date(lesson.startAt.getTime() - REMINDER_MINUTES * MINUTE_MS),
    }))
    .filter(({ at }) => at > now)
    .slice(0, MOST_REMINDERS);
