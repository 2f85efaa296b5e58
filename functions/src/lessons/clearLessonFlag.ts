import * as contracts from '@/domain/lessons/contracts';
import { lessonPath } from '@/domain/lessons/lesson';
import { db } from '../lib/admin';
import { implement } from '../lib/implement';
import { requireOwnLesson } from '../lib/staff';

export const clearLessonFlag = implement(
  contracts.clearLessonFlag,
  async ({ lessonId }, { uid }) => {
    await requireOwnLesson(uid, lessonId);
    await db.doc(lessonPath(lessonId)).update({ flag: null });
  },
);
