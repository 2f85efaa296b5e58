import * as contracts from '@/domain/call/contracts';
import { AppError } from '@/domain/errors';
import { lessonPath, lessonSchema } from '@/domain/lessons/lesson';
import { db } from '../lib/admin';
import { requireRow } from '../lib/documents';
import { implement } from '../lib/implement';
import { assertMayChange, requireStaff } from '../lib/staff';
import { announceLive } from './liveLesson';

export const carryOnWithoutCall = implement(contracts.carryOnWithoutCall, ({ lessonId }, { uid }) =>
  db.runTransaction(async (transaction) => {
    const lesson = await requireRow(lessonSchema, lessonPath(lessonId), transaction);
    assertMayChange(await requireStaff(uid, lesson.practiceId, transaction), [lesson.teacherId]);
    if (lesson.state !== 'live') throw new AppError('lessonNotUnderWay');
    transaction.update(db.doc(lessonPath(lessonId)), { withCall: false });
    announceLive(transaction, { ...lesson, withCall: false });
  }),
);
