import { AppError } from '@/domain/errors';
import { assetIdsOf } from '@/domain/library/assetIds';
import { searchKeysOf } from '@/domain/library/searchKeys';
import { boardPath, type Board } from '@/domain/sharing/board';
import { editsPath } from '@/domain/sync/edit';
import { db } from '../lib/admin';
import type { Stored } from '../lib/documents';
import { findBoard } from '../lib/rows';
import { copyAssets } from '../media/copyAssets';
import { asNewElements, editsOf, readLiveElements } from '../boards/log';
import { studentFields, type BoardStudent } from '../boards/people';

type Needed = 'id' | 'ownerId' | 'practiceId' | 'title';
type Optional = 'isTemplate' | 'templateSourceId' | 'lessonId' | 'notebookOf' | 'listing';

type NewBoard = Pick<Board, Needed> &
  Partial<Pick<Board, Optional>> & { students?: readonly BoardStudent[] };

/** The fields of a blank board, for creating one inside another transaction. */
export function boardFields({ id: _id, students = [], ...board }: NewBoard) {
  const now = new Date();
  const fields: Stored<Board> = {
    coverIds: [],
    isTemplate: false,
    templateSourceId: null,
    sharedWithTeam: false,
    lessonId: null,
    notebookOf: null,
    listing: board.lessonId ? 'unused' : 'listed',
    defaultScope: 'own',
    version: 0,
    checkpoint: null,
    thumbnailPath: null,
    createdAt: now,
    updatedAt: now,
    ...studentFields(students),
    ...board,
  };
  return { ...fields, searchKeys: searchKeysOf(board.title) };
}

/** Reads and packs the source once, however many boards it then fills. */
async function fillerFrom(sourceId: string, authorId: string) {
  // Never the log itself, which holds erased answers and other students' work.
  const elements = asNewElements(await readLiveElements(sourceId), authorId);
  const edits = editsOf('copy', authorId, elements);
  return async (boardId: string) => {
    await copyAssets(sourceId, boardId, assetIdsOf(elements));
    for (const { id, fields } of edits) await db.doc(`${editsPath(boardId)}/${id}`).set(fields);
  };
}

async function isStillToMake({ id, ownerId, practiceId }: NewBoard): Promise<boolean> {
  const existing = await findBoard(id);
  if (!existing) return true;
  if (existing.ownerId === ownerId && existing.practiceId === practiceId) return false;
  throw new AppError('notAllowed');
}

/**
 * Makes boards for one owner, blank or as copies of what is on `sourceId`, to which the caller has
 * checked access. A board appears only once it is whole, and a retry leaves finished ones alone.
 */
export async function createBoards(
  boards: readonly NewBoard[],
  sourceId: string | null = null,
): Promise<void> {
  const wanted = await Promise.all(boards.map(isStillToMake));
  const missing = boards.filter((_, index) => wanted[index]);
  const fill = sourceId && missing[0] ? await fillerFrom(sourceId, missing[0].ownerId) : null;
  await Promise.all(
    missing.map(async (board) => {
      await fill?.(board.id);
      await db
        .doc(boardPath(board.id))
        .create(boardFields(board))
        .catch(async (error: unknown) => {
          if (await isStillToMake(board)) throw error;
        });
    }),
  );
}
