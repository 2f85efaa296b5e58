import type { BoardElement, ElementOf } from './element';
import type { Point } from './geometry';
import { rangesWithin, type Range } from './hit';
import { LIMITS } from './limits';
import { pointCount } from './polyline';

export const tombstoneOf = <Element extends BoardElement>(element: Element): Element => ({
  ...element,
  deleted: true,
});

/** Ends are rounded outwards to this fraction of a step, which keeps them short to store. */
const GRAIN = 1000;

function joined(hidden: readonly number[], more: Range[]): number[] {
  const ranges = more.map(([from, to]): Range => [
    Math.floor(from * GRAIN) / GRAIN,
    Math.ceil(to * GRAIN) / GRAIN,
  ]);
  for (let i = 0; i < hidden.length; i += 2) ranges.push([hidden[i] ?? 0, hidden[i + 1] ?? 0]);
  const ends: number[] = [];
  for (const [from, to] of ranges.sort((one, other) => one[0] - other[0])) {
    const reached = ends.at(-1) ?? -1;
    if (from > reached) ends.push(from, to);
    else ends[ends.length - 1] = Math.max(reached, to);
  }
  return ends;
}

/** The stroke with the ink under a round eraser hidden, or its tombstone if none is left. */
export function rubOut(
  stroke: ElementOf<'stroke'>,
  centre: Point,
  radius: number,
): ElementOf<'stroke'> {
  const { points } = stroke.data;
  const rubbed = rangesWithin(points, centre, radius + stroke.width / 2);
  const hidden = joined(stroke.data.hidden, rubbed);
  if (rubbed.length === 0 || hidden.length > LIMITS.hiddenRanges * 2) return stroke;
  const isGone = hidden[0] === 0 && (hidden[1] ?? 0) >= pointCount(points) - 1;
  return isGone ? tombstoneOf(stroke) : { ...stroke, data: { ...stroke.data, hidden } };
}
