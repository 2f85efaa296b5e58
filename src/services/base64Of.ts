import { fromByteArray } from 'base64-js';
import type { Steps } from '@/domain/sync/steps';
import { inSlices } from './sync/inSlices';

/** A multiple of three, so that only the last piece is padded. */
const PIECE_BYTES = 12 * 1024;

function* encode(bytes: Uint8Array): Steps<string> {
  const pieces = [];
  for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
    pieces.push(fromByteArray(bytes.subarray(start, start + PIECE_BYTES)));
    yield;
  }
  return pieces.join('');
}

/** Encodes megabytes without holding up touches. */
export const base64Of = (bytes: Uint8Array) => inSlices(encode(bytes));
