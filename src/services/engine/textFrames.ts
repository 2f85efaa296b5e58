import { fromByteArray, toByteArray } from 'base64-js';
import type { Message } from './protocol';

// A WebView carries only text. A message crosses as JSON, followed by its bytes in slices of
// base64, so that a 50 MB file never becomes one string.
const SLICE_BYTES = 96 * 1024;

export function* framesOf({ payload: { bytes, ...payload }, ...message }: Message) {
  yield JSON.stringify({ ...message, payload, byteCount: bytes?.length });
  for (let start = 0; bytes && start < bytes.length; start += SLICE_BYTES) {
    yield fromByteArray(bytes.subarray(start, start + SLICE_BYTES));
  }
}

export function createFrameReader(onMessage: (message: Message) => void) {
  let message: Message | null = null;
  let filled = 0;
  return (frame: string) => {
    if (message) {
      const slice = toByteArray(frame);
      message.payload.bytes?.set(slice, filled);
      filled += slice.length;
    } else {
      const { byteCount, ...header } = JSON.parse(frame) as Message & { byteCount?: number };
      if (byteCount !== undefined) header.payload.bytes = new Uint8Array(byteCount);
      message = header;
      filled = 0;
    }
    if (filled < (message.payload.bytes?.length ?? 0)) return;
    const whole = message;
    message = null;
    onMessage(whole);
  };
}
