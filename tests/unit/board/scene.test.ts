import fc from 'fast-check';
import { boundsOf, grow, LIMITS, moveBy, overlaps, Scene } from '@/domain/board';
import { tombstoneOf, transformElement } from '@/domain/board';
import { elementOf, handwriting, strokeElement } from '../../support/board';

const EVERYWHERE = { minX: -1e6, minY: -1e6, maxX: 1e6, maxY: 1e6 };

test('after any moves and deletions, a search finds what a look at every element would', () => {
  const strokes = handwriting(60);
  const edit = fc.record({ which: fc.nat(59), dx: fc.nat(300), deleted: fc.boolean() });
  const box = { minX: 200, minY: 60, maxX: 600, maxY: 160 };
  fc.assert(
    fc.property(fc.array(fc.array(edit, { maxLength: 40, size: 'max' })), (batches) => {
      const scene = new Scene(strokes);
      const latest = new Map(strokes.map((stroke) => [stroke.id, stroke]));
      for (const batch of batches) {
        const changed = batch.map(({ which, dx, deleted }) => ({
          ...transformElement(strokes[which], moveBy(dx, 0)),
          deleted,
        }));
        scene.apply(changed);
        changed.forEach((element) => latest.set(element.id, element));
      }
      const live = [...latest.values()].filter(({ deleted }) => !deleted);
      const within = (area) => live.filter((element) => overlaps(boundsOf(element), area));
      const found = scene.search(box);
      expect(scene.search(EVERYWHERE).map(({ id }) => id)).toEqual(live.map(({ id }) => id));
      expect(within(box).every((element) => found.includes(element))).toBe(true);
      expect(found.every((element) => within(grow(box, 1.01)).includes(element))).toBe(true);
    }),
    { seed: 11, numRuns: 30 },
  );
});

test('a highlight or a picture added later still lies under the ink', () => {
  const stroke = strokeElement();
  const image = elementOf({ kind: 'image', data: { x: 0, y: 0, w: 500, h: 500, assetId: 'a' } });
  const highlight = strokeElement({ tool: 'highlighter' });
  expect(new Scene([stroke, highlight, image]).all()).toEqual([image, highlight, stroke]);
});

test('the paper takes up no room, and goes back to plain when it is deleted', () => {
  const paper = elementOf({ kind: 'paper', data: { pattern: 'squared' } });
  const scene = new Scene([paper]);
  expect([scene.paper(), scene.bounds(), scene.search(EVERYWHERE)]).toEqual(['squared', null, []]);
  scene.apply([tombstoneOf(paper)]);
  expect(scene.paper()).toBe('plain');
});

test('someone who takes the top of the stack does not stop others from drawing', () => {
  expect(new Scene([strokeElement({ z: LIMITS.z })]).nextZ(5)).toBe(LIMITS.z);
});
