import type { Transaction } from 'firebase-admin/firestore';
import { liveLessonsPath } from '@/domain/call/liveLesson';
import type { Lesson } from '@/domain/lessons/lesson';
import { db } from '../lib/admin';

const noticeOf = ({ id, boardId }: Lesson) => db.doc(`${liveLessonsPath(boardId)}/${id}`);

/** Tells everyone on a lesson's board that it is under way, which offers them its call. */
export function announceLive(transaction: Transaction, lesson: Lesson): void {
  transaction.set(noticeOf(lesson), { withCall: lesson.withCall });
}

/** Tells them that it is over, which ends the call. */
export function announceEnded(transaction: Transaction, lesson: Lesson): void {
  transaction.delete(noticeOf(lesson));
}
