import { centreOf, heightOf, widthOf, type Box, type Point } from './geometry';
import { LIMITS } from './limits';

/** `x` and `y` are the board point at the top left of the window. */
export interface Camera extends Point {
  zoom: number;
}

export const MIN_ZOOM = 0.1;
export const MAX_ZOOM = 8;

/** Keeps the whole window, at any zoom, on the part of the board that can be drawn on. */
const REACH = LIMITS.coordinate - LIMITS.span;

export function toBoard(camera: Camera, { x, y }: Point): Point {
  'worklet';
  return { x: camera.x + x / camera.zoom, y: camera.y + y / camera.zoom };
}

export const toScreen = (camera: Camera, { x, y }: Point): Point => ({
  x: (x - camera.x) * camera.zoom,
  y: (y - camera.y) * camera.zoom,
});

/** The camera, within its limits, that shows a board point at a point of the window. */
export function cameraShowing(boardPoint: Point, at: Point, wantedZoom: number): Camera {
  'worklet';
  const zoom = Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, wantedZoom));
  return {
    x: Math.min(REACH, Math.max(-REACH, boardPoint.x - at.x / zoom)),
    y: Math.min(REACH, Math.max(-REACH, boardPoint.y - at.y / zoom)),
    zoom,
  };
}

/** Centres part of the board in an area of the window, as large as fits. */
export function cameraFitting(box: Box, area: Box, maxZoom: number): Camera {
  const fit = (room: number, needed: number) => Math.max(room, 1) / Math.max(needed, 1);
  const zoom = Math.min(fit(widthOf(area), widthOf(box)), fit(heightOf(area), heightOf(box)));
  return cameraShowing(centreOf(box), centreOf(area), Math.min(zoom, maxZoom));
}
