import * as z from 'zod';
import { grow } from '../geometry';
import { centreLine, outline, shareOutline, THINNING } from '../ink';
import { LIMITS } from '../limits';
import { pointCount, polylineBounds, section, STRIDE, type Polyline } from '../polyline';
import { scaledWidth, THINNEST_INK } from './inkWidth';
import type { Kind } from './kind';

const HIGHLIGHT_OPACITY = 0.35;
/** Below this many pixels, pressure cannot be seen, so a plain line stands in for the outline. */
const THINNEST_OUTLINE = 2;
/** A line of fewer pixels fades into the paper. Twice this is still a hairline, and quick to draw. */
const THINNEST_LINE = 0.5;

function arePoints(points: unknown): points is Polyline {
  if (!(points instanceof Float32Array)) return false;
  const count = pointCount(points);
  if (!Number.isInteger(count) || count < 1 || count > LIMITS.points) return false;
  const reach = LIMITS.coordinate;
  for (let i = 0; i < points.length; i += STRIDE) {
    const x = points[i] ?? NaN;
    const y = points[i + 1] ?? NaN;
    const pressure = points[i + 2] ?? NaN;
    const onBoard = x >= -reach && x <= reach && y >= -reach && y <= reach;
    if (!(onBoard && pressure >= 0 && pressure <= 1)) return false;
  }
  return true;
}

const areRanges = (ends: number[]) =>
  ends.length % 2 === 0 && ends.every((end, i) => end >= (ends[i - 1] ?? 0));

export const strokeData = z.object({
  tool: z.enum(['pen', 'highlighter']),
  points: z.custom<Polyline>(arePoints),
  /** Erased parts as from, to, from, to…, in ascending positions along `points`. */
  hidden: z
    .array(z.number().max(LIMITS.points))
    .max(LIMITS.hiddenRanges * 2)
    .refine(areRanges),
});

type StrokeData = z.infer<typeof strokeData>;

function visibleParts({ points, hidden }: StrokeData): Polyline[] {
  if (hidden.length === 0) return [points];
  const last = pointCount(points) - 1;
  const parts = [];
  for (let i = 0; i <= hidden.length; i += 2) {
    const from = hidden[i - 1] ?? 0;
    const to = Math.min(hidden[i] ?? last, last);
    if (to > from) parts.push(section(points, from, to));
  }
  return parts;
}

export const stroke: Kind<StrokeData> = {
  bounds: ({ data, width }) => grow(polylineBounds(data.points), (width * (1 + THINNING)) / 2),
  transform({ data, width }, by) {
    const points = data.points.slice();
    for (let i = 0; i < points.length; i += STRIDE) {
      points[i] = (points[i] ?? 0) * by.scaleX + by.dx;
      points[i + 1] = (points[i + 1] ?? 0) * by.scaleY + by.dy;
    }
    if (by.scaleX === 1 && by.scaleY === 1) shareOutline(data.points, points);
    return { data: { ...data, points }, width: scaledWidth(width, by) };
  },
  draw({ data, color, width: nominal }, from) {
    const width = Math.max(nominal, THINNEST_INK);
    const isHighlight = data.tool === 'highlighter';
    const isLine = isHighlight || width * from.scale < THINNEST_OUTLINE;
    let d = '';
    for (const part of visibleParts(data)) {
      d += isLine ? centreLine(part, from) : outline(part, width, from);
    }
    const opacity = isHighlight ? HIGHLIGHT_OPACITY : 1;
    const strokeWidth = isLine ? Math.max(width, THINNEST_LINE / from.scale) : 0;
    return d ? [{ type: 'path', d, color, opacity, strokeWidth }] : [];
  },
  lines: ({ data }) => visibleParts(data),
};
