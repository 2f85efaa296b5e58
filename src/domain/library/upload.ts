import type { BoardElement } from '../board';
import { elementId } from '../sync/edit';

/**
 * What a board still lacks of a project, as the uploader's own elements. Ids map the same way each
 * time, so a resumed or repeated upload sends only what changed since, and overwrites nothing newer.
 */
export function unsentElements(
  inProject: readonly BoardElement[],
  onBoard: readonly BoardElement[],
  uid: string,
): BoardElement[] {
  const held = new Map(onBoard.map((element) => [element.id, element]));
  return inProject.flatMap((element) => {
    const id = elementId(uid, element.id.slice(element.authorId.length + 1));
    const theirs = held.get(id);
    const isNews = theirs ? element.updatedAt > theirs.updatedAt : !element.deleted;
    return isNews ? { ...element, id, authorId: uid } : [];
  });
}
