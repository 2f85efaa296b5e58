import { sum } from '../numbers';
import { aligned } from './block';
import type { Steps } from './steps';

// Blocks one after another, each behind its length in words and its checksum.

const HEADER_WORDS = 2;
export const FRAME_OVERHEAD = HEADER_WORDS * Int32Array.BYTES_PER_ELEMENT;

const wordsOf = ({ buffer, byteOffset, length }: Uint8Array) =>
  new Int32Array(buffer, byteOffset, length >>> 2);

const bytesOf = ({ buffer, byteOffset, byteLength }: Int32Array) =>
  new Uint8Array(buffer, byteOffset, byteLength);

/** A word at a time: a CRC, which goes by bytes, would take most of a large board's opening. */
function checksumOf(words: Int32Array): number {
  let sum = 1;
  for (let i = 0, count = words.length; i < count; i++) sum = (sum * 31 + (words[i] ?? 0)) | 0;
  return sum;
}

export function* joinFrames(blocks: readonly Uint8Array[]): Steps<Uint8Array> {
  const bytes = new Uint8Array(sum(blocks.map(({ length }) => length + FRAME_OVERHEAD)));
  const joined = wordsOf(bytes);
  let next = 0;
  for (const words of blocks.map(wordsOf)) {
    joined.set([words.length, checksumOf(words)], next);
    joined.set(words, next + HEADER_WORDS);
    next += HEADER_WORDS + words.length;
    yield;
  }
  return bytes;
}

/** Hands over every block that is undamaged, and says whether they all were. */
export function* readFrames(bytes: Uint8Array, take: (block: Uint8Array) => void): Steps<boolean> {
  const joined = wordsOf(aligned(bytes));
  let sound = bytes.length > 0 && joined.byteLength === bytes.length;
  for (let next = 0; next < joined.length;) {
    const start = next + HEADER_WORDS;
    const end = start + (joined[next] ?? 0);
    if (end <= start || end > joined.length) return false;
    const words = joined.subarray(start, end);
    if (checksumOf(words) === joined[next + 1]) take(bytesOf(words));
    else sound = false;
    next = end;
    yield;
  }
  return sound;
}
