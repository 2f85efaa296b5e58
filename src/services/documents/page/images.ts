import { isJpeg } from '@/domain/documents/fileType';
import { AppError } from '@/domain/errors';
import { MEGABYTE } from '@/domain/numbers';
import { bytesOf, paint, withinCanvasLimit, type ImageType } from './canvas';

/** A PNG larger than this is a photograph, which JPEG keeps in a fraction of the room. */
const LARGEST_PNG = 4 * MEGABYTE;

/** The browser turns a photo upright as it decodes it. */
function decode(bytes: Uint8Array): Promise<HTMLImageElement> {
  const image = new Image();
  image.src = URL.createObjectURL(new Blob([bytes as BlobPart]));
  return new Promise<HTMLImageElement>((resolve, reject) => {
    image.onload = () => resolve(image);
    image.onerror = () => reject(new AppError('imageDamaged'));
  }).finally(() => URL.revokeObjectURL(image.src));
}

/** Draws an image afresh, never larger than it is. */
export async function redraw(bytes: Uint8Array, widest = Infinity, as?: ImageType) {
  const mimeType = as ?? (isJpeg(bytes) ? 'image/jpeg' : 'image/png');
  const image = await decode(bytes);
  const scale = Math.min(1, widest / image.width);
  const size = withinCanvasLimit({ width: image.width * scale, height: image.height * scale });
  const url = await paint(size, mimeType, (context) => {
    context.imageSmoothingQuality = 'high';
    context.drawImage(image, 0, 0, context.canvas.width, context.canvas.height);
  });
  return { url, mimeType, size };
}

/** Only the pixels are kept, so the copy is upright and says nothing of where it was taken. */
export async function cleanImage({ bytes }: { bytes: Uint8Array }) {
  const first = await redraw(bytes);
  const tooHeavy = first.mimeType === 'image/png' && first.url.length > LARGEST_PNG;
  const { url, ...image } = tooHeavy ? await redraw(bytes, Infinity, 'image/jpeg') : first;
  return { ...image, bytes: bytesOf(url) };
}
