import * as contracts from '@/domain/call/contracts';
import { AppError } from '@/domain/errors';
import { lessonPath } from '@/domain/lessons/lesson';
import { db } from '../lib/admin';
import { implement } from '../lib/implement';
import { requireOwnLesson } from '../lib/staff';
import { announceLive } from './liveLesson';

export const carryOnWithoutCall = implement(contracts.carryOnWithoutCall, ({ lessonId }, { uid }) =>
  db.runTransaction(async (transaction) => {
    const lesson = await requireOwnLesson(uid, lessonId, transaction);
    if (lesson.state !== 'live') throw new AppError('lessonNotUnderWay');
    transaction.update(db.doc(lessonPath(lessonId)), { withCall: false });
    announceLive(transaction, { ...lesson, withCall: false });
  }),
);
