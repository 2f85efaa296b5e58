import fc from 'fast-check';
import { liveElementsOf, mergeEdits, mergeVersion } from '@/domain/sync/merge';
import { packVersions, readVersions } from '@/domain/sync/packedVersions';
import { stamped } from '@/domain/sync/stamp';
import { finish } from '@/domain/sync/steps';
import { strokeElement } from '../../support/board';

const SEEDED = { seed: 20_300, numRuns: 150 };

// Few ids and few times, so that clashes and ties are the rule.
const time = fc.integer({ min: 1, max: 6 });
const element = fc
  .record({
    id: fc.constantFrom('local:a', 'local:b', 'local:c'),
    updatedAt: time,
    deleted: fc.boolean(),
    z: fc.nat(1e6),
  })
  .map(strokeElement);
const log = fc
  .array(fc.record({ at: time, elements: fc.array(element, { maxLength: 3 }) }), { maxLength: 12 })
  .map((edits) => edits.map((edit, index) => ({ ...edit, id: `edit${index}` })));
const shuffled = (items) => fc.shuffledSubarray(items, { minLength: items.length });

const edit = (id, at, fields) => ({
  id,
  at,
  elements: [strokeElement({ id: 'local:a', ...fields })],
});
const colourAfter = (...edits) => liveElementsOf(mergeEdits(edits))[0]?.color;

test('edits give the same board in any order, however often they are repeated', () => {
  const logs = log.chain((edits) => fc.tuple(fc.constant(edits), shuffled([...edits, ...edits])));
  fc.assert(
    fc.property(logs, ([edits, jumbled]) => {
      expect(mergeEdits(jumbled)).toEqual(mergeEdits(edits));
    }),
    SEEDED,
  );
});

test('a checkpoint of any of the edits, with the rest on top, equals the whole log', () => {
  const splits = log.chain((edits) => fc.tuple(fc.constant(edits), fc.subarray(edits)));
  fc.assert(
    fc.property(splits, ([edits, packed]) => {
      const reopened = new Map();
      for (const part of finish(packVersions(mergeEdits(packed).values()))) {
        finish(readVersions(part, (version) => mergeVersion(reopened, version)));
      }
      const rest = edits.filter((each) => !packed.includes(each));
      expect(mergeEdits(rest, reopened)).toEqual(mergeEdits(edits));
    }),
    SEEDED,
  );
});

test('a change sent late loses to one that was made after it', () => {
  const stale = edit('a', 900, { updatedAt: 100, color: '#000001' });
  const newer = edit('b', 210, { updatedAt: 200, color: '#000002' });
  expect(colourAfter(newer, stale)).toBe('#000002');
});

test('a fast clock wins only until the next change, even one from a slow clock', () => {
  const fast = edit('b', 100, { updatedAt: 9e12, color: '#000001' });
  const seen = mergeEdits([fast]).get('local:a');
  const change = stamped({ ...seen.element, color: '#000002' }, seen, 5);
  expect(colourAfter(fast, { id: 'a', at: 150, elements: [change] })).toBe('#000002');
});

test('a tombstone keeps an older version from coming back', () => {
  const erased = edit('b', 20, { updatedAt: 20, deleted: true });
  expect(colourAfter(erased, edit('a', 30, { updatedAt: 10 }))).toBeUndefined();
});
