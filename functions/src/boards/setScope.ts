import { AppError } from '@/domain/errors';
import { boardPath } from '@/domain/sharing/board';
import * as contracts from '@/domain/sharing/contracts';
import { isPupil, memberPath } from '@/domain/sharing/member';
import { db } from '../lib/admin';
import { implement } from '../lib/implement';
import { requireBoardAccess } from './access';
import { listMembers, membersOf } from './members';

export const setScope = implement(contracts.setScope, ({ boardId, uid, scope }, caller) =>
  db.runTransaction(async (transaction) => {
    await requireBoardAccess(boardId, caller, 'teach', transaction);
    const chosen = uid ? membersOf(boardId).where('uid', '==', uid) : membersOf(boardId);
    const pupils = (await listMembers(chosen, transaction)).filter(isPupil);
    if (uid && pupils.length === 0) throw new AppError('notFound');
    for (const pupil of pupils)
      transaction.update(db.doc(memberPath(boardId, pupil.uid)), { scope });
    if (!uid) transaction.update(db.doc(boardPath(boardId)), { defaultScope: scope });
  }),
);
