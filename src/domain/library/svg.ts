import { rounded, TEXT_FONT, type DrawnPath, type DrawnText } from '../board';
import { escapeMarkup } from '../markup';
import type { Artwork } from './artwork';

function path({ d, color, opacity, strokeWidth }: DrawnPath): string {
  const paint = strokeWidth > 0 ? 'stroke' : 'fill';
  const width = strokeWidth > 0 ? ` stroke-width="${strokeWidth}"` : '';
  const translucent = opacity < 1 ? ` ${paint}-opacity="${opacity}"` : '';
  return `<path d="${d}" ${paint}="${color}"${width}${translucent}/>`;
}

const text = ({ x, y, size, color, text: line }: DrawnText) =>
  `<text x="${rounded(x)}" y="${rounded(y)}" font-size="${size}" fill="${color}"` +
  ` xml:space="preserve">${escapeMarkup(line)}</text>`;

const image = ({ x, y, w, h, href }: Artwork['pictures'][number]) =>
  `<image x="${rounded(x)}" y="${rounded(y)}" width="${rounded(w)}" height="${rounded(h)}"` +
  ` preserveAspectRatio="none" xlink:href="${escapeMarkup(href)}"/>`;

/** A document that loads nothing from outside itself. */
export function svgOf(artwork: Artwork, title: string): string {
  const [width, height] = [rounded(artwork.width), rounded(artwork.height)];
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<svg xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink"' +
      ` width="${width}" height="${height}" viewBox="0 0 ${width} ${height}" fill="none"` +
      ` stroke-linecap="round" stroke-linejoin="round" font-family="${TEXT_FONT}">`,
    `<title>${escapeMarkup(title)}</title>`,
    `<rect width="${width}" height="${height}" fill="${artwork.ground}"/>`,
    ...artwork.rules.map(path),
    ...artwork.pictures.map(image),
    ...artwork.marks.map((mark) => (mark.type === 'path' ? path(mark) : text(mark))),
    '</svg>\n',
  ].join('\n');
}
