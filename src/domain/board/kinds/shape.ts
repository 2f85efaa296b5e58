import * as z from 'zod';
import { rounded } from '../drawing';
import {
  boxAround,
  boxBetween,
  centreOf,
  distance,
  grow,
  transformPoint,
  type Point,
} from '../geometry';
import { coordinate } from '../limits';
import { scaledWidth, THINNEST_INK } from './inkWidth';
import type { Kind, Look } from './kind';

export const SHAPES = ['line', 'arrow', 'rectangle', 'ellipse', 'triangle'] as const;
export type ShapeName = (typeof SHAPES)[number];

const point = z.object({ x: coordinate, y: coordinate });

/** `from` and `to` are a line's ends, or opposite corners of any other shape. */
export const shapeData = z.object({ shape: z.enum(SHAPES), from: point, to: point });
type ShapeData = z.infer<typeof shapeData>;

const ELLIPSE_SIDES = 48;
/** How far along its tangents a cubic curve's handles lie when it draws a quarter of a circle. */
const KAPPA = 0.5523;

function arrowHead({ data: { from, to }, width }: Look<ShapeData>): Point[] {
  const heading = Math.atan2(from.y - to.y, from.x - to.x);
  const length = Math.min(10 + width * 2.5, distance(from, to) / 2);
  const barb = (turn: number) => ({
    x: to.x + length * Math.cos(heading + turn),
    y: to.y + length * Math.sin(heading + turn),
  });
  return [barb(-0.5), to, barb(0.5)];
}

/** A point of the shape's box, from (-1, -1) at `from` to (1, 1) at `to`. */
function within({ from, to }: ShapeData, across: number, down: number): Point {
  const centre = centreOf(boxBetween(from, to));
  return { x: centre.x + (to.x - centre.x) * across, y: centre.y + (to.y - centre.y) * down };
}

function corners(look: Look<ShapeData>): Point[][] {
  const { data } = look;
  const { from, to } = data;
  switch (data.shape) {
    case 'line':
      return [[from, to]];
    case 'arrow':
      return [[from, to], arrowHead(look)];
    case 'rectangle':
      return [[from, within(data, 1, -1), to, within(data, -1, 1), from]];
    case 'triangle':
      return [[to, within(data, -1, 1), within(data, 0, -1), to]];
    case 'ellipse':
      return [
        Array.from({ length: ELLIPSE_SIDES + 1 }, (_, side) => {
          const angle = (side / ELLIPSE_SIDES) * 2 * Math.PI;
          return within(data, Math.cos(angle), Math.sin(angle));
        }),
      ];
  }
}

function pathOf(look: Look<ShapeData>, origin: Point): string {
  const write = ({ x, y }: Point) => `${rounded(x - origin.x)} ${rounded(y - origin.y)}`;
  if (look.data.shape !== 'ellipse') {
    return corners(look)
      .map((line) => `M${line.map(write).join('L')}`)
      .join('');
  }
  const at = (across: number, down: number) => write(within(look.data, across, down));
  return (
    `M${at(1, 0)}C${at(1, KAPPA)} ${at(KAPPA, 1)} ${at(0, 1)}` +
    `C${at(-KAPPA, 1)} ${at(-1, KAPPA)} ${at(-1, 0)}` +
    `C${at(-1, -KAPPA)} ${at(-KAPPA, -1)} ${at(0, -1)}` +
    `C${at(KAPPA, -1)} ${at(1, -KAPPA)} ${at(1, 0)}Z`
  );
}

export const shape: Kind<ShapeData> = {
  bounds(look) {
    const { shape, from, to } = look.data;
    const withHead = shape === 'arrow' ? boxAround([from, ...arrowHead(look)]) : null;
    return grow(withHead ?? boxBetween(from, to), look.width / 2);
  },
  transform: ({ data, width }, by) => ({
    data: { ...data, from: transformPoint(data.from, by), to: transformPoint(data.to, by) },
    width: scaledWidth(width, by),
  }),
  draw: (look, from) => [
    {
      type: 'path',
      d: pathOf(look, from),
      color: look.color,
      opacity: 1,
      strokeWidth: Math.max(look.width, THINNEST_INK),
    },
  ],
  lines: (look) =>
    corners(look).map((line) => Float32Array.from(line.flatMap(({ x, y }) => [x, y, 0]))),
};
