import type { Services } from './createServices';

/** Whether this device has edits or files that a board has not received. */
export async function hasUnsentWork({ boards, media }: Services, id: string): Promise<boolean> {
  // A board with unsent edits always opens, so one that does not has none.
  const hasEdits = await boards
    .borrow({ kind: 'board', id }, ({ status }) => status.getState().unsaved > 0)
    .catch(() => false);
  return hasEdits || media.outbox.uploads.getState().some(({ boardId }) => boardId === id);
}
