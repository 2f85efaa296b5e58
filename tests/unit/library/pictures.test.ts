import { Scene } from '@/domain/board';
import { pixelSizeOf, pngFraming, wholeBoard } from '@/domain/library/artwork';
import { pngFromStrips } from '@/domain/library/pngStrips';
import { thumbnailFraming } from '@/domain/library/thumbnail';
import { strokeElement } from '../../support/board';
import { pixelsOf, pngOf, WHITE } from '../../support/library';

const boxOf = (width, height) => ({ minX: -10, minY: 5, maxX: width - 10, maxY: height + 5 });

test.each([
  [boxOf(600, 400), 1, { width: 1200, height: 800 }],
  [boxOf(100, 50), 8, { width: 1600, height: 800 }],
  [boxOf(4096, 100), 1, { width: 8192, height: 200 }],
  [boxOf(3000, 30_000), 1, { width: 819, height: 8192 }],
  [boxOf(4_000_000, 50), 1, { width: 8192, height: 1 }],
])('a PNG is 2× and at most 8192 px a side: %j at zoom %d', (box, zoom, size) => {
  expect(pixelSizeOf(pngFraming(box, zoom))).toEqual(size);
});

test('an empty board has no whole to export', () => {
  expect(() => wholeBoard(new Scene())).toThrow('nothingToExport');
});

describe('a PNG captured in strips', () => {
  const size = { width: 20, height: 25 };
  const colourAt = (x, y) => [x * 10, y * 10, 7];

  test('has every pixel in its place', async () => {
    const capture = jest.fn(async (top, height) =>
      pngOf(20, height, (x, y) => colourAt(x, top + y)),
    );
    const joined = pixelsOf(await pngFromStrips(size, 200, capture));
    expect(capture.mock.calls).toEqual([
      [0, 10],
      [10, 10],
      [20, 5],
    ]);
    expect(joined.within(0, 0, 20, 25)).toEqual(
      pixelsOf(pngOf(20, 25, colourAt)).within(0, 0, 20, 25),
    );
  });

  test('keeps its size when the device rounds a capture by a pixel', async () => {
    const joined = pixelsOf(await pngFromStrips(size, 1000, async () => pngOf(21, 24, colourAt)));
    expect(joined).toMatchObject(size);
    expect([joined.at(19, 23), joined.at(19, 24)]).toEqual([colourAt(19, 23), WHITE]);
  });
});

test('the thumbnail of a long notebook shows its latest work', () => {
  const dotAt = (y) => strokeElement({ points: [[0, y, 0.5]] });
  const framing = thumbnailFraming(new Scene([dotAt(0), dotAt(90_000), dotAt(40_000)]));
  expect(pixelSizeOf(framing)).toEqual({ width: 480, height: 320 });
  expect(framing.box).toMatchObject({ minY: 39_840, maxY: 40_160 });
});
