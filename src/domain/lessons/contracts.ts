import * as z from 'zod';
import { contract } from '../contract';
import { documentId, failsWith, instant, localTime, timeZoneName, title } from '../fields';
import { contactSchema } from '../people/contact';
import { daysBetween } from '../time';
import { lessonKind } from './lesson';
import { lessonDate, LONGEST_SERIES_DAYS, repeatSchema } from './series';

/** A board has 20 seats, and one is the teacher's. */
const MOST_STUDENTS = 19;
const LONGEST_LESSON_MINUTES = 8 * 60;
const MOST_CANCELLED_AT_ONCE = 500;
export const MOST_NAMED = 100;

const plannedMinutes = z.coerce
  .number<number | string>(failsWith('invalidDuration'))
  .int(failsWith('invalidDuration'))
  .min(5, failsWith('invalidDuration'))
  .max(LONGEST_LESSON_MINUTES, failsWith('invalidDuration'));

const studentIds = z
  .array(documentId)
  .max(MOST_STUDENTS, failsWith('tooManyStudents'))
  .overwrite((ids) => [...new Set(ids)]);

/** With `repeat`, `id` names the series and its first lesson. */
export const bookingSchema = z
  .object({
    id: documentId.max(64, failsWith('tooLong')),
    practiceId: documentId,
    teacherId: documentId,
    kind: lessonKind,
    title,
    studentIds,
    date: lessonDate,
    time: localTime,
    timezone: timeZoneName,
    plannedMinutes,
    templateId: documentId.nullable().default(null),
    packageId: documentId.nullable().default(null),
    withCall: z.boolean().default(true),
    inNotebook: z.boolean().default(false),
    repeat: repeatSchema.nullable().default(null),
  })
  .refine(({ kind, studentIds }) => kind === 'meeting' || studentIds.length > 0, {
    path: ['studentIds'],
    ...failsWith('studentRequired'),
  })
  .refine(({ date, repeat }) => !repeat || date <= repeat.until, {
    path: ['repeat', 'until'],
    ...failsWith('endsBeforeStart'),
  })
  .refine(
    ({ date, repeat }) => !(repeat && daysBetween(date, repeat.until) > LONGEST_SERIES_DAYS),
    {
      path: ['repeat', 'until'],
      ...failsWith('seriesTooLong'),
    },
  );

export type Booking = z.output<typeof bookingSchema>;

export const scheduleLesson = contract({
  name: 'scheduleLesson',
  audience: 'account',
  input: bookingSchema,
  output: z.object({ lessonIds: z.array(documentId), boardId: documentId }),
});

/** What is left out stays as it is, in each lesson that is changed. */
const changesSchema = z
  .object({
    teacherId: documentId,
    kind: lessonKind,
    title,
    studentIds,
    startAt: instant.refine(
      (moment) => lessonDate.safeParse(moment.toISOString().slice(0, 10)).success,
      failsWith('invalidDate'),
    ),
    plannedMinutes,
    packageId: documentId.nullable(),
    withCall: z.boolean(),
  })
  .partial();

export type LessonChanges = z.output<typeof changesSchema>;

export const changeLesson = contract({
  name: 'changeLesson',
  audience: 'account',
  input: z.object({
    lessonId: documentId,
    /** Also the later lessons of its series. */
    following: z.boolean().default(false),
    changes: changesSchema,
  }),
  output: z.null(),
});

export const cancelLessons = contract({
  name: 'cancelLessons',
  audience: 'account',
  input: z.object({
    practiceId: documentId,
    lessonIds: z
      .array(documentId)
      .min(1, failsWith('nothingToCancel'))
      .max(MOST_CANCELLED_AT_ONCE, failsWith('holidayTooLong')),
  }),
  output: z.null(),
});

export const clearLessonFlag = contract({
  name: 'clearLessonFlag',
  audience: 'account',
  input: z.object({ lessonId: documentId }),
  output: z.null(),
});

/** All that a teacher learns of students whom they teach only as cover. */
export const nameCoveredStudents = contract({
  name: 'nameCoveredStudents',
  audience: 'account',
  input: z.object({ practiceId: documentId, studentIds: z.array(documentId).max(MOST_NAMED) }),
  output: z.array(contactSchema.pick({ id: true, name: true, timezone: true })),
});
