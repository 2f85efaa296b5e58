import { lessonPath, lessonSchema } from '@/domain/lessons/lesson';
import { refreshStudentBoards } from '../boards/people';
import { db } from '../lib/admin';
import { listRows } from '../lib/documents';
import { studentsIn, studentsOf, viewersOf } from './students';

/** Brings a student's lessons and boards in line with their contact, once that has been saved. */
export async function refreshViewers(studentId: string): Promise<void> {
  await db.runTransaction(async (transaction) => {
    const attended = db.collection('lessons').where('studentIds', 'array-contains', studentId);
    const lessons = await listRows(lessonSchema, attended, transaction);
    const students = await studentsIn(lessons, transaction);
    for (const lesson of lessons) {
      const viewerIds = viewersOf(studentsOf(lesson, students));
      transaction.update(db.doc(lessonPath(lesson.id)), { viewerIds });
    }
  });
  await refreshStudentBoards(studentId);
}
