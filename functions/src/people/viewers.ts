import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from 'firebase-admin/firestore';
import { lessonPath, lessonSchema } from '@/domain/lessons/lesson';
import { profilePath } from '@/domain/accounts/profile';
import { contactSchema } from '@/domain/people/contact';
import { changeBoard } from '../boards/people';
import { studentsIn, studentsOf, viewersOf } from '../lessons/students';
import { db } from '../lib/admin';
import { listRows } from '../lib/documents';
import { finishAll } from '../lib/finishAll';
import { defineFollowUp } from '../lib/followUps';
import { requireContact } from '../lib/rows';

const withStudent = (collection: string, studentId: string) =>
  db.collection(collection).where('studentIds', 'array-contains', studentId);

async function refreshLessons(transaction: Transaction, studentId: string) {
  const lessons = await listRows(lessonSchema, withStudent('lessons', studentId), transaction);
  const students = await studentsIn(lessons, transaction);
  for (const lesson of lessons) {
    const viewerIds = viewersOf(studentsOf(lesson, students));
    if (isDeepStrictEqual(viewerIds, lesson.viewerIds)) continue;
    transaction.update(db.doc(lessonPath(lesson.id)), { viewerIds });
  }
}

async function refreshWrapUps(transaction: Transaction, studentId: string) {
  const { viewerIds } = await requireContact(studentId, transaction);
  const theirs = db.collection('wrapUps').where('studentId', '==', studentId);
  const { docs } = await transaction.get(theirs.select());
  for (const { ref } of docs) transaction.update(ref, { viewerIds });
}

async function refreshBoards(studentId: string) {
  const { docs } = await withStudent('boards', studentId).select().get();
  await finishAll(
    docs.map(({ id }) =>
      changeBoard(id, async (within, board) => ({ students: await studentsIn([board], within) })),
    ),
  );
}

async function noteParentOf(studentId: string) {
  const { userId } = await requireContact(studentId);
  if (!userId) return;
  const own = await listRows(
    contactSchema,
    db.collection('contacts').where('userId', '==', userId),
  );
  const parentId = viewersOf(own).find((id) => id !== userId) ?? null;
  await db.doc(profilePath(userId)).update({ parentId });
}

/** Brings all that copies a student's family in line with their contact. */
export const refreshViewers = defineFollowUp('viewers', (studentId) =>
  finishAll([
    db.runTransaction((transaction) => refreshLessons(transaction, studentId)),
    db.runTransaction((transaction) => refreshWrapUps(transaction, studentId)),
    refreshBoards(studentId),
    noteParentOf(studentId),
  ]),
);
