import { pixelSizeOf, type Framing } from '@/domain/library/artwork';
import { pngFromStrips } from '@/domain/library/pngStrips';
import type { Transfer } from '../media';
import { stopIfCancelled } from '../media/stopIfCancelled';
import { inSlices } from '../sync/inSlices';
import { artworkOf, type Subject } from './artworkOf';
import { capture } from './captureQueue';

/** 24 MB a bitmap. The largest PNG in one piece would be 268 MB, and Android gives up near 100. */
const PIXELS_PER_STRIP = 6_000_000;

export function pngOf(subject: Subject, framing: Framing, job: Transfer = {}): Promise<Uint8Array> {
  const { box, scale } = framing;
  const size = pixelSizeOf(framing);
  async function captureStrip(top: number, height: number) {
    stopIfCancelled(job.signal);
    job.onProgress?.(top / size.height);
    const strip = { ...box, minY: box.minY + top / scale, maxY: box.minY + (top + height) / scale };
    const artwork = await artworkOf(subject, framing, { signal: job.signal }, strip);
    return capture(artwork, { width: size.width, height });
  }
  return pngFromStrips(size, PIXELS_PER_STRIP, captureStrip, inSlices);
}
