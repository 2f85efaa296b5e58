import { boundsOfAll, centreOf, grow, heightOf, widthOf } from '../board';
import type { Box, Draft, Scene } from '../board';
import { sum } from '../numbers';
import type { Size } from './pages';

/** At 100% a page is as large as in any PDF viewer. */
const UNITS_PER_POINT = 96 / 72;
/** Even 300 posters then fit on the board. */
const LONGEST_PAGE_SIDE = 4000;
export const PAGE_GAP = 32;
const IMAGE_SHARE_OF_VIEW = 0.8;

const NO_INK = { color: '#000000', width: 0 };

function onBoard({ width, height }: Size) {
  const scale = Math.min(UNITS_PER_POINT, LONGEST_PAGE_SIDE / Math.max(width, height));
  return { w: width * scale, h: height * scale };
}

/** Moves a box down until it covers nobody's work. */
function firstClearTop(wanted: Box, scene: Scene): number {
  let top = wanted.minY;
  for (;;) {
    const box = { ...wanted, minY: top, maxY: top + heightOf(wanted) };
    const inTheWay = boundsOfAll(scene.search(grow(box, PAGE_GAP)));
    if (!inTheWay) return top;
    top = inTheWay.maxY + 3 * PAGE_GAP;
  }
}

/** Locked pages in a column, each at its own size, in view or as little below it as is free. */
export function pageColumn(assetId: string, sizes: readonly Size[], view: Box, scene: Scene) {
  const frames = sizes.map(onBoard);
  const middle = centreOf(view).x;
  const half = Math.max(...frames.map(({ w }) => w)) / 2;
  const length = sum(frames.map(({ h }) => h + PAGE_GAP));
  const wanted = { ...view, minX: middle - half, maxX: middle + half, maxY: view.minY + length };
  let top = firstClearTop(wanted, scene);
  return frames.map(({ w, h }, index): Draft<'pdfPage'> => {
    const corner = { x: Math.round(middle - w / 2), y: Math.round(top) };
    top += h + PAGE_GAP;
    const data = { ...corner, w, h, assetId, page: index + 1 };
    return { kind: 'pdfPage', data, locked: true, ...NO_INK };
  });
}

/** In the middle of the view, and stepped aside from any picture that it would hide exactly. */
export function imageInView(assetId: string, size: Size, view: Box, scene: Scene): Draft<'image'> {
  const fit = Math.min(widthOf(view) / size.width, heightOf(view) / size.height);
  const scale = Math.min(1, fit * IMAGE_SHARE_OF_VIEW);
  const [w, h] = [size.width * scale, size.height * scale];
  const centre = centreOf(view);
  const taken = scene.picturesIn(view).filter(({ kind }) => kind === 'image');
  const isTaken = (x: number) => taken.some(({ data }) => Math.abs(data.x + data.w / 2 - x) < 1);
  let step = 0;
  while (isTaken(centre.x + step)) step += PAGE_GAP;
  const data = { x: centre.x + step - w / 2, y: centre.y + step - h / 2, w, h, assetId };
  return { kind: 'image', data, ...NO_INK };
}
