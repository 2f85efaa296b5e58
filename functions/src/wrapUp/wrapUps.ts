import type { Transaction } from 'firebase-admin/firestore';
import { AppError } from '@/domain/errors';
import { wrapUpSchema } from '@/domain/wrapUp/wrapUp';
import { db } from '../lib/admin';
import { listRows } from '../lib/documents';
import { requireOwnLesson } from '../lib/staff';

export const wrapUpsOf = (lessonId: string, within?: Transaction) =>
  listRows(wrapUpSchema, db.collection('wrapUps').where('lessonId', '==', lessonId), within);

export async function requireTaughtLesson(uid: string, lessonId: string, within?: Transaction) {
  const lesson = await requireOwnLesson(uid, lessonId, within);
  if (lesson.state !== 'completed') throw new AppError('wrapUpTooEarly');
  return lesson;
}
