import { TEXT_FONT, type DrawnPath, type DrawnText } from '@/domain/board';
import { AppError } from '@/domain/errors';
import { pixelSizeOf, type Artwork, type Framing } from '@/domain/library/artwork';
import type { Transfer } from '../media';
import { artworkOf, type Subject } from './artworkOf';

type Pen = CanvasRenderingContext2D;

function paintShape(pen: Pen, shape: DrawnPath | DrawnText) {
  pen.fillStyle = pen.strokeStyle = shape.color;
  pen.globalAlpha = shape.type === 'path' ? shape.opacity : 1;
  if (shape.type === 'text') {
    pen.font = `${shape.size}px ${TEXT_FONT}`;
    pen.fillText(shape.text, shape.x, shape.y);
  } else if (shape.strokeWidth > 0) {
    pen.lineWidth = shape.strokeWidth;
    pen.stroke(new Path2D(shape.d));
  } else {
    pen.fill(new Path2D(shape.d));
  }
}

async function paint(pen: Pen, { rules, pictures, marks }: Artwork) {
  pen.lineCap = pen.lineJoin = 'round';
  rules.forEach((rule) => paintShape(pen, rule));
  for (const { href, x, y, w, h } of pictures) {
    const image = new Image();
    image.src = href;
    await image.decode();
    pen.drawImage(image, x, y, w, h);
  }
  marks.forEach((mark) => paintShape(pen, mark));
}

export async function pngOf(
  subject: Subject,
  framing: Framing,
  job: Transfer = {},
): Promise<Uint8Array> {
  const artwork = await artworkOf(subject, framing, job);
  const canvas = Object.assign(document.createElement('canvas'), pixelSizeOf(framing));
  const pen = canvas.getContext('2d', { alpha: false });
  if (!pen) throw new AppError('pngFailed');
  pen.fillStyle = artwork.ground;
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.scale(framing.scale, framing.scale);
  await paint(pen, artwork);

  const png = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve));
  // Safari counts a canvas against its memory limit until it is shrunk.
  canvas.width = 0;
  if (!png) throw new AppError('pngFailed');
  return new Uint8Array(await png.arrayBuffer());
}
