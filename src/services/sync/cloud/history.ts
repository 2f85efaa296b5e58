import { editsPath, storedEditSchema, type Edit, type StoredEdit } from '@/domain/sync/edit';
import { readEdit } from '@/domain/sync/packedEdit';
import type { Steps } from '@/domain/sync/steps';
import { inSlices } from '../pacing';
import type { BoardContext } from '../surroundings';

function* readAll(stored: readonly StoredEdit[]): Steps<Edit[]> {
  const edits: Edit[] = [];
  for (const edit of stored) edits.push(yield* readEdit(edit));
  return edits;
}

export async function readHistory({ database, boardId }: BoardContext): Promise<Edit[]> {
  const stored = await database.list({
    collection: editsPath(boardId),
    schema: storedEditSchema,
    orderBy: [['at', 'asc']],
  });
  return inSlices(readAll(stored));
}
