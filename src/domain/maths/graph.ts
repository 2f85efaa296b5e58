import type { FigurePath } from '../board';
import { AppError } from '../errors';
import { clamp } from '../numbers';
import { readAxis, type Axis } from './axis';
import type { Figure } from './figure';
import { readFormula, splitFormulas, type Formula } from './formula';
import { latexOf } from './legend';
import { movePath } from './movePath';
import type { GraphSource } from './source';
import { trace } from './trace';

/** Draws LaTeX with letters of `size` board units. */
type Typesetter = (latex: string, size: number) => Figure;

interface Axes {
  x: Axis;
  y: Axis;
}

/** The plot is drawn in a square of this side from (0, 0), and then moved inside its margins. */
const SIDE = 400;
const MARGIN = 28;
const GAP = 5;
const TEXT = { tick: 13, name: 17 };
const LEGEND = { row: 28, swatch: 22 };
const GRID_COLOR = '#d9e1e6';
const CURVE_COLORS = ['#1d5fd0', '#c62828', '#17804f', '#7b3fb8', '#b85c00'];

const across = ({ from, to }: Axis, value: number) => ((value - from) / (to - from)) * SIDE;
const down = (axis: Axis, value: number) => SIDE - across(axis, value);
const upright = (x: number) => `M${x} 0V${SIDE}`;
const level = (y: number) => `M0 ${y}H${SIDE}`;

const moved = (paths: readonly FigurePath[], dx: number, dy: number) =>
  paths.map((path) => ({ ...path, d: movePath(path.d, ({ x, y }) => ({ x: x + dx, y: y + dy })) }));

/** Grid, axes and their labels, and how far the labels reach beyond the plot's sides. */
function frameOf({ x, y }: Axes, typeset: Typesetter) {
  const origin = { x: clamp(across(x, 0), 0, SIDE), y: clamp(down(y, 0), 0, SIDE) };
  const xTicks = x.ticks.map(({ value, label }) => ({
    at: across(x, value),
    ...typeset(label, TEXT.tick),
  }));
  const yTicks = y.ticks.map(({ value, label }) => ({
    at: down(y, value),
    ...typeset(label, TEXT.tick),
  }));
  const widest = (ticks: Figure[]) => Math.max(...ticks.map(({ width }) => width + GAP));
  const every = Math.ceil((widest(xTicks) * xTicks.length) / SIDE);
  // A label is left out where the other axis would run through it.
  const xLabels = xTicks.filter(
    ({ at }, index) => index % every === 0 && (at !== origin.x || origin.y === SIDE),
  );
  const yLabels = yTicks.filter(({ at }) => at !== origin.y || origin.x === 0);
  const [xName, yName] = [typeset('x', TEXT.name), typeset('y', TEXT.name)];
  const grid = [...xTicks.map(({ at }) => upright(at)), ...yTicks.map(({ at }) => level(at))];
  const paths: FigurePath[] = [
    { d: grid.join(''), strokeWidth: 1, color: GRID_COLOR },
    { d: upright(origin.x) + level(origin.y), strokeWidth: 1.4, color: null },
    ...xLabels.flatMap(({ at, width, paths }) => moved(paths, at - width / 2, origin.y + GAP)),
    ...yLabels.flatMap(({ at, width, height, paths }) =>
      moved(paths, origin.x - GAP - width, at - height / 2),
    ),
    ...moved(xName.paths, SIDE + GAP, origin.y - xName.height / 2),
    ...moved(yName.paths, origin.x - yName.width / 2, -GAP - yName.height),
  ];
  return { paths, overhang: Math.max(widest(yTicks) - origin.x, widest(xTicks) / 2) };
}

function curveOf(formula: Formula, { x, y }: Axes): string {
  const valueAt = (position: number) => x.from + (position / SIDE) * (x.to - x.from);
  const d =
    'x' in formula
      ? formula.x >= x.from && formula.x <= x.to && upright(across(x, formula.x))
      : trace((position) => down(y, formula.y(valueAt(position))), SIDE, SIDE);
  if (!d) throw new AppError('formulaOutOfView', { formula: formula.typed });
  return d;
}

/** A curve with its row of the legend. */
function plotted(typed: string, row: number, axes: Axes, typeset: Typesetter) {
  const curve = curveOf(readFormula(typed), axes);
  const name = typeset(latexOf(typed), TEXT.name);
  const middle = SIDE + MARGIN + (row + 0.5) * LEGEND.row;
  const left = LEGEND.swatch + 2 * GAP;
  const paths: FigurePath[] = [
    {
      d: `${curve}M0 ${middle}H${LEGEND.swatch}`,
      strokeWidth: 2.4,
      color: CURVE_COLORS[row] ?? null,
    },
    ...moved(name.paths, left, middle - name.height / 2),
  ];
  return { paths, width: left + name.width };
}

export function drawGraph(source: GraphSource, typeset: Typesetter): Figure {
  const formulas = splitFormulas(source.formulas);
  if (formulas.length > CURVE_COLORS.length) {
    throw new AppError('tooManyFormulas', { most: CURVE_COLORS.length });
  }
  const axes = {
    x: readAxis('x', source.xFrom, source.xTo),
    y: readAxis('y', source.yFrom, source.yTo),
  };
  const curves = formulas.map((typed, row) => plotted(typed, row, axes, typeset));
  const frame = frameOf(axes, typeset);
  const side = Math.max(MARGIN, frame.overhang);
  return {
    width: Math.max(SIDE, ...curves.map(({ width }) => width)) + 2 * side,
    height: SIDE + 2 * MARGIN + curves.length * LEGEND.row,
    paths: moved(
      [frame, ...curves].flatMap(({ paths }) => paths),
      side,
      MARGIN,
    ),
  };
}
