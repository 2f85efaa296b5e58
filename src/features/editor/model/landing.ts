import { centreOf, encloses, grow, heightOf, moveBy, transformBox } from '@/domain/board';
import type { Box, Scene } from '@/domain/board';

const STEPS_DOWN_THE_VIEW = 32;
const DIRECTIONS = [
  { x: 0, y: 1 },
  { x: 1, y: 0 },
  { x: -1, y: 0 },
  { x: 0, y: -1 },
];

/**
 * Where something new goes: the middle of the view or, if marks are there, the first free place in
 * view below, beside or above them. Pictures are there to be written on, so they don't count.
 */
export function landingPlace(box: Box, view: Box, scene: Scene): Box {
  const [from, to] = [centreOf(box), centreOf(view)];
  const middle = transformBox(box, moveBy(to.x - from.x, to.y - from.y));
  const step = Math.max(1, heightOf(view) / STEPS_DOWN_THE_VIEW);
  for (const { x, y } of DIRECTIONS) {
    const onward = moveBy(x * step, y * step);
    for (let place = middle; encloses(view, place); place = transformBox(place, onward)) {
      if (scene.marksIn(grow(place, step)).length === 0) return place;
    }
  }
  return middle;
}
