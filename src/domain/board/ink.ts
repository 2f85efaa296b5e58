import { getStroke } from 'perfect-freehand';
import { rounded, type Viewpoint } from './drawing';
import { STRIDE, type Polyline } from './polyline';

/** At half pressure ink has its nominal width; at none and at full, this much less and more. */
export const THINNING = 0.55;

/** perfect-freehand has thresholds in fixed units, so every stroke is scaled to one width for it. */
const NIB = 16;
const NIB_OPTIONS = {
  size: NIB,
  thinning: THINNING,
  streamline: 0,
  simulatePressure: false,
  last: true,
};
/** Its caps have far more points than a curve through them needs. */
const LEAST_GAP = NIB / 4;

/** How far, in pixels, a simplified line may stray. */
const TOLERANCE = 0.6;

// Writing numbers is most of the cost of a path, and the same few small steps recur.
const TABLED = 3000;
const stepTexts = new Array<string | undefined>(2 * TABLED).fill(undefined);
const spell = (hundredths: number) => `${hundredths < 0 ? '' : ' '}${hundredths / 100}`;
const step = (hundredths: number) =>
  hundredths > -TABLED && hundredths < TABLED
    ? (stepTexts[hundredths + TABLED] ??= spell(hundredths))
    : spell(hundredths);

/** The hundredths of a unit that curves are written in. A tenth of a pixel is too fine to see. */
const grainAt = ({ scale }: Viewpoint) => (scale > 1 ? 1 : 10);

const moveToStart = (line: Polyline, from: Viewpoint) =>
  `M${rounded((line[0] ?? 0) - from.x)} ${rounded((line[1] ?? 0) - from.y)}`;

/** Some renderers draw no cap on a line of no length. */
const DOT = 'l0.01 0';

/**
 * Steps from the first of these x, y pairs to the last, curving through the midpoints between them.
 * `t` mirrors each control point from the one before, so pairs are rounded to twice the grain:
 * midpoints are then exact, and no error builds up.
 */
function curveThrough(pairs: number[], grain: number): string {
  const snap = (value = 0) => 2 * grain * Math.round((value * 50) / grain);
  const parts = ['t'];
  let x = snap(pairs[0]);
  let y = snap(pairs[1]);
  let penX = x;
  let penY = y;
  for (let i = 2; i < pairs.length; i += 2) {
    const nextX = snap(pairs[i]);
    const nextY = snap(pairs[i + 1]);
    const midX = (x + nextX) >> 1;
    const midY = (y + nextY) >> 1;
    parts.push(step(midX - penX), step(midY - penY));
    x = nextX;
    y = nextY;
    penX = midX;
    penY = midY;
  }
  parts.push(step(x - penX), step(y - penY));
  return parts.join('');
}

/** One pass: a path of length L between ends c apart strays from them by at most √(L² − c²) / 2. */
function simplified(line: Polyline, from: Viewpoint): string {
  const tolerance = TOLERANCE / from.scale;
  const grain = tolerance > 1 ? 100 : 10;
  const snap = (units: number) => (Math.round((units * 100) / grain) * grain) | 0;
  let x = line[0] ?? 0;
  let y = line[1] ?? 0;
  const startX = snap(x - from.x) / 100;
  const startY = snap(y - from.y) / 100;
  const parts = ['l'];
  let penX = from.x + startX;
  let penY = from.y + startY;
  let keptX = x;
  let keptY = y;
  let length = 0;
  for (let i = STRIDE; i <= line.length; i += STRIDE) {
    const isEnd = i === line.length;
    const nextX = isEnd ? x : (line[i] ?? 0);
    const nextY = isEnd ? y : (line[i + 1] ?? 0);
    const hop = Math.sqrt((nextX - x) * (nextX - x) + (nextY - y) * (nextY - y));
    const chord = (nextX - keptX) * (nextX - keptX) + (nextY - keptY) * (nextY - keptY);
    length += hop;
    if (isEnd || length * length - chord > 4 * tolerance * tolerance) {
      const dx = snap(x - penX);
      const dy = snap(y - penY);
      if (dx !== 0 || dy !== 0) parts.push(step(dx), step(dy));
      penX += dx / 100;
      penY += dy / 100;
      keptX = x;
      keptY = y;
      length = hop;
    }
    x = nextX;
    y = nextY;
  }
  return `M${startX} ${startY}${parts.length > 1 ? parts.join('') : DOT}`;
}

/** Path data for the middle of a stroke, to be drawn as a line. */
export function centreLine(line: Polyline, from: Viewpoint): string {
  if (from.scale < 1) return simplified(line, from);
  const start = moveToStart(line, from);
  const pairs = [];
  for (let i = 0; i < line.length; i += STRIDE) pairs.push(line[i] ?? 0, line[i + 1] ?? 0);
  return start + DOT + (pairs.length > 2 ? curveThrough(pairs, grainAt(from)) : '');
}

/** A point just short of the end keeps the curve into the cap from narrowing a long last step. */
function pinEnd(points: number[][]): void {
  const [[fromX = 0, fromY = 0] = [], [x = fromX, y = fromY, pressure = 0] = []] = points.slice(-2);
  const back = NIB / Math.hypot(x - fromX, y - fromY);
  if (back < 0.5) points.splice(-1, 0, [x + (fromX - x) * back, y + (fromY - y) * back, pressure]);
}

function outlineSteps(line: Polyline, width: number, grain: number): string {
  const scale = NIB / width;
  const startX = line[0] ?? 0;
  const startY = line[1] ?? 0;
  const points = [];
  for (let i = 0; i < line.length; i += STRIDE) {
    const x = ((line[i] ?? 0) - startX) * scale;
    const y = ((line[i + 1] ?? 0) - startY) * scale;
    points.push([x, y, line[i + 2] ?? 0]);
  }
  pinEnd(points);
  const pairs = [];
  let lastX = Infinity;
  let lastY = Infinity;
  for (const point of getStroke(points, NIB_OPTIONS)) {
    if (Math.abs(point[0] - lastX) + Math.abs(point[1] - lastY) < LEAST_GAP) continue;
    lastX = point[0];
    lastY = point[1];
    pairs.push(lastX / scale, lastY / scale);
  }
  return `m${rounded(pairs[0] ?? 0)} ${rounded(pairs[1] ?? 0)}${curveThrough(pairs, grain)}z`;
}

/** Characters in each of the two generations of remembered outlines. */
const GENERATION = 150_000;
type Outlines = WeakMap<Polyline, { width: number; grain: number; steps: string }>;
let recent: Outlines = new WeakMap();
let older: Outlines = new WeakMap();
let recentSize = 0;

/** Path data for the edge of a pen stroke, to be filled. Recent ones are remembered. */
export function outline(line: Polyline, width: number, from: Viewpoint): string {
  const grain = grainAt(from);
  let known = recent.get(line) ?? older.get(line);
  if (known?.width !== width || known.grain !== grain) {
    known = { width, grain, steps: outlineSteps(line, width, grain) };
  }
  if (recent.get(line) !== known) {
    recentSize += known.steps.length;
    if (recentSize > GENERATION) [older, recent, recentSize] = [recent, new WeakMap(), 0];
    recent.set(line, known);
  }
  return moveToStart(line, from) + known.steps;
}

/** An outline is remembered from its stroke's start, so a stroke that only moves can keep it. */
export function shareOutline(line: Polyline, moved: Polyline): void {
  const known = recent.get(line) ?? older.get(line);
  if (known) recent.set(moved, known);
}
