import { AppError } from '@/domain/errors';
import * as contracts from '@/domain/sharing/contracts';
import { db } from '../lib/admin';
import { implement } from '../lib/implement';
import { requireBoardAccess } from './access';
import { closeCode, codesOfBoard, listCodes } from './codes';
import { dismiss, findMember } from './members';
import { noteRemoval } from './removals';

export const removeParticipant = implement(
  contracts.removeParticipant,
  ({ boardId, uid }, caller) =>
    db.runTransaction(async (transaction) => {
      await requireBoardAccess(boardId, caller, 'teach', transaction);
      const member = await findMember(boardId, uid, transaction);
      if (!member) return;
      if (member.via !== 'code' && member.via !== 'family') throw new AppError('notAllowed');
      // A guest has no account, so could otherwise come straight back under another name.
      const codes = await listCodes(codesOfBoard(boardId), transaction);
      for (const code of codes) if (code.inviteId === member.inviteId) closeCode(transaction, code);
      noteRemoval(transaction, boardId, uid);
      dismiss(transaction, member);
    }),
);
