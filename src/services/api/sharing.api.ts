import { inviteCodeSchema } from '@/domain/sharing/inviteCode';
import { memberPath, memberSchema } from '@/domain/sharing/member';

export const activeCodesOf = (boardId: string) =>
  ({
    collection: 'inviteCodes',
    schema: inviteCodeSchema,
    where: [
      ['boardId', '==', boardId],
      ['active', '==', true],
    ],
  }) as const;

export const membershipOf = (boardId: string, uid: string) => ({
  document: memberPath(boardId, uid),
  schema: memberSchema,
});
