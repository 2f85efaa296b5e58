import { StandardFonts, type PDFDocument, type PDFRef } from 'pdf-lib';
import {
  TEXT_FONT,
  type Drawn,
  type DrawnPath,
  type DrawnPicture,
  type DrawnText,
} from '@/domain/board/drawing';
import { isJpeg } from '@/domain/documents/fileType';
import { paint, withinCanvasLimit } from './canvas';
import { imageNamed } from './files';
import { numbers, pathOperators } from './pathOperators';

/** Pixels to a board unit, for text drawn as an image: 576 to the inch. */
const TEXT_SHARPNESS = 6;
/** The room that a line of any script needs above and below its baseline, in ems. */
const ASCENT = 1.2;
const DESCENT = 0.5;

type Resources = Record<'Font' | 'XObject' | 'ExtGState', Record<string, PDFRef>>;

const rgb = (color: string) =>
  numbers(...[1, 3, 5].map((at) => parseInt(color.slice(at, at + 2), 16) / 255));

/** Lists an object among the resources, and returns the name that content calls it by. */
function named(list: Record<string, PDFRef>, reference: PDFRef): string {
  list[`R${reference.objectNumber}`] = reference;
  return `/R${reference.objectNumber}`;
}

function placeImage(name: string, { x, y, w, h }: Pick<DrawnPicture, 'x' | 'y' | 'w' | 'h'>) {
  return `${numbers(w, 0, 0, -h, x, y + h)} cm ${name} Do`;
}

async function pictureOfText({ x, y, text, size, color }: DrawnText) {
  const font = `${size}px ${TEXT_FONT}`;
  const ruler = document.createElement('canvas').getContext('2d');
  if (ruler) ruler.font = font;
  const w = (ruler?.measureText(text).width ?? 0) + size / 4;
  const h = (ASCENT + DESCENT) * size;
  const pixels = withinCanvasLimit({ width: w * TEXT_SHARPNESS, height: h * TEXT_SHARPNESS });
  const url = await paint(pixels, 'image/png', (context) => {
    context.scale(context.canvas.width / w, context.canvas.height / h);
    Object.assign(context, { font, fillStyle: color }).fillText(text, 0, ASCENT * size);
  });
  return { url, frame: { x, y: y - ASCENT * size, w, h } };
}

/** Turns the board's shapes into PDF content, in board units. What pages share is stored once. */
export function createMarkWriter(pdf: PDFDocument) {
  const font = pdf.embedStandardFont(StandardFonts.Helvetica);
  const letters = new Set(font.getCharacterSet());
  const images = new Map<string, PDFRef>();
  const tints = new Map<number, PDFRef>();

  /** Multiplying leaves the text under a highlight as dark as it was. */
  function tint(opacity: number): PDFRef {
    const state = { CA: opacity, ca: opacity, BM: 'Multiply' };
    const reference = tints.get(opacity) ?? pdf.context.register(pdf.context.obj(state));
    tints.set(opacity, reference);
    return reference;
  }

  function path({ d, color, opacity, strokeWidth }: DrawnPath, resources: Resources) {
    const state = opacity < 1 ? `${named(resources.ExtGState, tint(opacity))} gs ` : '';
    return strokeWidth > 0
      ? `${state}${rgb(color)} RG ${numbers(strokeWidth)} w 1 J 1 j ${pathOperators(d)} S`
      : `${state}${rgb(color)} rg ${pathOperators(d)} f`;
  }

  async function text(line: DrawnText, resources: Resources) {
    if ([...line.text].every((letter) => letters.has(letter.codePointAt(0) ?? 0))) {
      const style = `${rgb(line.color)} rg ${named(resources.Font, font.ref)} ${numbers(line.size)} Tf`;
      return `BT ${style} ${numbers(1, 0, 0, -1, line.x, line.y)} Tm ${font.encodeText(line.text)} Tj ET`;
    }
    const { url, frame } = await pictureOfText(line);
    const image = await pdf.embedPng(url);
    // Compressed now, so that a page of such text is not held as raw pixels until the end.
    await image.embed();
    return placeImage(named(resources.XObject, image.ref), frame);
  }

  async function picture(drawn: DrawnPicture, resources: Resources) {
    const bytes = imageNamed(drawn.assetId);
    const embed = () => (isJpeg(bytes) ? pdf.embedJpg(bytes) : pdf.embedPng(bytes));
    const reference = images.get(drawn.assetId) ?? (await embed()).ref;
    images.set(drawn.assetId, reference);
    return placeImage(named(resources.XObject, reference), drawn);
  }

  function write(shape: Drawn, resources: Resources) {
    if (shape.type === 'path') return path(shape, resources);
    return shape.type === 'text' ? text(shape, resources) : picture(shape, resources);
  }

  return async (shapes: readonly Drawn[]) => {
    const resources: Resources = { Font: {}, XObject: {}, ExtGState: {} };
    const content = [];
    for (const shape of shapes) content.push(`q ${await write(shape, resources)} Q`);
    return { content: content.join('\n'), resources };
  };
}
