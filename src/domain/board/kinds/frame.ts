import { transformPoint, type Box, type Point, type Transform } from '../geometry';
import { coordinate, extent } from '../limits';
import type { Look } from './kind';

interface Frame extends Point {
  w: number;
  h: number;
}

export const frameFields = { x: coordinate, y: coordinate, w: extent, h: extent };

/** Bounds and transform for the kinds that fill a rectangle. */
export const framed = {
  bounds: ({ data: { x, y, w, h } }: Look<Frame>): Box => ({
    minX: x,
    minY: y,
    maxX: x + w,
    maxY: y + h,
  }),
  transform: <Data extends Frame>({ data }: Look<Data>, by: Transform) => ({
    data: { ...data, ...transformPoint(data, by), w: data.w * by.scaleX, h: data.h * by.scaleY },
  }),
};
