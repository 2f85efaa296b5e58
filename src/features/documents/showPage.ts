import { boundsOf, centreOf, grow, heightOf, widthOf, type Draft } from '@/domain/board';
import { PAGE_GAP } from '@/domain/documents/placing';
import type { Editor } from '@/features/editor';

/** Brings the top of a page under the top bar, as wide as fits but no larger than `maxZoom`. */
export function showPage({ view }: Editor, page: Draft, maxZoom = 1): void {
  const box = grow(boundsOf(page), PAGE_GAP / 2);
  const clear = view.clearBox();
  const { zoom } = view.camera.getState();
  const width = Math.max(widthOf(box), (widthOf(clear) * zoom) / maxZoom);
  const height = (width * heightOf(clear)) / widthOf(clear);
  const minX = centreOf(box).x - width / 2;
  const window = { minX, minY: box.minY, maxX: minX + width, maxY: box.minY + height };
  view.fit(window, { maxZoom, margin: 0 });
}
