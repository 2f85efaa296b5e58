import type { PDFPageProxy } from 'pdfjs-dist';
import { heightOf, widthOf, type Box } from '@/domain/board/geometry';
import { paint, withinCanvasLimit } from './canvas';
import { failAsDamaged, imageNamed, pdfNamed, type Named } from './files';
import { redraw } from './images';

export interface PictureRequest extends Named {
  /** Counted from 1. An image has none. */
  page?: number | null;
  /** Of the picture that comes back, in pixels. */
  width: number;
  /** A part of the page, from 0 to 1 across and down. */
  part?: Box;
}

const WHOLE: Box = { minX: 0, minY: 0, maxX: 1, maxY: 1 };

/** One page's decoded images are kept, since zooming draws the same page again and again. */
let lastDrawn: PDFPageProxy | undefined;

function drawPage(page: PDFPageProxy, width: number, part: Box): Promise<string> {
  if (lastDrawn !== page) lastDrawn?.cleanup();
  lastDrawn = page;
  const viewport = page.getViewport({ scale: 1 });
  const shown = { width: viewport.width * widthOf(part), height: viewport.height * heightOf(part) };
  const size = withinCanvasLimit({ width, height: (width * shown.height) / shown.width });
  return paint(size, 'image/jpeg', ({ canvas }) => {
    const [across, down] = [canvas.width / shown.width, canvas.height / shown.height];
    const [left, top] = [part.minX * viewport.width, part.minY * viewport.height];
    const transform = [across, 0, 0, down, -left * across, -top * down];
    return page.render({ canvas, viewport, transform }).promise;
  });
}

export async function render({ assetId, page, width, part = WHOLE }: PictureRequest) {
  if (!page) return { url: (await redraw(imageNamed(assetId), width)).url };
  const found = await pdfNamed(assetId).getPage(page).catch(failAsDamaged);
  return { url: await drawPage(found, width, part) };
}
