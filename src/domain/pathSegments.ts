import parsePath from 'svgpath';
import type { Point } from './board/geometry';

export interface Segment {
  command: 'M' | 'L' | 'Q' | 'C' | 'Z';
  /** Where the segment before it ended. */
  from: Point;
  points: Point[];
}

/** Any SVG path data, as absolute segments of five kinds. */
export function segmentsOf(d: string): Segment[] {
  const segments: Segment[] = [];
  const path = parsePath(d).abs().unshort().unarc();
  path.iterate(([letter, ...values], _index, x, y) => {
    const full = letter === 'H' ? [...values, y] : letter === 'V' ? [x, ...values] : values;
    const points = Array.from({ length: full.length / 2 }, (_, pair) => ({
      x: full[2 * pair] ?? 0,
      y: full[2 * pair + 1] ?? 0,
    }));
    const command = letter.replace(/[HV]/, 'L') as Segment['command'];
    segments.push({ command, from: { x, y }, points });
  });
  return segments;
}
