import { boardPath, boardSchema, isTaughtBy, type Board } from '@/domain/sharing/board';
import type { Member } from '@/domain/sharing/member';
import { searchKeysOf } from '@/domain/library/searchKeys';
import { contactPath, contactSchema, type Contact } from '@/domain/people/contact';
import { db } from '../lib/admin';
import { findRow, listRows } from '../lib/documents';
import { dismiss, listMembers, membersOf } from './members';

export type BoardStudent = Pick<Contact, 'id' | 'userId' | 'viewerIds'>;

export const studentFields = (students: readonly BoardStudent[]) => ({
  studentIds: students.map(({ id }) => id),
  studentLoginIds: students.flatMap(({ userId }) => userId ?? []),
  viewerIds: [...new Set(students.flatMap(({ viewerIds }) => viewerIds))],
});

export function familyRoleOf(board: Board, uid: string) {
  if (board.studentLoginIds.includes(uid)) return 'student';
  return board.viewerIds.includes(uid) ? 'parent' : null;
}

function hasLostPlace({ uid, via, role }: Member, board: Board): boolean {
  if (via === 'family') return familyRoleOf(board, uid) !== role;
  return via === 'owner' && !isTaughtBy(board, uid);
}

type BoardChange = Partial<Pick<Board, 'ownerId' | 'coverIds' | 'title' | 'lessonId'>> & {
  students?: readonly BoardStudent[];
};

/** Gives a board another teacher, students, title or lesson. Whoever has lost their place leaves. */
export function changeBoard(boardId: string, { students, ...change }: BoardChange): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const board = await findRow(boardSchema, boardPath(boardId), transaction);
    if (!board) return;
    const members = await listMembers(membersOf(boardId), transaction);
    const fields = {
      ...change,
      ...(students && studentFields(students)),
      ...(change.title && { searchKeys: searchKeysOf(change.title) }),
    };
    transaction.update(db.doc(boardPath(boardId)), fields);
    members
      .filter((member) => hasLostPlace(member, { ...board, ...fields }))
      .forEach((member) => dismiss(transaction, member));
  });
}

/** Brings every board of a student in line with their contact's logins, once that is saved. */
export async function refreshStudentBoards(studentId: string): Promise<void> {
  const theirs = db.collection('boards').where('studentIds', 'array-contains', studentId);
  const boards = await listRows(boardSchema, theirs);
  const ids = [...new Set(boards.flatMap(({ studentIds }) => studentIds))];
  const contacts = await Promise.all(ids.map((id) => findRow(contactSchema, contactPath(id))));
  await Promise.all(
    boards.map(({ id, studentIds }) =>
      changeBoard(id, {
        students: studentIds.flatMap((each) => contacts[ids.indexOf(each)] ?? []),
      }),
    ),
  );
}
