import { execFileSync } from 'node:child_process';
import fc from 'fast-check';
import JSZip from 'jszip';
import { PAPERS, SHAPES } from '@/domain/board';
import { readBoardFile, writeBoardFile } from '@/domain/library/boardFile';
import { elementOf, strokeElement } from '../../support/board';
import {
  asPicked,
  bluePdf,
  MANIFEST,
  pictureElement,
  redImage,
  textElement,
  zipWith,
} from '../../support/library';

const open = (bytes) => readBoardFile(asPicked(bytes));
const image = redImage();

// JSON has no negative zero.
const number = (min, max) => fc.double({ min, max, noNaN: true }).map((value) => value + 0);
const float = (min, max) => fc.float({ min, max, noNaN: true }).map((value) => value + 0);
const place = fc.oneof(
  number(-2e4, 2e4),
  fc.integer({ min: -2e7, max: 2e7 }).map((n) => n / 997),
);
const along = fc.oneof(
  float(-2e4, 2e4),
  fc.integer({ min: -2e7, max: 2e7 }).map((n) => n / 997),
);
const point = fc.record({ x: place, y: place });
const frame = { x: place, y: place, w: number(1, 900), h: number(1, 900) };
const anyText = fc.oneof(
  fc.string({ unit: 'binary', minLength: 1 }),
  fc.string({ unit: fc.constantFrom(...'{}[]"\\,\n'), minLength: 1 }),
);

const DATA = {
  stroke: {
    tool: fc.constantFrom('pen', 'highlighter'),
    points: fc
      .array(fc.tuple(along, along, float(0, 1)), { minLength: 1 })
      .map((points) => Float32Array.from(points.flat())),
    hidden: fc.constantFrom([], [0.25, 0.5]),
  },
  shape: { shape: fc.constantFrom(...SHAPES), from: point, to: point },
  text: { x: place, y: place, text: anyText, size: number(1, 200) },
  image: { ...frame, assetId: fc.constant(image.id) },
  figure: {
    ...frame,
    source: anyText,
    viewWidth: fc.constant(100),
    paths: fc.constant([{ d: 'M1 2L3.5 4Z', strokeWidth: 0, color: null }]),
  },
  paper: { pattern: fc.constantFrom(...PAPERS) },
};

const anyElement = fc
  .oneof(
    ...Object.entries(DATA).map(([kind, data]) =>
      fc.record({
        kind: fc.constant(kind),
        data: fc.record(data),
        width: number(0, 40),
        z: fc.integer({ min: -99, max: 99 }),
        locked: fc.boolean(),
      }),
    ),
  )
  .map(elementOf);

test('export followed by import gives the same board', () =>
  fc.assert(
    fc.asyncProperty(fc.array(anyElement, { maxLength: 30 }), async (others) => {
      const board = {
        title: 'Ułamki π',
        elements: [pictureElement(image, 0, 0), ...others],
        assets: [image],
      };
      expect(await open(await writeBoardFile(board))).toEqual(board);
    }),
    { seed: 3, numRuns: 60 },
  ));

test('a 100-page PDF is in the file once, and points are written as [x, y, pressure]', async () => {
  const pdf = await bluePdf(100);
  const pages = Array.from({ length: 100 }, (_, i) => pictureElement(pdf, 0, i * 120, i + 1));
  const elements = [strokeElement({ points: [[1.1, 2, 0.35]] }), ...pages];
  const zip = await JSZip.loadAsync(
    await writeBoardFile({ title: 'Paper 1', elements, assets: [pdf] }),
  );

  expect(Object.keys(zip.files)).toEqual([
    'manifest.json',
    'elements.json',
    `assets/${pdf.id}.pdf`,
  ]);
  expect(JSON.parse(await zip.file('manifest.json').async('text'))).toEqual({
    ...MANIFEST,
    title: 'Paper 1',
    assets: [{ id: pdf.id, mimeType: 'application/pdf', pageCount: 100 }],
  });
  const stored = JSON.parse(await zip.file('elements.json').async('text'));
  expect(stored).toHaveLength(101);
  expect(stored[0].data.points).toEqual([[1.1, 2, 0.35]]);
});

test('a file that another program has reformatted still opens', async () => {
  const elements = [textElement('a } b'), textElement('"{')];
  const text = `\ufeff${JSON.stringify(elements, null, '\t').replaceAll('\n', '\r\n')}`;
  const file = await zipWith({
    'manifest.json': { ...MANIFEST, note: 1 },
    'elements.json': text,
    README: 'Hello',
  });
  expect((await open(file)).elements).toEqual(elements);
});

const withElements = (elements) => ({ 'manifest.json': MANIFEST, 'elements.json': elements });
const strokeWith = (points) => ({ ...strokeElement(), data: { tool: 'pen', hidden: [], points } });

test.each([
  ['no manifest', { 'elements.json': [] }],
  ['no elements', { 'manifest.json': MANIFEST }],
  ['another format', { ...withElements([]), 'manifest.json': { ...MANIFEST, format: 'other' } }],
  ['elements cut short', withElements(JSON.stringify([textElement('a')]).slice(0, -1))],
  ['something that is no element', withElements([textElement('a'), 7])],
  ['a point with two numbers', withElements([strokeWith([[1, 2]])])],
  ['a point made of text', withElements([strokeWith([['1', '2', '0']])])],
  ['markup for a colour', withElements([{ ...textElement('a'), color: '"/><script>' }])],
  ['a picture without its file', withElements([pictureElement(image, 0, 0)])],
])('a file with %s cannot be opened', async (_fault, entries) => {
  await expect(open(await zipWith(entries))).rejects.toMatchObject({ code: 'boardFileCorrupt' });
});

test('one changed digit is caught by the checksum', async () => {
  const file = Buffer.from(await zipWith(withElements([textElement('x = 35')]), 'STORE'));
  file.write('6', file.indexOf('x = 35') + 5);
  await expect(open(file)).rejects.toMatchObject({ code: 'boardFileCorrupt' });
});

test('a newer version says so, whatever else it holds', async () => {
  const file = await zipWith({ 'manifest.json': { format: 'chalkhour', version: 2 } });
  await expect(open(file)).rejects.toMatchObject({ code: 'boardFileTooNew' });
});

test('an oversized file is refused unread, and is never written', async () => {
  const size = 201 * 2 ** 20;
  const bytes = jest.fn();
  await expect(readBoardFile({ size, bytes })).rejects.toMatchObject({ code: 'boardFileTooLarge' });
  expect(bytes).not.toHaveBeenCalled();

  const assets = [{ ...image, bytes: new Uint8Array(size) }];
  await expect(writeBoardFile({ title: 'Big', elements: [], assets })).rejects.toMatchObject({
    code: 'boardTooLargeForFile',
  });
});

test('damaged and crafted files are dealt with inside a cap on time and memory', () => {
  const output = execFileSync(
    process.execPath,
    ['--max-old-space-size=128', '--import', 'tsx', `${__dirname}/fuzzBoardFile.ts`],
    { timeout: 80_000 },
  );
  const { crafted, mutated, peakMegabytes } = JSON.parse(output);
  expect(crafted).toEqual({
    gigabyteOfSpaces: 'boardFileTooLarge',
    manyEntries: 'boardFileTooLarge',
    deepNesting: 'boardFileCorrupt',
    millionsOfLists: 'boardFileCorrupt',
  });
  expect(mutated.sort()).toEqual(['boardFileCorrupt', 'opened']);
  expect(peakMegabytes).toBeLessThan(400);
});
