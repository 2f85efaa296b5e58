import {
  boxAround,
  contains,
  distance,
  isCaughtBy,
  type BoardElement,
  type Point,
} from '@/domain/board';
import type { Drag } from '../extension';
import { usePreferences } from '../model/preferences';
import type { EditorSession } from '../model/session';
import { dragOrTap, following } from './dragOrTap';
import { frameAround, handleAt } from './handles';
import { elementsAt } from './picking';
import { startMoving, startResizing } from './transforming';

const DOUBLE_TAP_MS = 500;
const LASSO_STEP_PIXELS = 6;

let lastTap = { id: '', time: 0 };

const topmostAt = (editor: EditorSession, at: Point) =>
  elementsAt(editor, at).findLast((element) => editor.board.mayChange(element));

/** With Shift held, each of these joins the selection or, if it is there already, leaves it. */
function choose(editor: EditorSession, elements: readonly BoardElement[]): void {
  const ids = new Set(editor.shiftHeld ? editor.selection().map(({ id }) => id) : []);
  for (const { id } of elements) if (!ids.delete(id)) ids.add(id);
  editor.select([...ids]);
}

function open(editor: EditorSession, element: BoardElement): void {
  if (element.kind === 'text') {
    editor.select([]);
    editor.typing.edit(element);
  }
  for (const part of Object.values(editor.parts.getState())) part.onOpenElement?.(element);
}

function tap(editor: EditorSession, at: Point): void {
  const element = topmostAt(editor, at);
  const isSecond = element?.id === lastTap.id && Date.now() - lastTap.time < DOUBLE_TAP_MS;
  lastTap = { id: element?.id ?? '', time: Date.now() };
  choose(editor, element ? [element] : []);
  if (isSecond && !element.locked) open(editor, element);
}

function startEncircling(editor: EditorSession, from: Point, isLasso: boolean): Drag {
  const path = [from];
  const stretch = (to: Point) => {
    if (distance(path.at(-1) ?? from, to) * editor.view.zoom > LASSO_STEP_PIXELS) path.push(to);
    const box = [from, { x: to.x, y: from.y }, to, { x: from.x, y: to.y }];
    const loop = isLasso ? [...path, to] : box;
    editor.stage.encircle(loop);
    return loop;
  };
  const drag = following(stretch, (loop) => {
    editor.stage.settle();
    const area = loop && boxAround(loop);
    if (!area) return;
    const free = editor.board.scene.search(area).filter(editor.isFree);
    choose(
      editor,
      free.filter((element) => isCaughtBy(loop, element)),
    );
  });
  // A quick loop is only a few frames long, so it needs the samples between them too.
  return { ...drag, move: (samples) => samples.forEach((sample) => drag.move([sample])) };
}

function startDragging(editor: EditorSession, from: Point): Drag {
  const selection = editor.state.getState();
  const { selected, selectedBox } = selection;
  const { zoom } = editor.view;
  const handle = handleAt(selection, from, zoom);
  if (handle) return startResizing(editor, handle, from);

  const isOnSelection = selectedBox && contains(frameAround(selectedBox, zoom), from);
  if (isOnSelection && selected.some(editor.isFree)) return startMoving(editor, from);

  const isLasso = usePreferences.getState().selecting === 'lasso';
  const element = isLasso || editor.shiftHeld ? undefined : topmostAt(editor, from);
  if (!element || element.locked) return startEncircling(editor, from, isLasso);
  editor.select([element.id]);
  return startMoving(editor, from);
}

export const startSelecting = (editor: EditorSession, at: Point): Drag =>
  dragOrTap(editor, at, { onDrag: () => startDragging(editor, at), onTap: () => tap(editor, at) });
