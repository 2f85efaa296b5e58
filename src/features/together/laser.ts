import { createStore } from 'zustand';
import type { Point } from '@/domain/board';
import type { Drag } from '@/features/editor';
import type { OpenBoard } from '@/services/sync';

const TRAIL_POINTS = 24;
/** Long enough for a tap to reach the others, and be seen. */
const LINGER_MS = 1500;

export type Laser = ReturnType<typeof createLaser>;

/** A pointer that everyone sees, and that leaves nothing on the board. */
export function createLaser(presence: OpenBoard['presence']) {
  const trail = createStore<Point[] | null>(() => null);
  let fading: ReturnType<typeof setTimeout> | undefined;

  function show(laser: Point[] | null) {
    trail.setState(laser, true);
    presence.update({ laser });
  }

  function start({ x, y }: Point): Drag {
    clearTimeout(fading);
    show([{ x, y }]);
    return {
      move(samples) {
        const tip = samples.slice(-1).map(({ x, y }) => ({ x, y }));
        show([...(trail.getState() ?? []), ...tip].slice(-TRAIL_POINTS));
      },
      end() {
        fading = setTimeout(() => show(null), LINGER_MS);
      },
      cancel: () => show(null),
    };
  }

  return { trail, start };
}
