import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import JSZip from 'jszip';
import { PDFDocument, rgb } from 'pdf-lib';
import { PNG } from 'pngjs';
import { elementOf } from './board';

export const RED = [220, 30, 30];
export const BLUE = [30, 60, 220];
export const WHITE = [255, 255, 255];

const assetOf = (bytes, mimeType, pageCount = null) => ({
  id: createHash('sha256').update(bytes).digest('hex'),
  bytes: new Uint8Array(bytes),
  mimeType,
  pageCount,
});

/** `colourAt` gives each pixel's [red, green, blue]. */
export function pngOf(width, height, colourAt) {
  const png = new PNG({ width, height });
  for (let i = 0; i < width * height; i++) {
    png.data.set([...colourAt(i % width, Math.floor(i / width)), 255], i * 4);
  }
  return new Uint8Array(PNG.sync.write(png));
}

export const redImage = () =>
  assetOf(
    pngOf(8, 8, () => RED),
    'image/png',
  );

export async function bluePdf(pageCount) {
  const pdf = await PDFDocument.create();
  const color = rgb(...BLUE.map((part) => part / 255));
  for (let page = 0; page < pageCount; page++) {
    pdf.addPage([100, 100]).drawRectangle({ width: 100, height: 100, color });
  }
  return assetOf(await pdf.save(), 'application/pdf', pageCount);
}

/** A 100-unit square that shows an image, or one page of a PDF. */
export const pictureElement = (asset, x, y, page = 1) =>
  elementOf({
    kind: asset.pageCount ? 'pdfPage' : 'image',
    data: { x, y, w: 100, h: 100, assetId: asset.id, ...(asset.pageCount && { page }) },
  });

export const textElement = (text, x = 0, y = 0, size = 32) =>
  elementOf({ kind: 'text', data: { x, y, text, size } });

export function pixelsOf(bytes) {
  const { width, height, data } = PNG.sync.read(Buffer.from(bytes));
  const at = (x, y) => {
    const start = (Math.floor(y) * width + Math.floor(x)) * 4;
    return [...data.subarray(start, start + 3)];
  };
  const within = (left, top, w, h) =>
    Array.from({ length: w * h }, (_, i) => at(left + (i % w), top + i / w));
  return { width, height, at, within };
}

export const isDark = (pixel) => Math.max(...pixel) < 140;
export const isNear = (pixel, colour) => pixel.every((part, i) => Math.abs(part - colour[i]) < 12);

/** An SVG as librsvg, which shares no code with the app, draws it at twice its size. */
export const renderedSvg = (svg) =>
  pixelsOf(execFileSync('rsvg-convert', ['--zoom', '2'], { input: svg, maxBuffer: 2 ** 28 }));

export const MANIFEST = { format: 'chalkhour', version: 1, title: 'Fractions', assets: [] };

/** A zip that anyone might have made. Entries that are not text or bytes are written as JSON. */
export function zipWith(entries, compression = 'DEFLATE') {
  const zip = new JSZip();
  for (const [name, value] of Object.entries(entries)) {
    zip.file(
      name,
      typeof value === 'string' || ArrayBuffer.isView(value) ? value : JSON.stringify(value),
    );
  }
  return zip.generateAsync({ type: 'uint8array', compression, compressionOptions: { level: 1 } });
}

export const asPicked = (bytes) => ({ size: bytes.length, bytes: async () => bytes });
