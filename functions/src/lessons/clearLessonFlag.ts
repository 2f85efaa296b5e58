import * as contracts from '@/domain/lessons/contracts';
import { lessonPath, lessonSchema } from '@/domain/lessons/lesson';
import { db } from '../lib/admin';
import { requireRow } from '../lib/documents';
import { implement } from '../lib/implement';
import { assertMayChange, requireStaff } from '../lib/staff';

export const clearLessonFlag = implement(
  contracts.clearLessonFlag,
  async ({ lessonId }, { uid }) => {
    const { practiceId, teacherId } = await requireRow(lessonSchema, lessonPath(lessonId));
    assertMayChange(await requireStaff(uid, practiceId), [teacherId]);
    await db.doc(lessonPath(lessonId)).update({ flag: null });
  },
);
