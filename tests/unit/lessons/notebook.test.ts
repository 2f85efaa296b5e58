import { boundsOf } from '@/domain/board';
import { nextSectionTop, sectionAt } from '@/domain/lessons/notebook';
import { headingId, sectionsAmong } from '@/domain/lessons/sections';
import { elementOf, strokeElement } from '../../support/board';

const dotAt = (x, y) => strokeElement({ points: [[x, y, 0.5]] });

test('a section begins below all earlier work, but does not chase a stray mark', () => {
  expect(nextSectionTop([])).toBe(0);
  const top = nextSectionTop([dotAt(0, 100), dotAt(9000, 5000), dotAt(0, 1_900_000)]);
  expect(top).toBeGreaterThan(5500);
  expect(top).toBeLessThan(7000);
});

test('a template lands under the heading, wherever it was drawn', () => {
  const [heading, , placed] = sectionAt(3000, 'Today', [dotAt(-700, 40_000)]).map(boundsOf);
  expect(placed.minX).toBeCloseTo(0, 1);
  expect(placed.minY).toBeGreaterThan(heading.maxY);
  expect(placed.minY).toBeLessThan(3200);
});

test('a long heading ends with its rule', () => {
  const [heading, rule] = sectionAt(0, 'Quadratic inequalities '.repeat(4), []).map(boundsOf);
  expect(heading.maxX).toBeLessThanOrEqual(rule.maxX);
  expect(heading.maxX).toBeGreaterThan(0.9 * rule.maxX);
});

test('the contents are the headings that stand, in their order on the board', () => {
  const text = (y, fields?) => elementOf({ ...sectionAt(y, `At ${y}`, [])[0], ...fields });
  const elements = [
    text(2000, { id: headingId('cover', 'second') }),
    text(0, { id: headingId('maria', 'first') }),
    text(4000, { id: headingId('maria', 'deleted'), deleted: true }),
    text(500),
  ];
  expect(sectionsAmong(elements).map(({ lessonId }) => lessonId)).toEqual(['first', 'second']);
});
