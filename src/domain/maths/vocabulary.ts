export type Curve = (x: number) => number;

export const CONSTANTS = new Map(Object.entries({ pi: Math.PI, e: Math.E, deg: Math.PI / 180 }));

const { sin, cos, tan, asin, acos, atan, sinh, cosh, tanh, sqrt, cbrt, abs, exp } = Math;
const { floor, ceil, round, sign, log2, log10 } = Math;

export const FUNCTIONS = new Map<string, Curve>(
  Object.entries({
    ...{ sin, cos, tan, asin, acos, atan, sinh, cosh, tanh },
    ...{ sqrt, cbrt, abs, exp, floor, ceil, round, sign, log2, log10 },
    ln: Math.log,
    log: log10,
    sec: (x: number) => 1 / cos(x),
    csc: (x: number) => 1 / sin(x),
    cosec: (x: number) => 1 / sin(x),
    cot: (x: number) => 1 / tan(x),
  }),
);
