import { boundsOf, boundsOfAll, lineWidth, moveBy, transformElement, type Draft } from '../board';
import { SECTION_WIDTH } from './sections';

/** Room under a lesson's work for homework, which may still be on a device that is offline. */
const GAP = 900;
/** A mark this far below everything else is a stray, and does not push the next lesson after it. */
const STRAY_DISTANCE = 20_000;
const HEADING = { size: 28, ruleAt: 52, height: 88, color: '#17614f' };

/** Where a new section begins: clear of all that runs on from `lastTop`, the last section's top. */
export function nextSectionTop(elements: readonly Draft[], lastTop = 0): number {
  const boxes = elements.filter(({ kind }) => kind !== 'paper').map(boundsOf);
  if (boxes.length === 0) return lastTop;
  let bottom = lastTop;
  for (const { minY, maxY } of boxes.sort((one, other) => one.minY - other.minY)) {
    if (minY > bottom + STRAY_DISTANCE) break;
    bottom = Math.max(bottom, maxY);
  }
  return Math.ceil(bottom + GAP);
}

/** A section's heading, then its rule, then the template placed under them. */
export function sectionAt(y: number, text: string, template: readonly Draft[]): Draft[] {
  const fixed = { color: HEADING.color, width: 2, locked: true };
  // A long heading is set smaller, so that it ends with its rule.
  const size = Math.min(HEADING.size, Math.floor(SECTION_WIDTH / lineWidth(text, 1)));
  const ruleY = y + HEADING.ruleAt;
  const rule = { from: { x: 0, y: ruleY }, to: { x: SECTION_WIDTH, y: ruleY } };
  const { minX = 0, minY = 0 } = boundsOfAll(template) ?? {};
  const underHeading = moveBy(-minX, y + HEADING.height - minY);
  return [
    { ...fixed, kind: 'text', data: { x: 0, y, text, size } },
    { ...fixed, kind: 'shape', data: { shape: 'line', ...rule } },
    ...template.map((element) => transformElement(element, underHeading)),
  ];
}
