import { MIN_ZOOM } from '@/domain/board';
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
