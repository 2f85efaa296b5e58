import { centreOf, distance, grow, type Box, type Point } from '@/domain/board';
import type { EditorState } from '../model/session';
import { isStraight } from './shape';

const FRAME_PADDING_PIXELS = 6;
/** Half of what a thumb needs. */
const REACH_PIXELS = 22;

export interface Handle {
  /** Where it is drawn. */
  at: Point;
  /** The point of the selection that it drags, and the one that stays. */
  moving: Point;
  fixed: Point;
}

type Selection = Pick<EditorState, 'selected' | 'selectedBox'>;

export const frameAround = (box: Box, zoom: number) => grow(box, FRAME_PADDING_PIXELS / zoom);

export function loneShape({ selected }: Selection) {
  const [first] = selected;
  return selected.length === 1 && first?.kind === 'shape' ? first : null;
}

const CORNERS = [
  ['minX', 'minY', 'maxX', 'maxY'],
  ['maxX', 'minY', 'minX', 'maxY'],
  ['maxX', 'maxY', 'minX', 'minY'],
  ['minX', 'maxY', 'maxX', 'minY'],
] as const;

/** The two ends of a lone line, or else the four corners. */
export function handlesOf(selection: Selection, zoom: number): Handle[] {
  const box = selection.selectedBox;
  if (!box || selection.selected.some(({ locked }) => locked)) return [];
  const shape = loneShape(selection);
  if (shape && isStraight(shape.data.shape)) {
    const { from, to } = shape.data;
    return [
      { at: from, moving: from, fixed: to },
      { at: to, moving: to, fixed: from },
    ];
  }
  const frame = frameAround(box, zoom);
  return CORNERS.map(([x, y, farX, farY]) => ({
    at: { x: frame[x], y: frame[y] },
    moving: { x: box[x], y: box[y] },
    fixed: { x: box[farX], y: box[farY] },
  }));
}

/** The middle of a small selection is nearer than its corners, and so still moves it. */
export function handleAt(selection: Selection, point: Point, zoom: number): Handle | undefined {
  if (!selection.selectedBox) return undefined;
  const reach = Math.min(REACH_PIXELS / zoom, distance(centreOf(selection.selectedBox), point));
  return handlesOf(selection, zoom)
    .sort((one, other) => distance(one.at, point) - distance(other.at, point))
    .find(({ at }) => distance(at, point) < reach);
}
