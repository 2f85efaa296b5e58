import * as z from 'zod';
import { contract } from '../contract';
import { documentId, failsWith, instant } from '../fields';
import { scopeSchema } from './board';
import { inviteCodeSchema, typedCode } from './inviteCode';

const guestName = z
  .string()
  .trim()
  .min(1, failsWith('required'))
  .max(40, failsWith('guestNameTooLong'));

export const joinWithCode = contract({
  name: 'joinWithCode',
  audience: 'anyone',
  input: z.object({ code: typedCode, displayName: guestName }),
  output: z.object({
    boardId: documentId,
    lessonId: documentId.nullable(),
    /** Null for someone signed in, who keeps their account. */
    token: z.string().nullable(),
  }),
});

/** Makes the caller a member if they are entitled to be, and takes, renews or frees their seat. */
export const enterBoard = contract({
  name: 'enterBoard',
  audience: 'participant',
  input: z.object({ boardId: documentId, seat: z.enum(['take', 'leave', 'none']) }),
  output: z.object({ now: instant }),
});

export const createInviteCode = contract({
  name: 'createInviteCode',
  audience: 'account',
  input: z.object({
    inviteId: documentId,
    boardId: documentId,
    lessonId: documentId.nullable().default(null),
    /** Only a notebook's code can last the term. A lesson's code follows its lesson instead. */
    lasts: z.enum(['day', 'term']).default('day'),
  }),
  output: inviteCodeSchema,
});

export const revokeInviteCode = contract({
  name: 'revokeInviteCode',
  audience: 'account',
  input: z.object({ code: typedCode }),
  output: z.null(),
});

export const setScope = contract({
  name: 'setScope',
  audience: 'account',
  /** A null `uid` means every student and guest, and those who join later. */
  input: z.object({ boardId: documentId, uid: documentId.nullable(), scope: scopeSchema }),
  output: z.null(),
});

export const removeParticipant = contract({
  name: 'removeParticipant',
  audience: 'account',
  input: z.object({ boardId: documentId, uid: documentId }),
  output: z.null(),
});
