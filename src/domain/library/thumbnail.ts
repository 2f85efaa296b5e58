import { boundsOf, centreOf, grow, heightOf, widthOf, type Scene } from '../board';
import { clamp } from '../numbers';
import type { Framing } from './artwork';

const PIXELS_WIDE = 480;
const ASPECT = 3 / 2;
const MARGIN = 32;
/** In board units. Any wider and handwriting is a blur, and a large board would be slow to draw. */
const WIDEST = 2400;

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
  const latest = scene.latestMark();
  const focus = latest ? centreOf(boundsOf(latest)) : { x: all.minX, y: all.minY };
  const minX = startOf(all.minX, all.maxX, width, focus.x);
  const minY = startOf(all.minY, all.maxY, height, focus.y);
  return {
    box: { minX, minY, maxX: minX + width, maxY: minY + height },
    scale: PIXELS_WIDE / width,
  };
}
