import type { Steps } from '@/domain/sync/steps';
import { nextTurn } from './nextTurn';

/** With the step or the garbage collection that overruns it, a slice stays within half a frame. */
const SLICE_MS = 1.5;

export async function inSlices<Result>(steps: Steps<Result>): Promise<Result> {
  for (let began = performance.now(); ;) {
    const step = steps.next();
    if (step.done) return step.value;
    if (performance.now() - began < SLICE_MS) continue;
    await nextTurn();
    began = performance.now();
  }
}
