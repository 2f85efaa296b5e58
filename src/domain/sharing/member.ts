import * as z from 'zod';
import { documentId, instant } from '../fields';
import { boardPath, scopeSchema } from './board';

/** A `teacher` runs the board, even as its admin or a mere owner; a `colleague` only looks. */
export const boardRole = z.enum(['teacher', 'colleague', 'student', 'parent', 'guest']);
export type BoardRole = z.infer<typeof boardRole>;

/** `boards/{boardId}/members/{uid}`, written only by functions. */
export const memberSchema = z.object({
  uid: documentId,
  boardId: documentId,
  name: z.string(),
  role: boardRole,
  scope: scopeSchema,
  /** What the membership rests on. It ends when that does. */
  via: z.enum(['owner', 'admin', 'team', 'family', 'code']),
  /** For staff, the practice whose team they must still be on. */
  practiceId: documentId.nullable(),
  /** Names the code that let them in, without giving it away to other members. */
  inviteId: documentId.nullable(),
  /** When that code let them in. They read no chat from before. */
  joinedAt: instant.optional(),
});

export type Member = z.infer<typeof memberSchema>;

/** Begins the uid of everyone who joined without an account. firestore.rules has it too. */
export const GUEST_PREFIX = 'guest-';

export const membersPath = (boardId: string) => `${boardPath(boardId)}/members`;
export const memberPath = (boardId: string, uid: string) => `${membersPath(boardId)}/${uid}`;

export const isTeacher = ({ role }: { role: BoardRole }) => role === 'teacher';

/** Those whose scope the teacher sets, and whom the teacher can remove. */
export const isPupil = ({ role }: { role: BoardRole }) => role === 'student' || role === 'guest';
