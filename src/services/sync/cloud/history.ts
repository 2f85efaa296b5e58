import type { Edit, StoredEdit } from '@/domain/sync/edit';
import { readEdit } from '@/domain/sync/packedEdit';
import type { Steps } from '@/domain/sync/steps';
import { pageOfEdits } from '../../api/sync.api';
import { inSlices } from '../inSlices';
import type { BoardContext } from '../surroundings';

const PAGE = 2000;

function* readInto(history: Edit[], page: readonly StoredEdit[]): Steps {
  for (const edit of page) history.push(yield* readEdit(edit));
}

/** A page at a time, since a year's notebook has tens of thousands of edits. */
export async function readHistory({ database, boardId }: BoardContext): Promise<Edit[]> {
  const history: Edit[] = [];
  for (;;) {
    const page = await database.list(pageOfEdits(boardId, history.at(-1), PAGE));
    await inSlices(readInto(history, page));
    if (page.length < PAGE) return history;
  }
}
