import type { Transaction } from 'firebase-admin/firestore';
import { AppError } from '@/domain/errors';
import { lessonPath, lessonSchema } from '@/domain/lessons/lesson';
import { wrapUpSchema } from '@/domain/wrapUp/wrapUp';
import { db } from '../lib/admin';
import { listRows, requireRow } from '../lib/documents';
import { assertMayChange, requireStaff } from '../lib/staff';

export const wrapUpsOf = (lessonId: string, within?: Transaction) =>
  listRows(wrapUpSchema, db.collection('wrapUps').where('lessonId', '==', lessonId), within);

export async function requireTaughtLesson(uid: string, lessonId: string, within?: Transaction) {
  const lesson = await requireRow(lessonSchema, lessonPath(lessonId), within);
  assertMayChange(await requireStaff(uid, lesson.practiceId, within), [lesson.teacherId]);
  if (lesson.state !== 'completed') throw new AppError('wrapUpTooEarly');
  return lesson;
}
