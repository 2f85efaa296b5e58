import { clamp } from '../../numbers';
import type { Transform } from '../geometry';
import { LIMITS } from '../limits';

export const THINNEST_INK = 0.1;

export const scaledWidth = (width: number, by: Transform) =>
  clamp(width * Math.sqrt(by.scaleX * by.scaleY), THINNEST_INK, LIMITS.inkWidth);
