import { useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';
import { grow, type PictureElement, type Scene } from '@/domain/board';
import type { Viewport } from '../model/viewport';

const NEAR_PIXELS = 400;
/** Each holds a bitmap, so a heap of them in one place must not all be shown. */
const MOST_PICTURES = 80;

export function useNearbyPictures(scene: Scene, view: Viewport): PictureElement[] {
  const [pictures, setPictures] = useState<PictureElement[]>([]);
  useEffect(() => {
    let shown: PictureElement[] | null = null;
    const look = () => {
      const near = grow(view.visibleBox(), NEAR_PIXELS / view.zoom);
      const found = scene.picturesIn(near).slice(0, MOST_PICTURES);
      if (!shallow(shown, found)) setPictures((shown = found));
    };
    const stops = [view.camera.subscribe(look), scene.subscribe(look)];
    look();
    return () => stops.forEach((stop) => stop());
  }, [scene, view]);
  return pictures;
}
