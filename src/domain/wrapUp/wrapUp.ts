import * as z from 'zod';
import { profilePath } from '../accounts/profile';
import { ledgerId } from '../billing/ids';
import { documentId, instant, localDate } from '../fields';

/**
 * `wrapUps/{lessonId~studentId}`: what a family is told of a lesson. Unlike the record of the same
 * name it can change, and each student has their own, so nobody sees a classmate's progress.
 */
export const wrapUpSchema = z.object({
  id: ledgerId,
  practiceId: documentId,
  teacherId: documentId,
  lessonId: documentId,
  lessonTitle: z.string(),
  boardId: documentId,
  studentId: documentId,
  viewerIds: z.array(documentId),
  summary: z.string(),
  homework: z.string(),
  dueDate: localDate.nullable(),
  doneAt: instant.nullable(),
  /** When the homework was last set or marked. Null when there is none. */
  homeworkAt: instant.nullable(),
  /** The logins that have had their one e-mail. */
  mailedTo: z.array(documentId),
});

export type WrapUp = z.infer<typeof wrapUpSchema>;

export const wrapUpPath = (wrapUpId: string) => `wrapUps/${wrapUpId}`;

/** A parent of classmates gets one mail, which is noted on only one of their wrap-ups. */
export function areMailed(ofLesson: readonly WrapUp[]): boolean {
  const mailed = new Set(ofLesson.flatMap(({ mailedTo }) => mailedTo));
  return ofLesson.every(({ viewerIds }) => viewerIds.every((uid) => mailed.has(uid)));
}

/** `profiles/{uid}/lessonNotes/{lessonId}`: read by their author and nobody else. */
export const lessonNotesSchema = z.object({
  id: documentId,
  practiceId: documentId,
  text: z.string(),
});

export const lessonNotesPath = (uid: string) => `${profilePath(uid)}/lessonNotes`;
