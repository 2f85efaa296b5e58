import { AppError } from '../errors';
import { readNumber } from './formula';

const MOST_TICKS = 12;
const FURTHEST = 1e9;
const NARROWEST = 1e-4;

export interface Axis {
  from: number;
  to: number;
  /** Each label is LaTeX. */
  ticks: { value: number; label: string }[];
}

/** 1, 2 or 5 times a power of ten. */
function roundStep(span: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(span / MOST_TICKS));
  return magnitude * ([1, 2, 5].find((times) => span / (times * magnitude) <= MOST_TICKS) ?? 10);
}

/** Halves and whole multiples of π. */
function piLabel(times: number): string {
  const top = Number.isInteger(times) ? times : times * 2;
  const factor = Math.abs(top) === 1 ? String(top).replace('1', '') : top;
  return times === 0 ? '0' : `${factor}\\pi${top === times ? '' : '/2'}`;
}

/** An axis with an end written in π is marked in multiples of π. */
export function readAxis(name: 'x' | 'y', typedFrom: string, typedTo: string): Axis {
  const [from, to] = [typedFrom, typedTo].map((typed) => {
    const value = readNumber(typed);
    if (!(Math.abs(value) <= FURTHEST)) throw new AppError('invalidAxisEnd', { typed });
    return value;
  }) as [number, number];
  if (to - from < NARROWEST) throw new AppError('invalidAxisRange', { name });
  const inPi = /pi|π/i.test(typedFrom + typedTo) && to - from >= Math.PI;
  const unit = inPi ? Math.PI : 1;
  const step = Math.max(roundStep((to - from) / unit), inPi ? 0.5 : 0);
  const first = Math.ceil(from / unit / step - 1e-9);
  const count = Math.floor(to / unit / step + 1e-9) - first + 1;
  const ticks = Array.from({ length: count }, (_, index) => {
    const times = Number(((first + index) * step).toPrecision(14));
    return { value: times * unit, label: inPi ? piLabel(times) : String(times) };
  });
  return { from, to, ticks };
}
