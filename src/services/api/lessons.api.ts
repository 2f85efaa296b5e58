import { lessonPath, lessonSchema, type Lesson } from '@/domain/lessons/lesson';
import type { Staff } from '@/domain/organisation/staff';
import { boardSchema, type Board } from '@/domain/sharing/board';
import type { TimeRange } from '@/domain/time';
import type { Filter, ListSource } from '../firebase/database';
import { staffScope } from './scope';

/** Whose lessons a query is about. */
export type LessonScope = readonly Filter[];

export const taughtBy = (practiceId: string, teacherId: string): LessonScope => [
  ['practiceId', '==', practiceId],
  ['teacherId', '==', teacherId],
];

/** A student's own lessons, or those of a parent's children, with every tutor. */
export const attendedBy = (uid: string): LessonScope => [['viewerIds', 'array-contains', uid]];

/** All that a member of staff may see: the team's for a centre's admin, else their own. */
export const visibleTo = (staff: Staff): LessonScope => staffScope(staff, 'teacherId');

export const teacherOrTeam = (staff: Staff, teacherId: string | null): LessonScope =>
  teacherId ? taughtBy(staff.practice.id, teacherId) : visibleTo(staff);

export const withStudent = (staff: Staff, studentId: string): LessonScope => [
  ...visibleTo(staff),
  ['studentIds', 'array-contains', studentId],
];

export const inState = (scope: LessonScope, ...states: Lesson['state'][]): LessonScope => [
  ...scope,
  ['state', 'in', states],
];

const lessons = (
  where: LessonScope,
  order: 'asc' | 'desc',
  limit?: number,
): ListSource<Lesson> => ({
  collection: 'lessons',
  schema: lessonSchema,
  where,
  orderBy: [['startAt', order]],
  limit,
});

export const lessonById = (lessonId: string) => ({
  document: lessonPath(lessonId),
  schema: lessonSchema,
});

export const lessonsBetween = (scope: LessonScope, { from, to }: TimeRange, limit?: number) =>
  lessons([...scope, ['startAt', '>=', from], ['startAt', '<', to]], 'asc', limit);

/** Soonest first. */
export const lessonsFrom = (scope: LessonScope, from: Date, limit?: number) =>
  lessons([...scope, ['startAt', '>=', from]], 'asc', limit);

/** Latest first. */
export const lessonsBefore = (scope: LessonScope, before: Date, limit?: number) =>
  lessons([...scope, ['startAt', '<', before]], 'desc', limit);

export const cancellable = (scope: LessonScope, range: TimeRange) =>
  lessonsBetween(inState(scope, 'scheduled'), range);

export const liveLessons = (scope: LessonScope) => lessons(inState(scope, 'live'), 'asc', 10);

export const lastTaught = (scope: LessonScope) =>
  lessons(inState(scope, 'live', 'completed'), 'desc', 1);

export const flaggedLessons = (scope: LessonScope, limit: number) =>
  lessons([...scope, ['flag', 'in', ['overran', 'neverMet']]], 'desc', limit);

/** This lesson and the later ones of its series that are still to be taught. */
export const restOfSeries = (staff: Staff, { seriesId, startAt }: Lesson) =>
  lessonsFrom(inState([...visibleTo(staff), ['seriesId', '==', seriesId]], 'scheduled'), startAt);

export const notebookOf = (scope: readonly Filter[], studentId: string): ListSource<Board> => ({
  collection: 'boards',
  schema: boardSchema,
  where: [...scope, ['notebookOf', '==', studentId]],
  limit: 1,
});
