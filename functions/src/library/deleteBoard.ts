import { AppError } from '@/domain/errors';
import * as contracts from '@/domain/library/contracts';
import { requireBoardAccess } from '../boards/access';
import { destroyBoard } from './destroyBoard';
import { db } from '../lib/admin';
import { implement } from '../lib/implement';

async function hasOpenLesson(boardId: string): Promise<boolean> {
  const lessons = await db
    .collection('lessons')
    .where('boardId', '==', boardId)
    .where('state', 'in', ['scheduled', 'live'])
    .limit(1)
    .get();
  return !lessons.empty;
}

export const deleteBoard = implement(
  contracts.deleteBoard,
  async ({ boardId }, caller) => {
    const { board, grant } = await requireBoardAccess(boardId, caller, 'teach');
    const onlyCovers = board.ownerId !== caller.uid && grant.via !== 'admin';
    if (onlyCovers) throw new AppError('notAllowed');
    if (await hasOpenLesson(boardId)) throw new AppError('boardInUse');
    await destroyBoard(boardId);
  },
  { timeoutSeconds: 540 },
);
