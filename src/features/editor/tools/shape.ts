import type { Draft, Point, ShapeName } from '@/domain/board';
import type { Drag } from '../extension';
import { usePreferences } from '../model/preferences';
import type { EditorSession } from '../model/session';
import { dragOrTap, following } from './dragOrTap';
import { endSketch, showSketch } from './sketch';
import { inSteps, levelled, squared } from './snap';

export const isStraight = (shape: ShapeName) => shape === 'line' || shape === 'arrow';

/** Where a dragged end or corner goes. Shift keeps angles round and sides equal. */
export function farEnd(editor: EditorSession, shape: ShapeName, from: Point, to: Point): Point {
  if (isStraight(shape)) return (editor.shiftHeld ? inSteps : levelled)(from, to);
  return editor.shiftHeld ? squared(from, to) : to;
}

export function startShape(editor: EditorSession, { x, y }: Point): Drag {
  const { shapeName: shape, shape: style } = usePreferences.getState();
  const from = { x, y };
  const stretch = (pointer: Point) => {
    const data = { shape, from, to: farEnd(editor, shape, from, pointer) };
    const draft: Draft = { kind: 'shape', data, color: style.color, width: style.size };
    showSketch(editor, draft);
    return draft;
  };
  return dragOrTap(editor, from, {
    onDrag: () => following(stretch, (draft) => endSketch(editor, draft ? [draft] : [])),
  });
}
