import { MIN_ZOOM, type Camera } from '@/domain/board';
import { spanAt, TILE_PIXELS } from './grid';

/** While the camera moves, tiles are enlarged this much before they are laid afresh. */
const MOST_STRETCH = 2.5;
/** Two fingers that mean only to pan zoom a little too, which should lay nothing afresh. */
const SLACK = 0.95;

/** Zooming out takes the next size of tile early, while few of them fill the window. */
export const stepOutFrom = (laid: number) => TILE_PIXELS / (2 * spanAt(laid));

/** The furthest out that tiles laid for this zoom are shown. */
export function reachOf(laid: number): number {
  const span = spanAt(laid);
  return Math.min(laid * SLACK, span < spanAt(MIN_ZOOM) ? TILE_PIXELS / span : MIN_ZOOM);
}

/** The zoom to lay tiles for under a moving camera, given the one that they are laid for now. */
export function zoomToLay(laid: number, zoom: number): number {
  if (zoom > laid * MOST_STRETCH) return zoom;
  return zoom < reachOf(laid) ? Math.min(zoom, stepOutFrom(laid)) : laid;
}

export type Heading = 'in' | 'out' | 'level';

/** A step that zooms by less than this is the tremor of two fingers that pan. */
const LEAST_STEP = 0.015;

export function headingOf(from: Camera, to: Camera): Heading {
  if (Math.abs(to.zoom - from.zoom) < from.zoom * LEAST_STEP) return 'level';
  return to.zoom > from.zoom ? 'in' : 'out';
}
