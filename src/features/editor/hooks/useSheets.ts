import { useLayoutEffect, useState } from 'react';
import { Platform } from 'react-native';
import { createStore, useStore } from 'zustand';
import type { Box } from '@/domain/board';
import type { Viewport } from '../model/viewport';
import { BUDGETS } from '../tiles/budgets';
import type { Painter } from '../tiles/grid';
import type { Sheet } from '../tiles/mosaic';
import { Tiler } from '../tiles/tiler';

/** A frame that starts just before the camera's next move holds that move back a whole frame. */
const LULL_MS = 30;

/** Something to be shown in tiles. */
export interface TileSource {
  paint: Painter;
  /** Calls back with the places that must be painted again. */
  subscribe?: (listener: (boxes: Box[]) => void) => () => void;
  /** All that is in view is up to date. */
  onWhole?: () => void;
  /** Work that can wait does, until the next change. */
  isBusy?: () => boolean;
}

/** Keeps tiles laid for a view, working only in frames where there is something to do. */
export function useSheets(source: TileSource, view: Viewport, density: number): Sheet[] {
  // A store, unlike state, is rendered within the frame that changed it.
  const [shown] = useState(() => createStore<Sheet[]>(() => []));

  useLayoutEffect(() => {
    const tiler = new Tiler(source.paint, { density, budget: Platform.select(BUDGETS) });
    let frame: number | null = null;
    let lull: ReturnType<typeof setTimeout> | undefined;
    const schedule = () => void (frame ??= requestAnimationFrame(advance));
    function advance() {
      frame = null;
      const { sheets, isWhole, isFinished } = tiler.advance({
        camera: view.camera.getState(),
        visible: view.visibleBox(),
        isResting: view.isResting && !source.isBusy?.(),
      });
      if (sheets) shown.setState(sheets, true);
      if (isWhole) source.onWhole?.();
      clearTimeout(lull);
      if (isFinished) return;
      if (isWhole && !view.isResting) lull = setTimeout(schedule, LULL_MS);
      else schedule();
    }
    const stops = [
      view.camera.subscribe(schedule),
      view.rested.subscribe(schedule),
      source.subscribe?.((boxes) => {
        tiler.invalidate(boxes);
        schedule();
      }),
    ];
    schedule();
    return () => {
      stops.forEach((stop) => stop?.());
      clearTimeout(lull);
      if (frame !== null) cancelAnimationFrame(frame);
    };
  }, [source, view, density, shown]);

  return useStore(shown);
}
