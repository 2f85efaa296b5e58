import {
  boundsOf,
  centreOf,
  clamp,
  grow,
  heightOf,
  isPicture,
  widthOf,
  type Scene,
} from '../board';
import type { Framing } from './artwork';

const PIXELS_WIDE = 480;
const ASPECT = 3 / 2;
const MARGIN = 32;
/** In board units. Any wider and handwriting is a blur, and a large board would be slow to draw. */
const WIDEST = 2400;

/** The latest mark or, on a board with none, the first page. */
function focusOf(scene: Scene) {
  const elements = scene.all().filter(({ kind }) => kind !== 'paper');
  const top = elements.at(-1);
  const focus = top && isPicture(top) ? elements[0] : top;
  return focus ? centreOf(boundsOf(focus)) : { x: 0, y: 0 };
}

/** Centres what fits; of what does not, shows the part around `focus`. */
function startOf(from: number, to: number, length: number, focus: number): number {
  if (to - from <= length) return (from + to - length) / 2;
  return clamp(focus - length / 2, from, to - length);
}

export function thumbnailFraming(scene: Scene): Framing {
  const all = grow(scene.bounds() ?? { minX: 0, minY: 0, maxX: 0, maxY: 0 }, MARGIN);
  const fitting = Math.max(widthOf(all), heightOf(all) * ASPECT);
  const width = clamp(fitting <= WIDEST ? fitting : widthOf(all), PIXELS_WIDE, WIDEST);
  const height = width / ASPECT;
  const focus = focusOf(scene);
  const minX = startOf(all.minX, all.maxX, width, focus.x);
  const minY = startOf(all.minY, all.maxY, height, focus.y);
  return {
    box: { minX, minY, maxX: minX + width, maxY: minY + height },
    scale: PIXELS_WIDE / width,
  };
}
