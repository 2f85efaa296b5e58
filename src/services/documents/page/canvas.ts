import { toByteArray } from 'base64-js';
import type { Size } from '@/domain/documents/pages';

export type ImageType = 'image/jpeg' | 'image/png';

const JPEG_QUALITY = 0.92;

/** Runs `draw` on a canvas of its own, and returns the picture as a `data:` address. */
export async function paint(
  { width, height }: Size,
  type: ImageType,
  draw: (context: CanvasRenderingContext2D) => unknown,
): Promise<string> {
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(width));
  canvas.height = Math.max(1, Math.round(height));
  try {
    const context = canvas.getContext('2d', { willReadFrequently: true });
    if (!context) throw new Error('The browser has no memory for another canvas.');
    if (type === 'image/jpeg') {
      context.fillStyle = 'white';
      context.fillRect(0, 0, canvas.width, canvas.height);
    }
    await draw(context);
    // `toBlob` waits for idle time, which a hidden page may never be given.
    return canvas.toDataURL(type, JPEG_QUALITY);
  } finally {
    // Safari frees a canvas's memory only when it shrinks.
    canvas.width = canvas.height = 0;
  }
}

export const bytesOf = (dataUrl: string) => toByteArray(dataUrl.slice(dataUrl.indexOf(',') + 1));

/** iOS draws nothing on a canvas of more than this squared. */
const LONGEST_SIDE = 4096;

export function withinCanvasLimit({ width, height }: Size): Size {
  const scale = Math.min(1, LONGEST_SIDE / Math.max(width, height));
  return { width: width * scale, height: height * scale };
}
