import * as z from 'zod';
import { contract } from '../contract';
import { documentId, title } from '../fields';

export const createBoard = contract({
  name: 'createBoard',
  audience: 'account',
  input: z.object({
    boardId: documentId,
    title,
    /** Null for a student's or a parent's own board. */
    practiceId: documentId.nullable(),
    /** An upload stays out of every list until `finishUpload`. */
    kind: z.enum(['board', 'template', 'upload']).default('board'),
    /** A board or a template to copy. */
    sourceId: documentId.nullable().default(null),
  }),
  output: z.null(),
});

export const updateBoard = contract({
  name: 'updateBoard',
  audience: 'account',
  input: z.discriminatedUnion('change', [
    z.object({ boardId: documentId, change: z.literal('rename'), title }),
    z.object({ boardId: documentId, change: z.literal('share'), sharedWithTeam: z.boolean() }),
    z.object({ boardId: documentId, change: z.literal('finishUpload') }),
  ]),
  output: z.null(),
});

export const deleteBoard = contract({
  name: 'deleteBoard',
  audience: 'account',
  input: z.object({ boardId: documentId }),
  output: z.null(),
});
