import type { Box } from './geometry';

/** Points packed as x, y, pressure, x, y, pressure… */
export type Polyline = Float32Array;

export const STRIDE = 3;

export const pointCount = (line: Polyline) => line.length / STRIDE;

export function polylineBounds(line: Polyline): Box {
  let minX = Infinity;
  let minY = Infinity;
  let maxX = -Infinity;
  let maxY = -Infinity;
  for (let i = 0; i < line.length; i += STRIDE) {
    const x = line[i] ?? 0;
    const y = line[i + 1] ?? 0;
    if (x < minX) minX = x;
    if (x > maxX) maxX = x;
    if (y < minY) minY = y;
    if (y > maxY) maxY = y;
  }
  return { minX, minY, maxX, maxY };
}

/** The part between two positions, where 2.5 is halfway from the third point to the fourth. */
export function section(line: Polyline, from: number, to: number): Polyline {
  const part = line.slice(Math.floor(from) * STRIDE, (Math.ceil(to) + 1) * STRIDE);
  const valueAt = (position: number, field: number) => {
    const before = line[Math.floor(position) * STRIDE + field] ?? 0;
    const after = line[Math.ceil(position) * STRIDE + field] ?? 0;
    return before + (after - before) * (position % 1);
  };
  for (let field = 0; field < STRIDE; field++) {
    part[field] = valueAt(from, field);
    part[part.length - STRIDE + field] = valueAt(to, field);
  }
  return part;
}
