import { sum } from './numbers';

/**
 * On a phone, Firestore decodes a bytes value in one call with an argument for each byte, and
 * Hermes's whole stack holds 131,072 values. firestore.rules repeats this limit.
 */
export const PIECE_BYTES = 100_000;

/** Bytes as a field holds them: whole if they are few enough, and otherwise as a list of pieces. */
export function storedBytes(bytes: Uint8Array): Uint8Array | Uint8Array[] {
  if (bytes.length <= PIECE_BYTES) return bytes;
  return Array.from({ length: Math.ceil(bytes.length / PIECE_BYTES) }, (_, index) =>
    bytes.subarray(index * PIECE_BYTES, (index + 1) * PIECE_BYTES),
  );
}

export function joinBytes(pieces: readonly Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(sum(pieces.map(({ length }) => length)));
  let offset = 0;
  for (const piece of pieces) {
    whole.set(piece, offset);
    offset += piece.length;
  }
  return whole;
}

/** Converts a field's value, or each of its items if it is a list. */
export const convertEach = <From, To>(value: From | From[], convert: (item: From) => To) =>
  Array.isArray(value) ? value.map(convert) : convert(value);
