import { boundsOf, grow, intersection, transformBox, widthOf, type Box } from '../board';
import type { PageElement } from './pages';

/** One whole page is kept to about 24 MB of pixels. */
const LONGEST_WHOLE_SIDE = 2900;
const NARROWEST = 128;
/** Pixels drawn beyond the window, so that a small pan shows no blurred edge. */
const SPARE_PIXELS = 128;

/**
 * The pictures that show a page sharply at `scale` pixels a unit: all of it, at one of a few widths
 * so that most zooms reuse it, and over that the part in view when the whole would be too large.
 */
export function picturesOfPage(element: PageElement, scale: number, visible: Box | null) {
  const { x, y, w, h, assetId, page } = element.data;
  const widest = (LONGEST_WHOLE_SIDE * w) / Math.max(w, h);
  const step = Math.SQRT2 ** Math.ceil(2 * Math.log2(Math.max(w * scale, NARROWEST)));
  const whole = { assetId, page, width: Math.round(Math.min(step, widest)) };
  const shown = visible && intersection(grow(visible, SPARE_PIXELS / scale), boundsOf(element));
  if (!shown || w * scale <= widest) return { whole, detail: null };
  const part = transformBox(shown, { scaleX: 1 / w, scaleY: 1 / h, dx: -x / w, dy: -y / h });
  return { whole, detail: { assetId, page, part, width: Math.ceil(widthOf(shown) * scale) } };
}
