import * as contracts from '@/domain/wrapUp/contracts';
import { wrapUpPath, wrapUpSchema } from '@/domain/wrapUp/wrapUp';
import { AppError } from '@/domain/errors';
import { db } from '../lib/admin';
import { requireRow } from '../lib/documents';
import { implement } from '../lib/implement';
import { assertMayChange, requireStaff } from '../lib/staff';

export const markHomework = implement(contracts.markHomework, ({ wrapUpId, done }, caller) =>
  db.runTransaction(async (transaction) => {
    const path = wrapUpPath(wrapUpId);
    const wrapUp = await requireRow(wrapUpSchema, path, transaction);
    const inFamily = caller.emailVerified && wrapUp.viewerIds.includes(caller.uid);
    if (!inFamily) {
      const staff = await requireStaff(caller.uid, wrapUp.practiceId, transaction);
      assertMayChange(staff, [wrapUp.teacherId]);
    }
    if (!wrapUp.homework) throw new AppError('notFound');
    if (done === (wrapUp.doneAt !== null)) return;
    const now = new Date();
    transaction.update(db.doc(path), { doneAt: done ? now : null, homeworkAt: now });
  }),
);
