import { plannedEndOf, type Lesson } from '@/domain/lessons/lesson';
import { dateFormatsIn, type DateFormats } from '@/services/i18n/dates';

export const timesOf = (lesson: Lesson, { time }: DateFormats) =>
  `${time(lesson.startAt)} – ${time(plannedEndOf(lesson))}`;

/** What a clock in another zone shows at that moment, or null if it shows the same. */
export function timeElsewhere(moment: Date, here: string, there: string): string | null {
  const shown = dateFormatsIn(there).dayAndTime(moment);
  return shown === dateFormatsIn(here).dayAndTime(moment) ? null : shown;
}
