import { boundsOf, linesOf, type BoardElement } from './element';
import { centreOf, contains, grow, type Point } from './geometry';
import { pointCount, STRIDE, type Polyline } from './polyline';

/** From and to, as positions along a line's points. */
export type Range = [number, number];

/** The parts of a line that lie within a circle, in order. */
export function rangesWithin(line: Polyline, centre: Point, radius: number): Range[] {
  const ranges: Range[] = [];
  const last = pointCount(line) - 1;
  for (let point = 0; point < Math.max(last, 1); point++) {
    const next = Math.min(point + 1, last);
    const x = (line[point * STRIDE] ?? 0) - centre.x;
    const y = (line[point * STRIDE + 1] ?? 0) - centre.y;
    const dx = (line[next * STRIDE] ?? 0) - centre.x - x;
    const dy = (line[next * STRIDE + 1] ?? 0) - centre.y - y;
    const squaredLength = dx * dx + dy * dy;
    const outside = x * x + y * y - radius * radius;
    if (squaredLength === 0) {
      if (outside <= 0) ranges.push([point, next]);
      continue;
    }
    const nearest = -(x * dx + y * dy) / squaredLength;
    const reach = Math.sqrt(nearest * nearest - outside / squaredLength);
    if (nearest + reach > 0 && nearest - reach < 1) {
      ranges.push([point + Math.max(nearest - reach, 0), point + Math.min(nearest + reach, 1)]);
    }
  }
  return ranges;
}

/** Whether any of the element lies within `reach` of a point. */
export function touches(element: BoardElement, point: Point, reach: number): boolean {
  const lines = linesOf(element);
  if (!lines) return contains(grow(boundsOf(element), reach), point);
  return lines.some((line) => rangesWithin(line, point, reach + element.width / 2).length > 0);
}

function surrounds(loop: readonly Point[], x: number, y: number): boolean {
  let inside = false;
  let from = loop.at(-1);
  for (const to of loop) {
    if (from && from.y > y !== to.y > y) {
      if (x < from.x + ((y - from.y) / (to.y - from.y)) * (to.x - from.x)) inside = !inside;
    }
    from = to;
  }
  return inside;
}

const LASSO_SAMPLES = 8;

/** A hasty loop still catches an element if it goes round at least half of it. */
export function isCaughtBy(loop: readonly Point[], element: BoardElement): boolean {
  const lines = linesOf(element);
  if (!lines) {
    const { x, y } = centreOf(boundsOf(element));
    return surrounds(loop, x, y);
  }
  let balance = 0;
  for (const line of lines) {
    const hop = Math.ceil(pointCount(line) / LASSO_SAMPLES) * STRIDE;
    for (let i = 0; i < line.length; i += hop) {
      balance += surrounds(loop, line[i] ?? 0, line[i + 1] ?? 0) ? 1 : -1;
    }
  }
  return lines.length > 0 && balance >= 0;
}
