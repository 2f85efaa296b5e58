import type { Point } from './geometry';

/** Filled (non-zero) when `strokeWidth` is 0, otherwise a line with round caps and joins. */
export interface DrawnPath {
  type: 'path';
  d: string;
  color: string;
  opacity: number;
  strokeWidth: number;
}

/** One line in `TEXT_FONT`, spaces kept. `x` is its left edge and `y` its baseline. */
export interface DrawnText extends Point {
  type: 'text';
  text: string;
  size: number;
  color: string;
}

export interface DrawnPicture extends Point {
  type: 'picture';
  w: number;
  h: number;
  assetId: string;
  /** Counted from 1; null for an image. */
  page: number | null;
}

/** The plain shapes that the screen, thumbnails and every export are made of. */
export type Drawn = DrawnPath | DrawnText | DrawnPicture;

/** Shapes are placed relative to the board point (x, y), with detail for `scale` pixels a unit. */
export interface Viewpoint extends Point {
  scale: number;
}

export const FULL_DETAIL: Viewpoint = { x: 0, y: 0, scale: Infinity };

/** Every device and PDF viewer has one of these, and they share their letter widths. */
export const TEXT_FONT = 'Helvetica, Arial, sans-serif';

export const rounded = (value: number) => Math.round(value * 100) / 100;
