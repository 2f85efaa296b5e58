import * as z from 'zod';
import { instant, requiredText } from '../fields';
import { boardPath } from '../sharing/board';

/** firestore.rules has the same figure. */
export const LONGEST_MESSAGE = 1000;

export const chatPath = (boardId: string) => `${boardPath(boardId)}/chat`;

export const chatText = requiredText(LONGEST_MESSAGE);

/** `boards/{boardId}/chat/{id}`. The sweep deletes a message after a day. */
export const chatMessageSchema = z.object({
  id: z.string(),
  uid: z.string(),
  text: z.string(),
  sentAt: instant,
  hasPendingWrites: z.boolean(),
});

export type ChatMessage = z.infer<typeof chatMessageSchema>;
