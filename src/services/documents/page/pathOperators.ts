import type { Point } from '@/domain/board/geometry';
import { segmentsOf, type Segment } from '@/domain/pathSegments';

const OPERATORS = { M: 'm', L: 'l', Q: 'c', C: 'c', Z: 'h' };

/** PDF has no exponents, and three decimals are far finer than print. */
export const numbers = (...values: number[]) =>
  values.map((value) => Math.round(value * 1000) / 1000).join(' ');

/** PDF has only cubic curves. */
function cubicPoints({ command, from, points }: Segment): Point[] {
  const [pull, to] = points;
  if (command !== 'Q' || !pull || !to) return points;
  const handle = ({ x, y }: Point) => ({ x: (x + 2 * pull.x) / 3, y: (y + 2 * pull.y) / 3 });
  return [handle(from), handle(to), to];
}

/** SVG path data as PDF operators. pdf-lib's own conversion bends quadratic curves. */
export const pathOperators = (d: string) =>
  segmentsOf(d)
    .map((segment) => {
      const operands = cubicPoints(segment).map(({ x, y }) => numbers(x, y));
      return [...operands, OPERATORS[segment.command]].join(' ');
    })
    .join('\n');
