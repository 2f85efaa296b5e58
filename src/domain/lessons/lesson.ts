import * as z from 'zod';
import { documentId, instant } from '../fields';

/** `lessons/{id}`. Classmates' families read it, so it holds no rates and no students' names. */
export const lessonSchema = z.object({
  id: documentId,
  practiceId: documentId,
  teacherId: documentId,
  teacherName: z.string(),
  studentIds: z.array(documentId),
  /** The logins of its students and their parents. */
  viewerIds: z.array(documentId),
  kind: z.enum(['lesson', 'meeting']),
  title: z.string(),
  startAt: instant,
  plannedMinutes: z.int(),
  boardId: documentId,
  /** Null bills each student at their own rate. */
  packageId: documentId.nullable(),
  /** False for a lesson taught in person, which only its teacher ends. */
  withCall: z.boolean(),
  seriesId: documentId.nullable(),
  state: z.enum(['scheduled', 'live', 'completed', 'cancelled']),
  startedAt: instant.nullable(),
  endedAt: instant.nullable(),
});

export type Lesson = z.infer<typeof lessonSchema>;
