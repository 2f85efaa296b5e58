import { AppError } from '@/domain/errors';
import * as contracts from '@/domain/lessons/contracts';
import { lessonPath } from '@/domain/lessons/lesson';
import { revokeLessonCodes } from '../boards/codes';
import { db } from '../lib/admin';
import { runWithFollowUps } from '../lib/followUps';
import { implement } from '../lib/implement';
import { requireLesson } from '../lib/rows';
import { assertMayChange, requireStaff } from '../lib/staff';
import { SENDS_MAIL } from '../mail/send';
import { shareNotebooksOf } from './notebookAccess';
import { tellFamilies } from './tellFamilies';

/** One lesson, the rest of a series or a holiday: all of them are cancelled, or none. */
export const cancelLessons = implement(
  contracts.cancelLessons,
  async ({ practiceId, lessonIds }, { uid }) => {
    const updates = await runWithFollowUps(async (transaction) => {
      const staff = await requireStaff(uid, practiceId, transaction);
      const lessons = await Promise.all(
        [...new Set(lessonIds)].map((id) => requireLesson(id, transaction)),
      );
      revokeLessonCodes.after(transaction, lessonIds);
      shareNotebooksOf(transaction, lessons);
      return lessons.flatMap((before) => {
        if (before.practiceId !== practiceId) throw new AppError('notAllowed');
        assertMayChange(staff, [before.teacherId]);
        if (before.state === 'cancelled') return [];
        if (before.state !== 'scheduled') throw new AppError('lessonNotScheduled');
        const change = { state: 'cancelled', revision: before.revision + 1 } as const;
        transaction.update(db.doc(lessonPath(before.id)), change);
        return { before, after: { ...before, ...change } };
      });
    });

    await tellFamilies(updates);
  },
  SENDS_MAIL,
);
