import { distance, type Point } from '@/domain/board';

/** Turns a line about its start to the nearest multiple of `step`, if that is within `reach`. */
function snapAngle(from: Point, to: Point, step: number, reach = step): Point {
  const angle = Math.atan2(to.y - from.y, to.x - from.x);
  const snapped = Math.round(angle / step) * step;
  if (Math.abs(angle - snapped) > reach) return { x: to.x, y: to.y };
  const length = distance(from, to);
  return { x: from.x + length * Math.cos(snapped), y: from.y + length * Math.sin(snapped) };
}

const DEGREE = Math.PI / 180;

/** A line drawn nearly level or nearly upright was meant to be. */
export const levelled = (from: Point, to: Point) => snapAngle(from, to, 90 * DEGREE, 2 * DEGREE);

export const inSteps = (from: Point, to: Point) => snapAngle(from, to, 15 * DEGREE);

export function squared(from: Point, to: Point): Point {
  const side = Math.max(Math.abs(to.x - from.x), Math.abs(to.y - from.y));
  return { x: from.x + (to.x < from.x ? -side : side), y: from.y + (to.y < from.y ? -side : side) };
}
