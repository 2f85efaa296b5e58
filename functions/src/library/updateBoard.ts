import { AppError } from '@/domain/errors';
import * as contracts from '@/domain/library/contracts';
import { boardPath, type Board } from '@/domain/sharing/board';
import { requireBoardAccess } from '../boards/access';
import { renameBoard } from '../boards/people';
import { db } from '../lib/admin';
import { implement } from '../lib/implement';
import { assertManagesTeam, requireStaff } from '../lib/staff';

async function share({ id, isTemplate, practiceId }: Board, uid: string, sharedWithTeam: boolean) {
  if (!isTemplate || !practiceId) throw new AppError('notAllowed');
  assertManagesTeam(await requireStaff(uid, practiceId));
  await db.doc(boardPath(id)).update({ sharedWithTeam });
}

async function finishUpload({ id }: Board) {
  await db.doc(boardPath(id)).update({ listing: 'listed', updatedAt: new Date() });
}

export const updateBoard = implement(contracts.updateBoard, async (input, caller) => {
  const { board } = await requireBoardAccess(input.boardId, caller, 'teach');
  switch (input.change) {
    case 'rename':
      return renameBoard(board.id, input.title);
    case 'share':
      return share(board, caller.uid, input.sharedWithTeam);
    case 'finishUpload':
      return finishUpload(board);
  }
});
