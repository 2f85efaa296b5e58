import type { Transaction } from 'firebase-admin/firestore';
import { lessonSchema, type Lesson } from '@/domain/lessons/lesson';
import { HOUR_MS } from '@/domain/time';
import { changeBoard } from '../boards/people';
import { db } from '../lib/admin';
import { listRows } from '../lib/documents';
import { finishAll } from '../lib/finishAll';
import { defineFollowUp } from '../lib/followUps';
import { requireContact } from '../lib/rows';
import { adminsOf } from '../lib/teamAdmins';
import { findNotebook } from './notebook';

/** A teacher's device makes the wrap-up's PDF from the notebook, after End. */
const WRAP_UP_MS = HOUR_MS;

async function teachingIn(boardId: string, within: Transaction) {
  const lessons = db.collection('lessons').where('boardId', '==', boardId);
  const current = [
    lessons.where('state', 'in', ['scheduled', 'live']),
    lessons.where('endedAt', '>', new Date(Date.now() - WRAP_UP_MS)),
  ];
  const found = await Promise.all(current.map((query) => listRows(lessonSchema, query, within)));
  return found.flat().map(({ teacherId }) => teacherId);
}

async function shareNotebook(studentId: string): Promise<void> {
  const notebook = await findNotebook(studentId);
  if (!notebook) return;
  await changeBoard(notebook.id, async (within, board) => {
    const student = await requireContact(studentId, within);
    const { teacherIds, practiceId } = student;
    const keepers = teacherIds.length > 0 ? teacherIds : await adminsOf(practiceId, within);
    const ownerId = keepers.find((id) => id === board.ownerId) ?? keepers[0] ?? board.ownerId;
    const teachers = new Set([...teacherIds, ...(await teachingIn(board.id, within))]);
    return { ownerId, coverIds: [...teachers].filter((id) => id !== ownerId), students: [student] };
  });
}

/**
 * Keeps each student's notebook with their own teachers, or else with an admin, and open to a cover
 * teacher only while that one has a lesson in it to teach or wrap up.
 */
export const shareNotebooks = defineFollowUp('notebooks', (...studentIds) =>
  finishAll(studentIds.map(shareNotebook)),
);

/** Call this with lessons that are being booked, handed over or cancelled. */
export function shareNotebooksOf(transaction: Transaction, lessons: readonly Lesson[]): void {
  const studentIds = lessons.flatMap((lesson) => (lesson.inNotebook ? lesson.studentIds : []));
  shareNotebooks.after(transaction, [...new Set(studentIds)]);
}

/** Call this with a lesson that is ending. */
export function endCoverAfterWrapUp(transaction: Transaction, lesson: Lesson): void {
  if (lesson.inNotebook) shareNotebooks.later(transaction, lesson.studentIds, WRAP_UP_MS);
}
