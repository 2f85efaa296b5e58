import type { MathsSource } from '@/domain/maths/source';
import page from '../../../assets/generated/maths.html';
import { createEngine } from '../engine/createEngine';
import type { draw } from './page/draw';

const askEngine = createEngine<{ draw: typeof draw }>(page, {
  patienceMs: 6000,
  stoppedCode: 'mathsTooComplex',
});

/** Typesets an equation or plots a graph. Input that would take too long is stopped and refused. */
export const drawMaths = (source: MathsSource) => askEngine('draw', source);
