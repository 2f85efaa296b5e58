import {
  lessonNotesPath,
  lessonNotesSchema,
  wrapUpSchema,
  type WrapUp,
} from '@/domain/wrapUp/wrapUp';
import type { Filter, ListSource } from '../firebase/database';

/** Wrap-ups carry the fields that a lesson's scope asks about. */
const wrapUpsIn = (where: readonly Filter[]): ListSource<WrapUp> => ({
  collection: 'wrapUps',
  schema: wrapUpSchema,
  where,
});

export const wrapUpsOfLesson = (scope: readonly Filter[], lessonId: string) =>
  wrapUpsIn([...scope, ['lessonId', '==', lessonId]]);

/** The most recently set or marked first. */
export const latestHomework = (scope: readonly Filter[], limit: number): ListSource<WrapUp> => ({
  ...wrapUpsIn([...scope, ['homeworkAt', '!=', null]]),
  orderBy: [['homeworkAt', 'desc']],
  limit,
});

export const lessonNotesOf = (uid: string, lessonId: string) => ({
  document: `${lessonNotesPath(uid)}/${lessonId}`,
  schema: lessonNotesSchema,
});
