import type { BoardElement } from '../board';
import { sum } from '../numbers';

// A block is the packed form of some elements: a 32-bit length, that many bytes of JSON with one
// row an element, padding to a multiple of four, then all the strokes' points as 32-bit floats.
// Reading one is a single JSON.parse, and the points are used where they lie.

const WORD = 4;
const DELETED = 1;
const LOCKED = 2;

type Row = [
  id: string,
  kind: BoardElement['kind'],
  data: { points?: unknown },
  color: string,
  width: number,
  z: number,
  updatedAt: number,
  flags: number,
  ...extras: unknown[],
];

/** An element written out, ready to go into a block. */
interface Entry {
  row: string;
  points: Float32Array | null;
  /** It adds no more than this to a block. */
  bytes: number;
}

/** What a block takes besides its entries, at most. */
const BLOCK_OVERHEAD = 3 * WORD;

const toWords = (bytes: number) => Math.ceil(bytes / WORD) * WORD;

export function entryOf(element: BoardElement, ...extras: unknown[]): Entry {
  const { id, kind, color, width, z, updatedAt } = element;
  const points = element.kind === 'stroke' ? element.data.points : null;
  const data = { ...element.data, points: points?.length };
  const flags = (element.deleted ? DELETED : 0) | (element.locked ? LOCKED : 0);
  const fields: Row = [id, kind, data, color, width, z, updatedAt, flags, ...extras];
  const row = JSON.stringify(fields);
  // A stroke's row is all ASCII, so it needs no encoding to be measured.
  const bytes = points ? row.length + points.byteLength : new TextEncoder().encode(row).length;
  return { row, points, bytes: bytes + 1 };
}

export function writeBlock(entries: readonly Entry[]): Uint8Array {
  const json = new TextEncoder().encode(`[${entries.map(({ row }) => row).join()}]`);
  const start = WORD + toWords(json.length);
  const count = sum(entries.map(({ points }) => points?.length ?? 0));
  const block = new Uint8Array(start + count * WORD);
  new DataView(block.buffer).setUint32(0, json.length, true);
  block.set(json, WORD);
  const floats = new Float32Array(block.buffer, start);
  let next = 0;
  for (const { points } of entries) {
    if (!points) continue;
    floats.set(points, next);
    next += points.length;
  }
  return block;
}

/** The same bytes, at an address that typed arrays of words can be laid over. */
export const aligned = (bytes: Uint8Array) =>
  bytes.byteOffset % WORD === 0 ? bytes : new Uint8Array(bytes);

/**
 * Throws if the bytes are no block or hold more than `mostRows`. The elements are only as sound as
 * the bytes' source: anything that a client wrote must be validated.
 */
export function readBlock<Item>(
  bytes: Uint8Array,
  mostRows: number,
  itemOf: (element: BoardElement, first: unknown, second: unknown) => Item,
): Item[] {
  const { buffer, byteOffset, length } = aligned(bytes);
  const jsonLength = new DataView(buffer, byteOffset, length).getUint32(0, true);
  const start = WORD + toWords(jsonLength);
  if (start > length) throw new RangeError('The block is cut short.');
  const rows: Row[] = JSON.parse(new TextDecoder().decode(bytes.subarray(WORD, WORD + jsonLength)));
  if (rows.length > mostRows) throw new RangeError('The block has too many rows.');
  const floats = new Float32Array(buffer, byteOffset + start, Math.floor((length - start) / WORD));

  let next = 0;
  let authorId = '';
  return rows.map((row) => {
    const { 0: id, 1: kind, 2: data, 3: color, 4: width, 5: z, 6: updatedAt, 7: flags } = row;
    if (kind === 'stroke') {
      const end = next + Number(data.points);
      if (!(end > next && end <= floats.length)) throw new RangeError('Points are missing.');
      data.points = floats.subarray(next, end);
      next = end;
    }
    // Neighbours nearly always share an author, and so can share the string.
    const author = id.slice(0, Math.max(0, id.indexOf(':')));
    if (author !== authorId) authorId = author;
    const deleted = (flags & DELETED) !== 0;
    const locked = (flags & LOCKED) !== 0;
    const element = { id, kind, data, color, width, z, authorId, updatedAt, deleted, locked };
    return itemOf(element as BoardElement, row[8], row[9]);
  });
}

/** Gathers entries into blocks that keep within both limits. */
export class BlockWriter {
  private readonly blocks: Uint8Array[] = [];
  private entries: Entry[] = [];
  private bytes = BLOCK_OVERHEAD;

  constructor(private readonly most: { bytes: number; rows: number }) {}

  /** Returns the index of the block that the entry is in. */
  add(entry: Entry): number {
    if (this.bytes + entry.bytes > this.most.bytes || this.entries.length === this.most.rows) {
      this.closeBlock();
    }
    this.entries.push(entry);
    this.bytes += entry.bytes;
    return this.blocks.length;
  }

  end(): Uint8Array[] {
    this.closeBlock();
    return this.blocks;
  }

  private closeBlock(): void {
    if (this.entries.length > 0) this.blocks.push(writeBlock(this.entries));
    this.entries = [];
    this.bytes = BLOCK_OVERHEAD;
  }
}
