import { execFileSync } from 'node:child_process';
import { PNG } from 'pngjs';

/** Of the pictures that poppler makes here. */
export const PIXELS_PER_POINT = 2;

const run = (tool, input, ...options) =>
  execFileSync(tool, options, { input, maxBuffer: 2 ** 30, stdio: 'pipe' });

/** A PDF as poppler reads it. */
export function poppler(pdf, password = '') {
  const ask = (tool, ...options) => run(tool, pdf, '-upw', password, ...options);
  const only = (page) => ['-cropbox', '-f', `${page}`, '-l', `${page}`];
  return {
    pageCount: () => Number(/^Pages:\s+(\d+)/m.exec(ask('pdfinfo', '-').toString())[1]),
    words: (page) =>
      ask('pdftotext', ...only(page), '-', '-')
        .toString()
        .split(/\s+/)
        .join(' ')
        .trim(),
    picture: (page) =>
      PNG.sync.read(ask('pdftoppm', '-png', '-r', `${72 * PIXELS_PER_POINT}`, ...only(page), '-')),
    imageCount: () =>
      ask('pdfimages', '-list', '-')
        .toString()
        .match(/^ *\d+ +\d+ image /gm)?.length ?? 0,
  };
}

export const pictureOfSvg = (svg) => PNG.sync.read(run('rsvg-convert', svg, '-b', 'white'));

export const pixelOf = ({ data, width }, x, y) => {
  const start = (Math.floor(y) * width + Math.floor(x)) * 4;
  return [data[start], data[start + 1], data[start + 2]];
};

export const differ = (one, other) => one.some((value, i) => Math.abs(value - other[i]) > 60);

/** The box around the pixels that pass a test, and how many do. */
export function findPixels(picture, passes) {
  const found = { left: Infinity, top: Infinity, right: 0, bottom: 0, count: 0 };
  for (let y = 0; y < picture.height; y++) {
    for (let x = 0; x < picture.width; x++) {
      if (!passes(pixelOf(picture, x, y), x, y)) continue;
      found.left = Math.min(found.left, x);
      found.top = Math.min(found.top, y);
      found.right = Math.max(found.right, x + 1);
      found.bottom = y + 1;
      found.count++;
    }
  }
  const { left, top, right, bottom, count } = found;
  return {
    x: (left + right) / 2,
    y: (top + bottom) / 2,
    width: right - left,
    height: bottom - top,
    count,
  };
}
