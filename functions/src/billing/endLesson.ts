import * as contracts from '@/domain/billing/contracts';
import { faultOf } from '@/domain/billing/span';
import { AppError } from '@/domain/errors';
import { implement } from '../lib/implement';
import { assertMayChange, requireStaff } from '../lib/staff';
import { completeLesson } from './completeLesson';

export const endLesson = implement(
  contracts.endLesson,
  async ({ lessonId, ...ending }, { uid }) => {
    const completed = await completeLesson(lessonId, async (lesson, transaction) => {
      assertMayChange(await requireStaff(uid, lesson.practiceId, transaction), [lesson.teacherId]);
      if (lesson.state === 'completed') return null;
      if (lesson.state !== (ending.outcome === 'logged' ? 'scheduled' : 'live')) {
        throw new AppError('cannotEndLesson');
      }
      const now = new Date();
      if (ending.outcome === 'mistake') {
        return { ...ending, startedAt: lesson.startedAt ?? now, endedAt: now, endedBy: uid };
      }
      const fault = faultOf(ending, lesson.startedAt, now);
      if (fault) throw new AppError(fault);
      return { ...ending, endedBy: uid };
    });
    return { alreadyEnded: !completed };
  },
);
