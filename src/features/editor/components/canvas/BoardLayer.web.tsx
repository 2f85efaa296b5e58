import { useLayoutEffect, useRef } from 'react';
import type { Camera } from '@/domain/board';
import { placement, type BoardLayerProps } from './BoardLayer.types';

/** Follows the camera by its transform alone, with no render. */
export function BoardLayer({ view, anchor, density, isPremature, children }: BoardLayerProps) {
  const layer = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => {
    const follow = (camera: Camera) => {
      const { x, y, scale } = placement(anchor, camera, density);
      layer.current?.style.setProperty('transform', `matrix(${scale},0,0,${scale},${x},${y})`);
      layer.current?.style.setProperty('opacity', isPremature?.(camera) ? '0' : '');
    };
    follow(view.camera.getState());
    return view.camera.subscribe(follow);
  }, [view, anchor, density, isPremature]);
  return (
    <div ref={layer} style={LAYER}>
      {children}
    </div>
  );
}

const LAYER = {
  position: 'absolute',
  left: 0,
  top: 0,
  willChange: 'transform',
  contain: 'layout size',
} as const;
