import fc from 'fast-check';
import { boardElementSchema, drawingOf, LIMITS, Scene } from '@/domain/board';
import { MAX_EDIT_BYTES } from '@/domain/sync/edit';
import { versionsOf } from '@/domain/sync/merge';
import { packEdits, packElements, readEdit, readElements } from '@/domain/sync/packedEdit';
import { packVersions, PART_BYTES, readVersions } from '@/domain/sync/packedVersions';
import { IDLE, packActivity, readActivity } from '@/domain/sync/presence';
import { finish } from '@/domain/sync/steps';
import { blockOf, elementOf, handwriting, strokeElement } from '../../support/board';

const FUZZED = {
  seed: 907,
  numRuns: 1000,
  interruptAfterTimeLimit: 60_000,
  markInterruptAsFailure: true,
};

const SAMPLE = [
  strokeElement({ hidden: [0.25, 1], locked: true }),
  elementOf({ kind: 'text', data: { x: 1, y: 2, size: 20, text: 'π √ ≤ "ł"\n日本語 🙂' } }),
  elementOf({ kind: 'paper', data: { pattern: 'squared' } }),
  strokeElement({ authorId: 'ana', deleted: true, points: [[0.1, -7.3, 1]] }),
];

const read = (bytes) => finish(readElements(bytes));
const editOf = (elements, fields) => ({
  id: 'edit',
  at: new Date(),
  elements: packElements(elements),
  ...fields,
});

/** These bytes with a few changed, and perhaps cut short. */
const damaged = (bytes) =>
  fc
    .tuple(
      fc.uniqueArray(fc.nat(bytes.length - 1), { minLength: 1, maxLength: 4 }),
      fc.integer({ min: 1, max: 255 }),
      fc.option(fc.nat(bytes.length), { freq: 2, nil: undefined }),
    )
    .map(([places, flip, end]) =>
      bytes.map((byte, i) => (places.includes(i) ? byte ^ flip : byte)).slice(0, end),
    );

describe('edits', () => {
  test('come back exactly as they were packed, wherever their bytes lie', () => {
    const shifted = Uint8Array.from([0, ...packElements(SAMPLE)]).subarray(1);
    expect(read(shifted)).toEqual(SAMPLE);
  });

  test('are split to stay within the limit, in order', () => {
    const strokes = handwriting(1200);
    const bodies = finish(packEdits(strokes));
    expect(bodies.length).toBeGreaterThan(2);
    for (const { packed } of bodies) expect(packed.length).toBeLessThanOrEqual(MAX_EDIT_BYTES);
    const ids = (elements) => elements.map(({ id }) => id);
    expect(ids(bodies.flatMap(({ packed }) => read(packed)))).toEqual(ids(strokes));
  });

  test('cannot touch other people’s marks or the paper unless they say so', () => {
    const elementsOf = (fields) => finish(readEdit(editOf(SAMPLE, fields))).elements;
    expect(elementsOf({ writerId: 'local', touchesOthers: false })).toEqual(SAMPLE.slice(0, 2));
    expect(elementsOf({ writerId: 'local', touchesOthers: true })).toEqual(SAMPLE);
  });

  test('cannot claim another’s mark by naming a different author', () => {
    const forged = editOf([{ ...SAMPLE[0], authorId: 'ana' }], {
      writerId: 'ana',
      touchesOthers: false,
    });
    expect(finish(readEdit(forged)).elements).toEqual([]);
  });

  test.each([
    ['a point that is no number', { points: [[NaN, 0, 0.5]] }],
    ['a point off the board', { points: [[1e30, 0, 0.5]] }],
    ['too many points', { points: Array(LIMITS.points + 1).fill([1, 1, 1]) }],
    [
      'a stroke across the whole board',
      {
        points: [
          [-1e6, 0, 1],
          [1e6, 0, 1],
        ],
      },
    ],
    ['an enormous width', { width: 1e9 }],
    ['markup for a colour', { color: '"/><script>' }],
    ['an unknown kind', { kind: 'video' }],
    ['no author', { id: 'anonymous' }],
    ['a stamp that is no time', { updatedAt: 1e300 }],
  ])('lose only the element with %s', (_what, fields) => {
    expect(read(packElements([SAMPLE[0], strokeElement(fields), SAMPLE[1]]))).toEqual(
      SAMPLE.slice(0, 2),
    );
  });

  test.each([
    ['a length past its end', Uint8Array.of(255, 255, 255, 255, 0, 0, 0, 0)],
    ['billions of points', blockOf('[["a:b","stroke",{"points":3e9}]]')],
    ['deep nesting', blockOf('['.repeat(120_000) + ']'.repeat(120_000))],
    ['countless rows', blockOf(JSON.stringify(Array(30_000).fill(['a:b'])))],
  ])('are skipped when they have %s', (_what, bytes) => {
    expect(read(bytes)).toEqual([]);
  });

  test('yield only drawable elements, no larger than their bytes, whatever they hold', () => {
    const anything = fc.oneof(
      { weight: 4, arbitrary: damaged(packElements(SAMPLE)) },
      fc.uint8Array(),
      fc
        .array(fc.array(fc.jsonValue({ maxDepth: 1 })))
        .map((rows) => blockOf(JSON.stringify(rows))),
    );
    const isHarmless = (bytes) => {
      const elements = read(bytes);
      const held = elements.reduce((sum, { data }) => sum + (data.points?.byteLength ?? 0), 0);
      const drawn = JSON.stringify(new Scene(elements).all().map((element) => drawingOf(element)));
      const valid = elements.every((element) => boardElementSchema.safeParse(element).success);
      return valid && held <= bytes.length && !drawn.includes('NaN');
    };
    fc.assert(fc.property(anything, isHarmless), FUZZED);
  });
});

