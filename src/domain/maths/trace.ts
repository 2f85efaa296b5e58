import { rounded } from '../board/drawing';
import type { Point } from '../board/geometry';
import { clamp } from '../numbers';
import type { Curve } from './vocabulary';

const STEP = 0.5;
const HALVINGS = 30;
/** A rise of more than this within one step may be a jump, and is looked at closely. */
const STEEP = 2;

/** Halves an interval again and again. `isInLeft` is given the heights at its ends and middle. */
function narrow(
  at: Curve,
  from: number,
  to: number,
  isInLeft: (a: number, b: number, c: number) => boolean,
) {
  let [left, right] = [from, to];
  for (let count = 0; count < HALVINGS; count++) {
    const middle = (left + right) / 2;
    if (isInLeft(at(left), at(middle), at(right))) right = middle;
    else left = middle;
  }
  return [left, right] as const;
}

/** The two sides of a jump, an asymptote or an end of the domain, if there is one in the step. */
function breakWithin(at: Curve, from: number, to: number) {
  const { isFinite } = Number;
  if (isFinite(at(from)) !== isFinite(at(to))) {
    return narrow(at, from, to, (left, middle) => isFinite(left) !== isFinite(middle));
  }
  if (!(Math.abs(at(to) - at(from)) > STEEP)) return null;
  const sides = narrow(at, from, to, (a, b, c) => !(Math.abs(b - a) < Math.abs(c - b)));
  return Math.abs(at(sides[1]) - at(sides[0])) < STEEP / 2 ? null : sides;
}

/** The part of a segment from 0 to `height`. */
function clipped(from: Point, to: Point, height: number): [Point, Point] | null {
  if (!Number.isFinite(from.y - to.y)) return null;
  if (Math.max(from.y, to.y) < 0 || Math.min(from.y, to.y) > height) return null;
  const pulledIn = (end: Point) => {
    const y = clamp(end.y, 0, height);
    return y === end.y
      ? end
      : { x: from.x + ((to.x - from.x) * (y - from.y)) / (to.y - from.y), y };
  };
  return [pulledIn(from), pulledIn(to)];
}

/** Path data for a curve within a frame whose top left is (0, 0). */
export function trace(at: Curve, width: number, height: number): string {
  const write = ({ x, y }: Point) => `${rounded(x)} ${rounded(y)}`;
  let d = '';
  let pen = '';
  function line(from: number, to: number) {
    const ends = clipped({ x: from, y: at(from) }, { x: to, y: at(to) }, height);
    if (!ends || from === to) return;
    if (write(ends[0]) !== pen) d += `M${write(ends[0])}`;
    pen = write(ends[1]);
    d += `L${pen}`;
  }
  for (let x = 0; x < width; x += STEP) {
    const sides = breakWithin(at, x, x + STEP);
    line(x, sides?.[0] ?? x + STEP);
    if (sides) line(sides[1], x + STEP);
  }
  return d;
}
