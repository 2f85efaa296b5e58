import { randomInt } from 'node:crypto';
import { AppError } from '@/domain/errors';
import { isShareable, type Board } from '@/domain/sharing/board';
import * as contracts from '@/domain/sharing/contracts';
import {
  CODE_ALPHABET,
  CODE_LENGTH,
  CODE_LIFE_MS,
  inviteCodePath,
  lessonCodeExpiry,
  type InviteCode,
} from '@/domain/sharing/inviteCode';
import { db } from '../lib/admin';
import { implement } from '../lib/implement';
import { findLesson } from '../lib/rows';
import { requireBoardAccess } from './access';
import { codesOfBoard, listCodes, revokeCode } from './codes';

const MOST_A_BOARD = 20;

const randomCode = () =>
  Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join(
    '',
  );

/** A code follows its board's lesson, unless that is long over or the board is a notebook. */
async function lessonTerms(board: Board, lessonId: string | null, now: Date) {
  const lesson = lessonId && !board.notebookOf && (await findLesson(lessonId));
  if (!lesson || lesson.boardId !== board.id || lesson.state === 'cancelled') return null;
  const expiresAt = lessonCodeExpiry(lesson, now);
  return expiresAt > now ? { lessonId, expiresAt } : null;
}

export const createInviteCode = implement(contracts.createInviteCode, async (input, caller) => {
  const { inviteId, boardId } = input;
  const { board } = await requireBoardAccess(boardId, caller, 'teach');
  if (!isShareable(board)) throw new AppError('boardNotShareable');

  const now = new Date();
  const fresh: InviteCode = {
    code: randomCode(),
    inviteId,
    boardId,
    lessonId: null,
    studentId: board.notebookOf,
    practiceId: board.practiceId,
    createdBy: caller.uid,
    createdAt: now,
    expiresAt: new Date(now.getTime() + CODE_LIFE_MS[board.notebookOf ? input.lasts : 'day']),
    revoked: false,
    formerTeacherIds: [],
    closed: false,
    active: true,
    ...(await lessonTerms(board, input.lessonId ?? board.lessonId, now)),
  };

  const { code, others } = await db.runTransaction(async (transaction) => {
    const active = await listCodes(codesOfBoard(boardId), transaction);
    const made = active.find((each) => each.inviteId === inviteId);
    if (made) return { code: made, others: active.filter((each) => each !== made) };
    if (active.length >= MOST_A_BOARD) throw new AppError('tooManyCodes', { most: MOST_A_BOARD });
    transaction.create(db.doc(inviteCodePath(fresh.code)), fresh);
    return { code: fresh, others: active };
  });

  // A notebook has only ever one code: its student's own.
  if (board.notebookOf) await Promise.all(others.map(revokeCode));
  return code;
});
