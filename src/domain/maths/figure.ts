import type { Draft, ElementOf, FigurePath } from '../board';
import type { MathsSource } from './source';

/** Paths from (0, 0) at the top left, in board units at their natural size. */
export interface Figure {
  width: number;
  height: number;
  paths: FigurePath[];
}

/** A figure that replaces another keeps its corner and its scale. */
export function figureData(
  source: MathsSource,
  { width, height, paths }: Figure,
  replaced?: ElementOf<'figure'>['data'],
): Draft<'figure'>['data'] {
  const scale = replaced ? replaced.w / replaced.viewWidth : 1;
  const frame = { x: replaced?.x ?? 0, y: replaced?.y ?? 0, w: width * scale, h: height * scale };
  return { ...frame, source: JSON.stringify(source), viewWidth: width, paths };
}
