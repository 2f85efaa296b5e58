import {
  boxBetween,
  centreOf,
  distance,
  moveBy,
  scaleAbout,
  type ElementOf,
  type Point,
  type Transform,
} from '@/domain/board';
import type { Drag } from '../extension';
import { transformSelection } from '../model/commands';
import type { EditorSession } from '../model/session';
import { following } from './dragOrTap';
import { loneShape, type Handle } from './handles';
import { farEnd, isStraight } from './shape';

const SMALLEST_PIXELS = 12;

function carry(editor: EditorSession, transformTo: (pointer: Point) => Transform): Drag {
  const { stage } = editor;
  stage.lift(editor.selection().filter(editor.isFree));
  return following(
    (pointer) => {
      const transform = transformTo(pointer);
      stage.carry(transform);
      return transform;
    },
    (transform) => {
      if (transform) transformSelection(editor, transform);
      stage.settle();
    },
  );
}

export const startMoving = (editor: EditorSession, from: Point): Drag =>
  carry(editor, (to) => moveBy(to.x - from.x, to.y - from.y));

type ShapeData = ElementOf<'shape'>['data'];

/** Moves the end, or on each axis the side, that the handle is on. */
function reshaped(editor: EditorSession, data: ShapeData, handle: Handle, by: Point): ShapeData {
  const middle = centreOf(boxBetween(data.from, data.to));
  const dragsFrom = (axis: keyof Point) =>
    isStraight(data.shape)
      ? distance(handle.moving, data.from) === 0
      : handle.moving[axis] < middle[axis] === data.from[axis] < middle[axis];
  const [nearX, farX] = dragsFrom('x') ? [data.from.x, data.to.x] : [data.to.x, data.from.x];
  const [nearY, farY] = dragsFrom('y') ? [data.from.y, data.to.y] : [data.to.y, data.from.y];
  const far = { x: farX, y: farY };
  const near = farEnd(editor, data.shape, far, { x: nearX + by.x, y: nearY + by.y });
  return {
    shape: data.shape,
    from: { x: (dragsFrom('x') ? near : far).x, y: (dragsFrom('y') ? near : far).y },
    to: { x: (dragsFrom('x') ? far : near).x, y: (dragsFrom('y') ? far : near).y },
  };
}

/** A lone shape stretches freely. Anything else keeps its proportions, as handwriting must. */
export function startResizing(editor: EditorSession, handle: Handle, from: Point): Drag {
  const { stage } = editor;
  const shape = loneShape(editor.state.getState());
  if (shape) {
    stage.hide([shape]);
    return following(
      (to) => {
        const data = reshaped(editor, shape.data, handle, { x: to.x - from.x, y: to.y - from.y });
        stage.sketch([{ ...shape, data }]);
        return [{ ...shape, data }];
      },
      (changed) => {
        editor.commit(changed ?? []);
        stage.settle(changed ?? []);
      },
    );
  }
  const { moving, fixed } = handle;
  const diagonal = distance(fixed, moving);
  const least = Math.min(1, SMALLEST_PIXELS / editor.view.zoom / diagonal);
  return carry(editor, (to) => {
    const along = (to.x - from.x) * (moving.x - fixed.x) + (to.y - from.y) * (moving.y - fixed.y);
    return scaleAbout(fixed, Math.max(least, 1 + along / diagonal ** 2));
  });
}
