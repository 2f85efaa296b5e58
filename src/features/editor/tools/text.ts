import type { Point } from '@/domain/board';
import type { Drag } from '../extension';
import type { EditorSession } from '../model/session';
import { elementsAt } from './picking';

/** Typing starts on the lift, since that is when a phone's browser agrees to open its keyboard. */
export function startText(editor: EditorSession, at: Point): Drag {
  return {
    move() {},
    cancel() {},
    end() {
      const free = elementsAt(editor, at).filter(editor.isFree);
      const text = free.findLast((element) => element.kind === 'text');
      if (text) editor.typing.edit(text);
      else editor.typing.startAt(at);
    },
  };
}
