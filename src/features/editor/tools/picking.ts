import { boxBetween, grow, touches, type BoardElement, type Point } from '@/domain/board';
import type { EditorSession } from '../model/session';

const REACH_PIXELS = 8;

/** What a pointer touches, bottom first, as the gesture so far has left it. */
export function elementsAt(
  { board, view, stage }: EditorSession,
  at: Point,
  reach = REACH_PIXELS / view.zoom,
): BoardElement[] {
  return board.scene
    .search(grow(boxBetween(at, at), reach))
    .map(stage.versionOf)
    .filter((element) => !element.deleted && touches(element, at, reach));
}
