import { rounded } from '../board/drawing';
import type { Point } from '../board/geometry';
import { segmentsOf } from '../pathSegments';

/** Path data with every point moved, in the one spelling that a figure may hold. */
export const movePath = (d: string, move: (point: Point) => Point) =>
  segmentsOf(d)
    .map(({ command, points }) => {
      const pairs = points.map(move).map(({ x, y }) => `${rounded(x)} ${rounded(y)}`);
      return command + pairs.join(' ');
    })
    .join('');
