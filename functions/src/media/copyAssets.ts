import { assetId, assetPath } from '@/domain/documents/asset';
import { db } from '../lib/admin';

/**
 * Lets one board hold files of another; the bytes stay where they are. Returns the ids that the
 * source does not hold. The caller has checked access to both boards.
 */
export async function copyAssets(
  fromBoardId: string,
  toBoardId: string,
  assetIds: Iterable<string>,
): Promise<string[]> {
  const ids = [...new Set(assetIds)].filter((id) => assetId.safeParse(id).success);
  if (ids.length === 0 || fromBoardId === toBoardId) return [];
  // In a transaction, so that the sweep cannot take a file between the read and the write.
  return db.runTransaction(async (transaction) => {
    const on = (boardId: string) =>
      transaction.getAll(...ids.map((id) => db.doc(assetPath(boardId, id))));
    const [sources, held] = await Promise.all([on(fromBoardId), on(toBoardId)]);
    sources.forEach((source, index) => {
      if (!source.exists) return;
      // A board keeps its own upload of the same file, which nothing would ever delete otherwise.
      const file = held[index]?.data() ?? source.data();
      const asset = { ...file, boardId: toBoardId, addedBy: null, onlyThumbnail: false };
      transaction.set(db.doc(assetPath(toBoardId, source.id)), asset);
    });
    return sources.filter(({ exists }) => !exists).map(({ id }) => id);
  });
}
