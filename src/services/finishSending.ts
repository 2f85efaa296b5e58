import type { Services } from './createServices';
import { until } from './until';

/** The server makes copies of a board, so it needs this device's latest strokes and files first. */
export async function finishSending({ boards, media }: Services, id: string) {
  if ((await boards.onDevice()).some((held) => held.id === id)) {
    await boards.borrow({ kind: 'board', id }, (board) => board.whenSaved());
  }
  await until(media.outbox.uploads, (uploads) => {
    const states = uploads.filter(({ boardId }) => boardId === id).map(({ state }) => state);
    return states.includes('offline') ? 'offline' : !states.includes('sending');
  });
}
