import { wasMoved } from './changes';
import { plannedEndOf, type Lesson } from './lesson';

export interface LessonUpdate {
  /** Null for a new lesson. */
  before: Lesson | null;
  after: Lesson;
}

export type News = 'booked' | 'moved' | 'covered' | 'cancelled';

/** What an update means to the family of these students. Tidying up the past is no news. */
export function newsFor(
  studentIds: readonly string[],
  { before, after }: LessonUpdate,
  now: Date,
): News | null {
  const attend = (lesson: Lesson) =>
    lesson.state !== 'cancelled' && lesson.studentIds.some((id) => studentIds.includes(id));
  if ([before, after].every((lesson) => !lesson || plannedEndOf(lesson) <= now)) return null;
  if (!before || !attend(before)) return attend(after) ? 'booked' : null;
  if (!attend(after)) return 'cancelled';
  if (wasMoved(before, after)) return 'moved';
  return before.teacherId === after.teacherId ? null : 'covered';
}
