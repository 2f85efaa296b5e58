import type { ReactNode } from 'react';
import type { Camera } from '@/domain/board';
import type { Viewport } from '../../model/viewport';

export interface BoardLayerProps {
  view: Viewport;
  /** The children are laid out as this camera would see them. */
  anchor: Camera;
  density: number;
  /** Stops a browser from drawing it ahead of time, at a scale that will never be seen. */
  isPremature?: (camera: Camera) => boolean;
  children: ReactNode;
}

/** Moves by whole device pixels, so that tiles are copied to the screen and not resampled. */
export function placement(anchor: Camera, camera: Camera, density: number) {
  'worklet';
  const pixels = camera.zoom * density;
  return {
    x: Math.round((anchor.x - camera.x) * pixels) / density,
    y: Math.round((anchor.y - camera.y) * pixels) / density,
    scale: camera.zoom / anchor.zoom,
  };
}
