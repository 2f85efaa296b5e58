import type { MathsSource } from '@/domain/maths/source';
import page from '../../../assets/generated/maths.html';
import { createEngine } from '../engine/createEngine';
import { inTurn } from '../inTurn';
import type { draw } from './page/draw';

const askEngine = createEngine<{ draw: typeof draw }>(page, {
  patienceMs: 6000,
  stoppedCode: 'mathsTooComplex',
});

const enqueue = inTurn();

/** Typesets an equation or plots a graph. Input that would take too long is stopped and refused. */
export function drawMaths(source: MathsSource): ReturnType<typeof draw> {
  // One at a time, so that a correction is not stopped along with the input that it corrects.
  return enqueue(() => askEngine('draw', source));
}
