import * as z from 'zod';
import { boardElementSchema, STRIDE, type BoardElement, type Polyline } from '@/domain/board';
import { AppError } from '@/domain/errors';
import { jsonObjects } from './jsonObjects';
import { FILE_LIMITS } from './manifest';

/** The number with the fewest decimals that reads back as the same 32-bit float. */
function shortest(value = 0): number {
  for (let scale = 10; scale <= 1e9; scale *= 10) {
    const short = Math.round(value * scale) / scale;
    if (Math.fround(short) === value) return short;
  }
  return value;
}

function unpacked(points: Polyline): number[][] {
  const triples = [];
  for (let i = 0; i < points.length; i += STRIDE) {
    triples.push([shortest(points[i]), shortest(points[i + 1]), shortest(points[i + 2])]);
  }
  return triples;
}

/** Anything but three numbers becomes NaN, which the element's schema refuses. */
function packed(triples: unknown[]): Polyline {
  const points = new Float32Array(triples.length * STRIDE).fill(NaN);
  triples.forEach((triple, index) => {
    const isPoint = Array.isArray(triple) && triple.length === STRIDE;
    if (isPoint && triple.every(Number.isFinite)) points.set(triple, index * STRIDE);
  });
  return points;
}

const withPoints = z.looseObject({
  data: z.looseObject({ points: z.custom<unknown[]>(Array.isArray).transform(packed).optional() }),
});

const toStored = (element: BoardElement) =>
  element.kind === 'stroke'
    ? { ...element, data: { ...element.data, points: unpacked(element.data.points) } }
    : element;

/** A JSON array, with one element on each line. */
export function encodeElements(elements: readonly BoardElement[]): Uint8Array {
  const lines = elements.map((element) => JSON.stringify(toStored(element)));
  return new TextEncoder().encode(`[\n${lines.join(',\n')}\n]\n`);
}

export function decodeElements(bytes: Uint8Array): BoardElement[] {
  const elements: BoardElement[] = [];
  for (const stored of jsonObjects(bytes, FILE_LIMITS.elementBytes)) {
    if (elements.length === FILE_LIMITS.elements)
      throw new AppError('boardFileTooLarge', FILE_LIMITS);
    elements.push(boardElementSchema.parse(withPoints.parse(stored)));
  }
  return elements.filter(({ deleted }) => !deleted);
}
