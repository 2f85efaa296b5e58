import * as z from 'zod';

/**
 * Records and entries are named after what caused them, so nothing can happen twice. No id that a
 * client chooses contains the tilde that joins the parts.
 */
export const ledgerId = z.string().regex(/^[A-Za-z0-9][\w:~-]{0,699}$/);

export const joinIds = (...parts: string[]) => parts.join('~');

export const recordIdOf = (lessonId: string, studentId: string) => joinIds(lessonId, studentId);
export const balanceIdOf = (accountId: string, currency: string) => joinIds(accountId, currency);
