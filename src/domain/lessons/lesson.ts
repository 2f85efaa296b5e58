import * as z from 'zod';
import { documentId, instant } from '../fields';
import { MINUTE_MS } from '../time';

export const lessonKind = z.enum(['lesson', 'meeting']);

/** `lessons/{id}`. Classmates' families read it, so it holds no rates and no students' names. */
export const lessonSchema = z.object({
  id: documentId,
  practiceId: documentId,
  teacherId: documentId,
  teacherName: z.string(),
  studentIds: z.array(documentId),
  /** The logins of its students and their parents. */
  viewerIds: z.array(documentId),
  kind: lessonKind,
  title: z.string(),
  startAt: instant,
  plannedMinutes: z.int(),
  /** The zone whose wall-clock time it was booked in, and which its series keeps. */
  timezone: z.string().default('UTC'),
  boardId: documentId,
  templateId: documentId.nullable().default(null),
  /** Its board is its one student's notebook. */
  inNotebook: z.boolean().default(false),
  /** Null bills each student at their own rate. */
  packageId: documentId.nullable(),
  /** False for a lesson taught in person, which only its teacher ends. */
  withCall: z.boolean(),
  seriesId: documentId.nullable(),
  /** Its day in the pattern of its series, which stays when it alone is moved. */
  seriesDate: z.string().nullable().default(null),
  /** Counts moves and cancellations, so that a family's calendar app keeps the newest. */
  revision: z.int().default(0),
  state: z.enum(['scheduled', 'live', 'completed', 'cancelled']),
  startedAt: instant.nullable(),
  endedAt: instant.nullable(),
  /** Why the sweep wants its teacher to check the record, until they have. */
  flag: z.enum(['overran', 'neverMet']).nullable().default(null),
});

export type Lesson = z.infer<typeof lessonSchema>;

export const lessonPath = (lessonId: string) => `lessons/${lessonId}`;

export const plannedEndOf = (lesson: Pick<Lesson, 'startAt' | 'plannedMinutes'>) =>
  new Date(lesson.startAt.getTime() + lesson.plannedMinutes * MINUTE_MS);

/** Its time has passed, and nobody started it. */
export const isMissed = (lesson: Lesson, now: Date) =>
  lesson.state === 'scheduled' && plannedEndOf(lesson) <= now;

/** Under way, or still to come. */
export const isAhead = (lesson: Lesson, now: Date) =>
  lesson.state === 'live' || (lesson.state === 'scheduled' && !isMissed(lesson, now));

export const byStart = (one: Lesson, other: Lesson) =>
  one.startAt.getTime() - other.startAt.getTime();

/** Its state as people are shown it. */
export type Standing = Lesson['state'] | 'missed';

export const standingOf = (lesson: Lesson, now: Date): Standing =>
  isMissed(lesson, now) ? 'missed' : lesson.state;
