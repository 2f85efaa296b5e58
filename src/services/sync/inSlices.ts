import type { Steps } from '@/domain/sync/steps';
import { nextTurn } from './nextTurn';

/** With the step that overruns it, a slice stays within half a frame on a phone. */
const SLICE_MS = 4;

export async function inSlices<Result>(steps: Steps<Result>): Promise<Result> {
  for (let began = performance.now(); ;) {
    const step = steps.next();
    if (step.done) return step.value;
    if (performance.now() - began < SLICE_MS) continue;
    await nextTurn();
    began = performance.now();
  }
}
