import { distance, STRIDE, type Point, type Polyline } from '@/domain/board';
import type { Sample } from '../extension';

/** What a finger or a mouse presses with: it gives ink its nominal width. */
export const EVEN_PRESSURE = 0.5;

/** In pixels on screen. */
const LEAST_STEP = 1;
const JITTER = 6;
/** A light tap must still leave a decimal point that can be seen. */
const DOT_PRESSURE = 0.85;

export function pack(samples: readonly Sample[]): Polyline {
  const points = new Float32Array(samples.length * STRIDE);
  samples.forEach(({ x, y, pressure }, index) => points.set([x, y, pressure], index * STRIDE));
  return points;
}

/** The path of a pen, cleaned as it arrives. Its end is always the true one, so ink never lags. */
export class Trace {
  readonly samples: Sample[];
  last: Sample;
  length = 0;

  constructor(
    readonly first: Sample,
    private readonly zoom: number,
  ) {
    this.samples = [first];
    this.last = first;
  }

  add(raw: Sample): void {
    const { last, samples } = this;
    const step = distance(last, raw);
    if (step * this.zoom < LEAST_STEP) return;
    const before = samples.at(-2);
    if (before && distance(before, raw) * this.zoom < 2 * JITTER) {
      const eased = (axis: keyof Point) => (before[axis] + 2 * last[axis] + raw[axis]) / 4;
      samples[samples.length - 1] = { x: eased('x'), y: eased('y'), pressure: last.pressure };
    }
    this.last = { ...raw, pressure: (last.pressure + raw.pressure) / 2 };
    this.length += step;
    samples.push(this.last);
  }

  /** The finished stroke of a pen this wide. */
  finished(width: number): Sample[] {
    if (this.length >= Math.min(width, JITTER / this.zoom) / 2) return this.samples;
    return [{ ...this.first, pressure: Math.max(this.first.pressure, DOT_PRESSURE) }];
  }
}
