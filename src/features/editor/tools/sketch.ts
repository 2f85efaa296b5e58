import type { Draft } from '@/domain/board';
import type { EditorSession } from '../model/session';

/** Shows an element in the making, here and to everyone else on the board. */
export function showSketch(editor: EditorSession, draft: Draft, preview = [draft]): void {
  editor.stage.sketch(preview);
  editor.board.presence.update({ draft });
}

/** Puts the finished elements, if there are any, in the place of the sketch. */
export function endSketch(editor: EditorSession, finished: Draft[]): void {
  editor.stage.settle(editor.add(finished));
  editor.board.presence.update({ draft: null });
}
