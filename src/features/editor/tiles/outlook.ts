import { centreOf, MIN_ZOOM, scaleAbout, transformBox } from '@/domain/board';
import type { Box, Camera } from '@/domain/board';
import { cellsOver, spanAt, type Cell } from './grid';
import { reachOf, stepOutFrom } from './zoomSteps';

export interface Outlook {
  camera: Camera;
  visible: Box;
  isResting: boolean;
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
