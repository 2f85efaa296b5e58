import fc from 'fast-check';
import {
  boardElementSchema,
  boundsOf,
  drawingOf,
  LIMITS,
  moveBy,
  scaleAbout,
  transformBox,
  transformElement,
} from '@/domain/board';
import { elementOf, strokeElement } from '../../support/board';

const frame = { x: 10, y: 20, w: 200, h: 100 };
const figure = (d) =>
  elementOf({
    kind: 'figure',
    data: { ...frame, source: 'x', viewWidth: 100, paths: [{ d, strokeWidth: 1, color: null }] },
  });
const text = (words, size = 20) =>
  elementOf({ kind: 'text', data: { x: 10, y: 20, text: words, size } });
const shape = (name, to = { x: 90, y: 60 }) =>
  elementOf({ kind: 'shape', data: { shape: name, from: { x: 10, y: 20 }, to } });

const SOUND = {
  stroke: strokeElement(),
  'partly erased highlight': strokeElement({ tool: 'highlighter', hidden: [0.5, 1.5] }),
  rectangle: shape('rectangle'),
  ellipse: shape('ellipse'),
  triangle: shape('triangle'),
  text: text('π √ ≤\n二次方程式'),
  image: elementOf({ kind: 'image', data: { ...frame, assetId: 'a1' } }),
  page: elementOf({ kind: 'pdfPage', data: { ...frame, assetId: 'a1', page: 3 } }),
  figure: figure('M0 0L50 25Q1 2 3.5 -4Z'),
};

describe.each(Object.entries(SOUND))('a %s', (_name, element) => {
  test('is accepted as it is', () => {
    expect(boardElementSchema.parse(element)).toEqual(element);
  });

  test.each([moveBy(30, -40), scaleAbout({ x: 5, y: 5 }, 2)])('takes its bounds along', (by) => {
    const expected = transformBox(boundsOf(element), by);
    const moved = boundsOf(transformElement(element, by));
    for (const edge of Object.keys(expected)) expect(moved[edge]).toBeCloseTo(expected[edge]);
  });
});

test.each(
  Object.entries({
    'no points': strokeElement({ points: [] }),
    'half a point': strokeElement({ points: [[1, 2]] }),
    'a point that is no number': strokeElement({ points: [[NaN, 0, 0.5]] }),
    'a point off the board': strokeElement({ points: [[1e9, 0, 0.5]] }),
    'impossible pressure': strokeElement({ points: [[0, 0, 50]] }),
    'too many points': strokeElement({ points: Array(LIMITS.points + 1).fill([0, 0, 0.5]) }),
    'hidden ranges out of order': strokeElement({ hidden: [2, 1] }),
    'an open hidden range': strokeElement({ hidden: [1] }),
    'ink as wide as a wall': strokeElement({ width: 1e5 }),
    'a colour that fetches something': strokeElement({ color: 'url(#paint)' }),
    'a place in the stack that nothing could top': strokeElement({ z: 2 ** 53 }),
    'a shape across the whole board': shape('line', { x: 1e6, y: 0 }),
    'endless text': text('a'.repeat(LIMITS.textLength + 1)),
    'text wider than any element may be': text('W'.repeat(2000), 1000),
    'path data that a phone would throw on': figure('M0 0L5'),
    'markup as path data': figure('M0 0"/><script>'),
    'too much path data': figure(`M0 0${'L1 1'.repeat(LIMITS.figureData)}`),
    'an unknown kind': elementOf({ kind: 'video', data: frame }),
  }),
)('refuses %s', (_name, element) => {
  expect(boardElementSchema.safeParse(element).success).toBe(false);
});

test('whatever is done to one field, an element is either refused or can be drawn', () => {
  const damage = fc.oneof(fc.anything({ withTypedArray: true }), fc.double(), fc.nat(500));
  fc.assert(
    fc.property(
      fc.constantFrom(...Object.values(SOUND)),
      fc.nat(),
      damage,
      (sound, pick, value) => {
        const fields = [...Object.keys(sound.data), 'width', 'data'];
        const field = fields[pick % fields.length];
        const damaged =
          field in sound.data
            ? { ...sound, data: { ...sound.data, [field]: value } }
            : { ...sound, [field]: value };
        const { data: accepted } = boardElementSchema.safeParse(damaged);
        if (!accepted) return;
        expect(Object.values(boundsOf(accepted)).every(Number.isFinite)).toBe(true);
        for (const drawn of drawingOf(accepted))
          expect(drawn.d ?? '').toMatch(/^[MLQCZmltz\d .-]*$/);
      },
    ),
    { seed: 7, numRuns: 3000 },
  );
});

test('text is drawn a line at a time, and a blank line keeps its room', () => {
  const [first, second] = drawingOf(text('one\n\nthree'));
  expect([first.text, second.text]).toEqual(['one', 'three']);
  expect(second.y - first.y).toBeCloseTo(2 * 20 * 1.3);
});

test('a figure’s paths are placed in its frame, in its colour', () => {
  expect(drawingOf(figure('M0 0L100 50'))).toEqual([
    { type: 'path', d: 'M10 20L210 120', color: '#1d1d1d', opacity: 1, strokeWidth: 2 },
  ]);
});
