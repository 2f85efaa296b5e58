import {
  boundsOf,
  boundsOfAll,
  encloses,
  grow,
  heightOf,
  intersection,
  widthOf,
  type Box,
  type Scene,
} from '@/domain/board';
import type { OpenBoard } from '@/services/sync';
import { rememberedPlace } from './preferences';
import type { Viewport } from './viewport';

/** About half a page, in board units. */
const NEARBY = 500;

/** As much of a tall page as can be read at once. */
export function topOf(box: Box, { clearArea }: Viewport): Box {
  const tallness = Math.max(0.7, heightOf(clearArea) / widthOf(clearArea));
  return { ...box, maxY: Math.min(box.maxY, box.minY + Math.max(NEARBY, widthOf(box) * tallness)) };
}

/** The work around the latest mark or, with no marks, the top of the first picture. */
export function latestWork(scene: Scene, view: Viewport): Box | null {
  const mark = scene.latestMark();
  if (mark) {
    const near = grow(boundsOf(mark), NEARBY);
    return intersection(boundsOfAll(scene.search(near)) ?? near, near);
  }
  const whole = scene.bounds();
  const [picture] = whole ? scene.picturesIn(whole) : [];
  return picture ? topOf(boundsOf(picture), view) : null;
}

/** A board opens where this device left it, or else where its work can be seen. */
export function aimAtWork(view: Viewport, { place, scene }: OpenBoard): void {
  const remembered = rememberedPlace(place.id);
  if (remembered) view.moveTo(remembered);
  const whole = scene.bounds();
  const visible = view.visibleBox();
  const isInView = !whole || (remembered ? scene.hasAnythingIn(visible) : encloses(visible, whole));
  if (!isInView) view.fit(latestWork(scene, view) ?? whole);
  view.rest();
}
