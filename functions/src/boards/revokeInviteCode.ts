import { AppError } from '@/domain/errors';
import * as contracts from '@/domain/sharing/contracts';
import { inviteCodePath, inviteCodeSchema } from '@/domain/sharing/inviteCode';
import { findRow } from '../lib/documents';
import { implement } from '../lib/implement';
import { requireBoardAccess } from './access';
import { revokeCode } from './codes';

export const revokeInviteCode = implement(contracts.revokeInviteCode, async (input, caller) => {
  const code = await findRow(inviteCodeSchema, inviteCodePath(input.code));
  // The same refusal as for someone else's code, or this would be a way to guess without a limit.
  if (!code) throw new AppError('notAllowed');
  await requireBoardAccess(code.boardId, caller, 'teach');
  await revokeCode(code);
});
