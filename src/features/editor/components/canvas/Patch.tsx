import type { ReactNode } from 'react';
import Svg from 'react-native-svg';
import { grow, intersection, type Box, type Camera } from '@/domain/board';
import { useEditor } from '../../hooks/useEditor';
import { layers } from './layers';

/** It grows in steps, because each new size is a new bitmap. */
const STEP_PIXELS = 128;
const MARGIN_PIXELS = 12;

interface PatchProps {
  /** The part of the board to cover. */
  box: Box;
  camera: Camera;
  /** Shapes in board units, measured from the camera. */
  children: ReactNode;
}

/** A small drawing surface for what changes every frame, so that the tiles are left alone. */
export function Patch({ box, camera, children }: PatchProps) {
  const { x, y, zoom } = camera;
  const shown = intersection(grow(box, MARGIN_PIXELS / zoom), useEditor().view.visibleFrom(camera));
  if (!shown) return null;
  const stepped = (units: number, round: (value: number) => number) =>
    round((units * zoom) / STEP_PIXELS) * STEP_PIXELS;
  const left = stepped(shown.minX - x, Math.floor);
  const top = stepped(shown.minY - y, Math.floor);
  const width = stepped(shown.maxX - x, Math.ceil) - left;
  const height = stepped(shown.maxY - y, Math.ceil) - top;
  return (
    <Svg
      width={width}
      height={height}
      viewBox={[left, top, width, height].map((pixels) => pixels / zoom).join(' ')}
      style={[layers.bitmap, { left, top }]}
    >
      {children}
    </Svg>
  );
}
