import {
  centreOf,
  distance,
  grow,
  MIN_ZOOM,
  moveBy,
  scaleAbout,
  transformBox,
} from '@/domain/board';
import type { Box, Camera } from '@/domain/board';
import { cellsOver, spanAt, type Cell } from './grid';
import { reachOf, stepOutFrom } from './zoomSteps';

export interface Outlook {
  camera: Camera;
  visible: Box;
  isResting: boolean;
}

/** The camera's latest move. */
export interface Step {
  from: Camera;
  to: Camera;
}

export type Heading = 'in' | 'out' | 'level';

/** A step that zooms by less than this is the tremor of two fingers that pan. */
const LEAST_ZOOM = 0.015;

export function headingOf({ from, to }: Step): Heading {
  if (Math.abs(to.zoom - from.zoom) < from.zoom * LEAST_ZOOM) return 'level';
  return to.zoom > from.zoom ? 'in' : 'out';
}

/** What panning this much further would show: straight on or, from a standstill, any way. */
export function viewSoon(visible: Box, { from, to }: Step, further: number): Box {
  const steps = further / distance(from, to);
  if (steps === Infinity) return grow(visible, further);
  return transformBox(visible, moveBy((to.x - from.x) * steps, (to.y - from.y) * steps));
}

/** What zooming out to this would show. */
export const viewAt = ({ camera, visible }: Outlook, zoom: number): Box =>
  transformBox(visible, scaleAbout(centreOf(visible), Math.max(1, camera.zoom / zoom)));

/** Every cell that zooming right out from tiles laid for this zoom would show, last first. */
export function cellsOnTheWayOut(outlook: Outlook, laid: number): Cell[] {
  const reach = reachOf(laid);
  const further = reach > MIN_ZOOM ? cellsOnTheWayOut(outlook, stepOutFrom(laid)) : [];
  return [...further, ...cellsOver(viewAt(outlook, reach), spanAt(laid))];
}
