import { randomUUID } from 'node:crypto';
import { generateBoard } from '../../bench/peers/src/board.mjs';

let lastZ = 0;

/** Any draft as a whole element. Its id follows `authorId`. */
export function elementOf({ authorId = 'local', ...fields }) {
  return {
    id: `${authorId}:${randomUUID()}`,
    color: '#1d1d1d',
    width: 3,
    z: ++lastZ,
    authorId,
    updatedAt: 1,
    deleted: false,
    locked: false,
    ...fields,
  };
}

const SHORT_LINE = [
  [100, 200, 0.5],
  [150, 200, 0.5],
  [200, 200, 0.5],
];

/** `points` are [x, y, pressure]; the other fields are the element's own. */
export function strokeElement({ points = SHORT_LINE, tool = 'pen', hidden = [], ...fields } = {}) {
  const data = { tool, points: Float32Array.from(points.flat()), hidden };
  return elementOf({ kind: 'stroke', data, ...fields });
}

/** Pages of seeded handwriting from the origin, the same as the peer comparison draws. */
export function handwriting(count, seed = 1, fields = {}) {
  return generateBoard(count, seed).strokes.map((stroke) =>
    strokeElement({ ...stroke, ...fields }),
  );
}

/** A block around any text, with room for a few points. */
export function blockOf(json) {
  const text = Buffer.from(json);
  const length = Buffer.alloc(4);
  length.writeUInt32LE(text.length);
  return Buffer.concat([length, text, Buffer.alloc(64)]);
}
