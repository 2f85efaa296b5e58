import fc from 'fast-check';
import { heightOf, intersection, overlaps, Scene, tombstoneOf, widthOf } from '@/domain/board';
import { finish } from '@/domain/sync/steps';
import { Batches } from '@/features/editor/tiles/batches';
import { cellsOver } from '@/features/editor/tiles/grid';
import { marksPainter, paperPainter } from '@/features/editor/tiles/painters';
import { Tiler } from '@/features/editor/tiles/tiler';
import { handwriting, strokeElement } from '../../support/board';

function windowOn(painter, { changes = 60_000 } = {}) {
  const tiler = new Tiler(painter, {
    density: 1,
    budget: { gaps: 60_000, changes, zooming: 3, panning: 3, resting: 50 },
  });
  let tiles = [];
  const frame = (camera, isResting = false) => {
    const { x, y, zoom } = camera;
    const visible = { minX: x, minY: y, maxX: x + 800 / zoom, maxY: y + 600 / zoom };
    const { sheets, ...progress } = tiler.advance({ camera, visible, isResting });
    tiles = sheets?.flatMap((sheet) => sheet.tiles) ?? tiles;
    return { tiles, visible, ...progress };
  };
  const rest = (camera) => {
    while (!frame(camera, true).isFinished);
    return tiles;
  };
  return { tiler, frame, rest };
}

const areaOf = (box) => (box ? widthOf(box) * heightOf(box) : 0);

test('however the camera moves, every frame shows each point of the window exactly once', () => {
  const pixels = fc.integer({ min: -400, max: 400 });
  const move = fc.tuple(pixels, pixels, fc.constantFrom(1, 0.9, 1.1, 0.5, 2, 0.05, 20));
  fc.assert(
    fc.property(fc.array(move, { minLength: 20 }), (moves) => {
      const { frame, rest } = windowOn(paperPainter('lined', '#000000'));
      let camera = { x: 0, y: 0, zoom: 1 };
      for (const [dx, dy, factor] of moves) {
        const zoom = Math.min(8, Math.max(0.1, camera.zoom * factor));
        camera = { x: camera.x + dx / zoom, y: camera.y + dy / zoom, zoom };
        const { tiles, visible } = frame(camera);
        const cells = tiles.map(({ cell }) => cell);
        const shown = cells.reduce((sum, cell) => sum + areaOf(intersection(cell, visible)), 0);
        expect(shown / areaOf(visible)).toBeCloseTo(1, 6);
        expect(cells.some((one) => cells.some((two) => one !== two && overlaps(one, two)))).toBe(
          false,
        );
      }
      expect(rest(camera).every(({ anchor }) => anchor.zoom === camera.zoom)).toBe(true);
    }),
    { seed: 5, numRuns: 15 },
  );
});

test.each([1, 1.3, 0.6, 4])('zooming out from a rest at %d has nothing left to paint', (start) => {
  const paint = jest.fn(paperPainter('lined', '#000000'));
  const { frame, rest } = windowOn(paint);
  const centred = (zoom) => ({ x: 900 - 400 / zoom, y: 500 - 300 / zoom, zoom });
  rest(centred(start));
  paint.mockClear();
  for (let zoom = start * 0.95; zoom >= 0.1; zoom *= 0.95) frame(centred(zoom));
  expect(paint).not.toHaveBeenCalled();
});

test('a change repaints only the tiles that it touches, in the next frame', () => {
  const scene = new Scene(handwriting(250));
  const { tiler, frame, rest } = windowOn(marksPainter(scene, 1));
  scene.subscribe(({ added, removed }) => tiler.invalidate([...added, ...removed]));
  const camera = { x: 0, y: 0, zoom: 1 };
  const before = rest(camera);
  const stroke = strokeElement({ color: '#abcdef' });
  const withStroke = (tiles) =>
    tiles.filter(({ shapes }) => shapes.some(({ color }) => color === '#abcdef'));

  scene.apply([stroke]);
  const { tiles } = frame(camera);
  expect(withStroke(tiles)).toHaveLength(1);
  expect(tiles.filter((tile) => !before.includes(tile))).toEqual(withStroke(tiles));

  scene.apply([tombstoneOf(stroke)]);
  expect(withStroke(frame(camera).tiles)).toEqual([]);
});

test('one person flooding a tile is cut short, and the ink over theirs is still drawn', () => {
  const points = Array.from({ length: 2000 }, (_, i) => [(i % 2) * 200 + 20, i / 10, 0.5]);
  const scribble = strokeElement({ points, authorId: 'pest' });
  const flood = Array.from({ length: 500 }, (_, i) => ({ ...scribble, id: `pest:${i}` }));
  const scene = new Scene([...flood, strokeElement({ color: '#abcdef' })]);
  const [cell] = cellsOver({ minX: 0, minY: 0, maxX: 1, maxY: 1 }, 256);
  const shapes = finish(marksPainter(scene, 1)(cell));
  expect(shapes.reduce((sum, { d }) => sum + d.length, 0)).toBeLessThan(3_000_000);
  expect(shapes.at(-1).color).toBe('#abcdef');
});

describe('strokes of one style share a path', () => {
  function batched(marks) {
    const batches = new Batches();
    for (const [d, color, minX, opacity = 1] of marks) {
      const box = { minX, minY: 0, maxX: minX + 10, maxY: 10 };
      batches.add({ type: 'path', d, color, opacity, strokeWidth: 0 }, box);
    }
    return batches.shapes().map(({ d }) => d);
  }

  test('past another colour that they do not cross', () => {
    expect(
      batched([
        ['a', 'black', 0],
        ['b', 'red', 20],
        ['c', 'black', 40],
      ]),
    ).toEqual(['ac', 'b']);
  });

  test('but never from over another colour to under it', () => {
    expect(
      batched([
        ['a', 'black', 0],
        ['b', 'red', 20],
        ['c', 'black', 25],
      ]),
    ).toEqual(['a', 'b', 'c']);
  });

  test('unless they are highlights that cross', () => {
    expect(
      batched([
        ['a', 'yellow', 0, 0.3],
        ['b', 'yellow', 5, 0.3],
        ['c', 'yellow', 12, 0.3],
      ]),
    ).toEqual(['ac', 'b']);
  });
});

test('a change too large for one frame leaves the old tiles up until the new ones are ready', () => {
  const scene = new Scene(handwriting(250));
  const { tiler, frame, rest } = windowOn(marksPainter(scene, 1), { changes: 3 });
  const camera = { x: 0, y: 0, zoom: 1 };
  rest(camera);
  const { tiles: before, visible } = frame(camera);
  const keysInView = (tiles) =>
    tiles.filter(({ cell }) => overlaps(cell, visible)).map(({ cell }) => cell.key);

  scene.apply(scene.all().map((element) => ({ ...element, color: '#abcdef' })));
  tiler.invalidate([scene.bounds()]);
  const { tiles, isWhole } = frame(camera);
  expect(isWhole).toBe(false);
  expect(keysInView(tiles)).toEqual(keysInView(before));

  const colors = rest(camera).flatMap(({ shapes }) => shapes.map(({ color }) => color));
  expect(new Set(colors)).toEqual(new Set(['#abcdef']));
});
