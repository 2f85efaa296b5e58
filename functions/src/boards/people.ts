import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from 'firebase-admin/firestore';
import { boardPath, isTaughtBy, type Board } from '@/domain/sharing/board';
import type { Member } from '@/domain/sharing/member';
import { searchKeysOf } from '@/domain/library/searchKeys';
import type { Contact } from '@/domain/people/contact';
import { viewersOf } from '../lessons/students';
import { db } from '../lib/admin';
import { findBoard } from '../lib/rows';
import { closeCode, codesOfBoard, listCodes, noteFormerTeachers } from './codes';
import { dismiss, listMembers, membersOf } from './members';

export type BoardStudent = Pick<Contact, 'id' | 'userId' | 'viewerIds'>;

export const studentFields = (students: readonly BoardStudent[]) => ({
  studentIds: students.map(({ id }) => id),
  studentLoginIds: students.flatMap(({ userId }) => userId ?? []),
  viewerIds: viewersOf(students),
});

export function familyRoleOf(board: Board, uid: string) {
  if (board.studentLoginIds.includes(uid)) return 'student';
  return board.viewerIds.includes(uid) ? 'parent' : null;
}

function hasLostPlace({ uid, via, role }: Member, board: Board): boolean {
  if (via === 'family') return familyRoleOf(board, uid) !== role;
  return via === 'owner' && !isTaughtBy(board, uid);
}

/**
 * A notebook's code joins as its student, so a former teacher could use it unseen. A lesson's has
 * been sent to students who have yet to join, so it stays open while that teacher is on the team.
 */
async function guardCodes(before: Board, after: Board, transaction: Transaction) {
  const former = [before.ownerId, ...before.coverIds].filter((uid) => !isTaughtBy(after, uid));
  if (former.length === 0) return;
  for (const code of await listCodes(codesOfBoard(before.id), transaction)) {
    if (before.notebookOf) closeCode(transaction, code);
    else noteFormerTeachers(transaction, code, former);
  }
}

type BoardChange = Partial<Pick<Board, 'ownerId' | 'coverIds' | 'title'>> & {
  students?: readonly BoardStudent[];
};

/**
 * Gives a board other teachers, students or a title, and whoever has lost their place leaves.
 * `decide` reads in the same transaction, so a slow call cannot put back someone just removed.
 */
export function changeBoard(
  boardId: string,
  decide: (within: Transaction, board: Board) => BoardChange | Promise<BoardChange>,
): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const board = await findBoard(boardId, transaction);
    if (!board) return;
    const { students, ...change } = await decide(transaction, board);
    const fields = { ...change, ...(students && studentFields(students)) };
    const changed = { ...board, ...fields };
    if (isDeepStrictEqual(changed, board)) return;

    const members = await listMembers(membersOf(boardId), transaction);
    await guardCodes(board, changed, transaction);
    const searchKeys = searchKeysOf(changed.title);
    transaction.update(db.doc(boardPath(boardId)), { ...fields, searchKeys });
    for (const member of members) if (hasLostPlace(member, changed)) dismiss(transaction, member);
  });
}

export const renameBoard = (boardId: string, title: string) =>
  changeBoard(boardId, () => ({ title }));
