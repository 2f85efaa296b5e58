import * as z from 'zod';
import { FULL_DETAIL, rounded, type DrawnPath, type Viewpoint } from '../drawing';
import { heightOf, widthOf, type Box } from '../geometry';
import type { Kind } from './kind';

export const PAPERS = ['plain', 'lined', 'squared', 'dotted'] as const;
export type Paper = (typeof PAPERS)[number];

export const paperData = z.object({ pattern: z.enum(PAPERS) });

/** The board's paper is an element, so it is saved, shared, copied and undone like any other. */
export const paper: Kind<z.infer<typeof paperData>> = {
  bounds: () => ({ minX: 0, minY: 0, maxX: 0, maxY: 0 }),
  transform: ({ data }) => ({ data }),
  draw: () => [],
};

export const PAPER_SPACING = 32;
/** From further away rules are left out, so that they never run together into grey. */
const CLOSEST_PIXELS = 16;
const MOST_RULES = 256;

function multiplesBetween(from: number, to: number, spacing: number): number[] {
  const first = Math.ceil(from / spacing);
  const length = Math.floor(to / spacing) - first + 1;
  return Array.from({ length }, (_, index) => (first + index) * spacing);
}

/** The rules or dots on one part of the board. */
export function rulingOf(
  pattern: Paper,
  box: Box,
  color: string,
  from: Viewpoint = FULL_DETAIL,
): DrawnPath[] {
  if (pattern === 'plain') return [];
  const longerSide = Math.max(widthOf(box), heightOf(box));
  const closest = Math.max(PAPER_SPACING, CLOSEST_PIXELS / from.scale, longerSide / MOST_RULES);
  const spacing = 2 ** Math.ceil(Math.log2(closest));
  const columns = multiplesBetween(box.minX, box.maxX, spacing);
  const rows = multiplesBetween(box.minY, box.maxY, spacing);
  const at = (x: number, y: number) => `${rounded(x - from.x)} ${rounded(y - from.y)}`;

  const across = () => rows.map((y) => `M${at(box.minX, y)}L${at(box.maxX, y)}`);
  const down = () => columns.map((x) => `M${at(x, box.minY)}L${at(x, box.maxY)}`);
  const marks = {
    lined: across,
    squared: () => [...across(), ...down()],
    dotted: () => rows.flatMap((y) => columns.map((x) => `M${at(x, y)}l0.1 0`)),
  }[pattern]();
  const strokeWidth = (pattern === 'dotted' ? 3 : 1) / Math.min(from.scale, 1);
  return marks.length ? [{ type: 'path', d: marks.join(''), color, opacity: 1, strokeWidth }] : [];
}
