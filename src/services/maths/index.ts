import type { MathsSource } from '@/domain/maths/source';
import page from '../../../assets/generated/maths.html';
import { createEngine } from '../engine/createEngine';
import type { draw } from './page/draw';

const askEngine = createEngine<{ draw: typeof draw }>(page, {
  patienceMs: 6000,
  stoppedCode: 'mathsTooComplex',
});

let last: Promise<unknown> = Promise.resolve();

/** Typesets an equation or plots a graph. Input that would take too long is stopped and refused. */
export function drawMaths(source: MathsSource): ReturnType<typeof draw> {
  // One at a time, so that a correction is not stopped along with the input that it corrects.
  const drawing = last.then(() => askEngine('draw', source));
  last = drawing.catch(() => {});
  return drawing;
}