describe('the device log and checkpoints', () => {
  const packed = (elements) => finish(packVersions(versionsOf({ id: 'edit', at: 0, elements })));
  function unpack(part) {
    const elements = [];
    const sound = finish(readVersions(part, ({ element }) => elements.push(element)));
    return { elements, sound };
  }

  test('keep each part within a document', () => {
    const parts = packed(handwriting(3000));
    for (const part of parts) expect(part.length).toBeLessThanOrEqual(PART_BYTES);
    expect(parts.flatMap((part) => unpack(part).elements)).toHaveLength(3000);
  });

  test('notice any damage, and hand on nothing that is damaged', () => {
    const [part] = packed(SAMPLE);
    const isRefused = (bytes) => {
      const { elements, sound } = unpack(bytes);
      return !sound && elements.length === 0;
    };
    expect(unpack(part)).toEqual({ elements: SAMPLE, sound: true });
    fc.assert(fc.property(fc.oneof(damaged(part), fc.uint8Array()), isRefused), FUZZED);
  });

  test('lose only the damaged block of a file', () => {
    const [part] = packed(handwriting(1000));
    part[100] ^= 1;
    expect(unpack(part).elements.length).toBeGreaterThanOrEqual(900);
  });
});

describe('presence', () => {
  test('carries a cursor and the stroke in progress', () => {
    const { kind, data, color, width } = SAMPLE[0];
    const activity = { ...IDLE, cursor: { x: 1, y: 2 }, draft: { kind, data, color, width } };
    expect(readActivity(packActivity(activity, 'ana'))).toMatchObject(activity);
  });

  test('ignores whatever could not be shown', () => {
    const view = { minX: 5, minY: 5, maxX: 5, maxY: 5 };
    const wild = { ...IDLE, cursor: { x: 1e99, y: 0 }, view, draft: strokeElement({ width: 1e9 }) };
    expect(readActivity(packActivity(wild, 'ana'))).toEqual(IDLE);
    expect(readActivity({ signals: '{', draft: Uint8Array.of(1) })).toEqual(IDLE);
  });
});
