import UPNG from '@pdf-lib/upng';
import { buf as crc32 } from 'crc-32';
import { Deflate } from 'pako';
import { joinBytes } from '../storedBytes';
import { finish, type Steps } from '../sync/steps';

const SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);
const EIGHT_BIT_RGBA = [8, 6];
const CHANNELS = 4;
const WHITE = 255;
const UNFILTERED = 0;
/** Where a PNG's width and height are: after the signature and the header's length and name. */
const SIZE_AT = SIGNATURE.length + 8;

interface PixelSize {
  width: number;
  height: number;
}

function chunk(name: string, data: Uint8Array): Uint8Array {
  const bytes = new Uint8Array(data.length + 12);
  const view = new DataView(bytes.buffer);
  view.setUint32(0, data.length);
  bytes.set(new TextEncoder().encode(name), 4);
  bytes.set(data, 8);
  view.setInt32(data.length + 8, crc32(bytes.subarray(4, -4)));
  return bytes;
}

function header({ width, height }: PixelSize): Uint8Array {
  const data = new Uint8Array(13);
  const view = new DataView(data.buffer);
  view.setUint32(0, width);
  view.setUint32(4, height);
  data.set(EIGHT_BIT_RGBA, 8);
  return chunk('IHDR', data);
}

function hasSize(png: Uint8Array, { width, height }: PixelSize): boolean {
  const view = new DataView(png.buffer, png.byteOffset + SIZE_AT);
  return view.getUint32(0) === width && view.getUint32(4) === height;
}

/** A capture can be a pixel out, as points are rounded to pixels, so it is cut or padded to fit. */
function* deflateRows(png: Uint8Array, { width, height }: PixelSize, deflate: Deflate): Steps {
  const strip = UPNG.decode(png.slice().buffer);
  yield;
  const [frame] = UPNG.toRGBA8(strip);
  const pixels = new Uint8Array(frame ?? new ArrayBuffer(0));
  const kept = Math.min(width, strip.width) * CHANNELS;
  for (let row = 0; row < height; row++) {
    yield;
    const start = row * strip.width * CHANNELS;
    const line = new Uint8Array(1 + width * CHANNELS).fill(WHITE);
    line[0] = UNFILTERED;
    line.set(pixels.subarray(start, start + kept), 1);
    deflate.push(line);
  }
}

type CaptureStrip = (top: number, height: number) => Promise<Uint8Array>;

/** One PNG from strips captured in turn. Only one strip's pixels are in memory at a time. */
export async function pngFromStrips(
  size: PixelSize,
  pixelsPerStrip: number,
  capture: CaptureStrip,
  run: (steps: Steps) => void | Promise<void> = finish,
): Promise<Uint8Array> {
  const stripHeight = Math.max(1, Math.floor(pixelsPerStrip / size.width));
  const parts = [SIGNATURE, header(size)];
  const deflate = new Deflate({ level: 1 });
  deflate.onData = (data) => parts.push(chunk('IDAT', data as Uint8Array));

  for (let top = 0; top < size.height; top += stripHeight) {
    const height = Math.min(stripHeight, size.height - top);
    const strip = await capture(top, height);
    if (height === size.height && hasSize(strip, size)) return strip;
    await run(deflateRows(strip, { width: size.width, height }, deflate));
  }
  deflate.push(new Uint8Array(), true);
  return joinBytes([...parts, chunk('IEND', new Uint8Array())]);
}
