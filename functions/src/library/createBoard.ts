import { AppError } from '@/domain/errors';
import * as contracts from '@/domain/library/contracts';
import { boardPath, type Board } from '@/domain/sharing/board';
import { requireBoardAccess } from '../boards/access';
import { createBoards } from './newBoards';
import { db } from '../lib/admin';
import { implement, type Caller } from '../lib/implement';
import { requireBoard } from '../lib/rows';
import { requireStaff } from '../lib/staff';
import { copyAssets } from '../media/copyAssets';
import { requireCopyable } from './templates';

/** A copy stays where its source is, so that a centre's boards cannot be carried out of it. */
async function requirePersonalBoard(caller: Caller, boardId: string): Promise<Board> {
  const { board } = await requireBoardAccess(boardId, caller, 'teach');
  if (board.practiceId) throw new AppError('notAllowed');
  return board;
}

async function copyThumbnail({ id, thumbnailPath }: Board, copyId: string) {
  if (!thumbnailPath || (await requireBoard(copyId)).thumbnailPath) return;
  const missing = await copyAssets(id, copyId, [thumbnailPath]);
  if (missing.length === 0) await db.doc(boardPath(copyId)).update({ thumbnailPath });
}

export const createBoard = implement(
  contracts.createBoard,
  async ({ boardId, title, practiceId, kind, sourceId }, caller) => {
    const staff = practiceId ? await requireStaff(caller.uid, practiceId) : null;
    if (kind === 'template' && !staff) throw new AppError('notAllowed');
    const source =
      sourceId &&
      (await (staff ? requireCopyable(staff, sourceId) : requirePersonalBoard(caller, sourceId)));

    const board = { id: boardId, ownerId: caller.uid, practiceId, title };
    const listing = kind === 'upload' ? 'uploading' : 'listed';
    await createBoards([{ ...board, listing, isTemplate: kind === 'template' }], sourceId);
    if (source) await copyThumbnail(source, boardId);
  },
  { memory: '1GiB' },
);
