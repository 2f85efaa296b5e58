import { clashesWith } from '@/domain/lessons/clashes';
import type { Lesson } from '@/domain/lessons/lesson';
import { seesTeam } from '@/domain/organisation/staff';
import { dateOf, daysRange, shiftDate, weekStart, type TimeRange } from '@/domain/time';
import { lessonsBetween, taughtBy, withStudent } from '@/services/api/lessons.api';
import { useLessons } from '@/services/api/useLessons';
import { useStaff } from '@/state/session';

export interface Plan extends Pick<Lesson, 'teacherId' | 'studentIds' | 'plannedMinutes'> {
  starts: readonly Date[];
  /** The lessons that the plan is about, which cannot clash with it. */
  isOwn: (lesson: Lesson) => boolean;
}

/** Whole weeks and a day each side, so that one query serves a whole term's bookings. */
function weeksAround(first: Date, last: Date): TimeRange {
  const monday = (moment: Date) => weekStart(dateOf(moment, 'UTC'));
  return daysRange(shiftDate(monday(first), -1), shiftDate(monday(last), 7), 'UTC');
}

/** What the teacher already has at these times and, for an admin, what the students have. */
export function useClashes({ teacherId, studentIds, plannedMinutes, starts, isOwn }: Plan) {
  const staff = useStaff();
  const [first, last] = [starts[0], starts.at(-1)];
  const range = first && last ? weeksAround(first, last) : null;
  const scopes = [
    taughtBy(staff.practice.id, teacherId),
    ...(seesTeam(staff) ? studentIds.map((id) => withStudent(staff, id)) : []),
  ];
  const { arrived } = useLessons(...scopes.map((scope) => range && lessonsBetween(scope, range)));
  return clashesWith(
    starts.map((startAt) => ({ startAt, plannedMinutes })),
    arrived.filter((lesson) => !isOwn(lesson)),
  );
}
