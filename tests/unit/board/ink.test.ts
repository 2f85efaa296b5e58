import {
  boundsOf,
  boxAround,
  drawingOf,
  encloses,
  grow,
  heightOf,
  linesOf,
  rubOut,
  touches,
  widthOf,
} from '@/domain/board';
import { handwriting, strokeElement } from '../../support/board';

/** Where the pen is after each step of a stroke's path data. */
function stopsOf(d) {
  let pen = { x: 0, y: 0 };
  return [...d.matchAll(/(M?)(-?[\d.]+) ?(-?[\d.]+)/g)].map(([, absolute, x, y]) => {
    pen = absolute ? { x: +x, y: +y } : { x: pen.x + +x, y: pen.y + +y };
    return pen;
  });
}

const level = (pressure, fields = {}) =>
  strokeElement({ points: [0, 25, 50, 75, 100].map((x) => [x, 0, pressure]), ...fields });

const inkedBox = (stroke) => boxAround(stopsOf(drawingOf(stroke)[0].d));

test('pressure sets the width of the pen but not of the highlighter', () => {
  expect(heightOf(inkedBox(level(0.5, { width: 10 })))).toBeCloseTo(10, 0);
  expect(heightOf(inkedBox(level(1)))).toBeGreaterThan(2.5 * heightOf(inkedBox(level(0.05))));
  expect(drawingOf(level(1, { tool: 'highlighter', width: 20 }))).toMatchObject([
    { strokeWidth: 20, opacity: 0.35 },
  ]);
});

test('a tap leaves a dot at every level of detail', () => {
  const tap = strokeElement({ points: [[40, 40, 0.5]], width: 4 });
  expect(widthOf(inkedBox(tap))).toBeGreaterThan(3.5);
  expect(heightOf(inkedBox(tap))).toBeGreaterThan(3.5);
  expect(drawingOf(tap, { x: 0, y: 0, scale: 0.125 })).toMatchObject([
    { d: 'M40 40l0.01 0', strokeWidth: 4 },
  ]);
});

test('ink stays within its stroke’s bounds, so that no tile cuts it off', () => {
  for (const stroke of handwriting(200, 3)) {
    expect(encloses(grow(boundsOf(stroke), 0.05), inkedBox(stroke))).toBe(true);
  }
});

test.each([0.125, 0.25])('at a scale of %d a simplified stroke strays under a pixel', (scale) => {
  for (const stroke of handwriting(50, 4)) {
    const stops = stopsOf(drawingOf(stroke, { x: 0, y: 0, scale })[0].d);
    const simplified = strokeElement({ points: stops.map(({ x, y }) => [x, y, 0]), width: 0 });
    const { points } = stroke.data;
    expect(stops.length).toBeLessThan(points.length / 3 / 2);
    for (let i = 0; i < points.length; i += 3) {
      expect(touches(simplified, { x: points[i], y: points[i + 1] }, 0.6 / scale)).toBe(true);
    }
  }
});

describe('rubbing out', () => {
  const endsOf = (stroke) => linesOf(stroke).map((line) => [line[0], line.at(-3)].map(Math.round));

  test('leaves one element with a gap as wide as the eraser and the ink', () => {
    const stroke = level(0.5, { width: 4 });
    const rubbed = rubOut(stroke, { x: 40, y: 0 }, 8);
    expect(rubbed).toMatchObject({ id: stroke.id, deleted: false });
    expect(endsOf(rubbed)).toEqual([
      [0, 30],
      [50, 100],
    ]);
    expect(touches(rubbed, { x: 40, y: 0 }, 2)).toBe(false);
  });

  test('joins gaps that meet, and deletes a stroke with nothing left', () => {
    const rub = (stroke, x) => rubOut(stroke, { x, y: 0 }, 20);
    expect([10, 40].reduce(rub, level(0.5)).data.hidden).toHaveLength(2);
    expect([90, 10, 50].reduce(rub, level(0.5)).deleted).toBe(true);
  });

  test('takes a dot, and spares ink out of reach', () => {
    const dot = strokeElement({ points: [[0, 0, 0.5]] });
    expect(rubOut(dot, { x: 3, y: 0 }, 4).deleted).toBe(true);
    expect(rubOut(dot, { x: 30, y: 0 }, 4)).toBe(dot);
  });
});
