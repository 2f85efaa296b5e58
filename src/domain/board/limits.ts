import * as z from 'zod';

/** Readers skip an element past any of these, so that no participant can freeze another's board. */
export const LIMITS = {
  /** How far the board reaches from its origin. Points are 32-bit floats, which blur further out. */
  coordinate: 2_000_000,
  /** The longer side of one element. */
  span: 100_000,
  z: 2 ** 30 - 1,
  inkWidth: 400,
  points: 2000,
  hiddenRanges: 200,
  textLength: 5000,
  textLines: 200,
  textSize: 1000,
  figureSource: 4000,
  figurePaths: 64,
  /** Characters of path data in one figure. */
  figureData: 150_000,
} as const;

export const coordinate = z.number().min(-LIMITS.coordinate).max(LIMITS.coordinate);
export const extent = z.number().min(0.01).max(LIMITS.span);
export const inkWidth = z.number().min(0).max(LIMITS.inkWidth);
export const hexColor = z.string().regex(/^#[0-9a-f]{6}$/i);
