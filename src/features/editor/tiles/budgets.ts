/** Milliseconds a frame: for gaps in view, for changes in view, and for work that can wait. */
export interface Budget {
  gaps: number;
  changes: number;
  zooming: number;
  panning: number;
  resting: number;
}

/**
 * A browser shows nothing until the frame is done, so there a late frame is better than a blank
 * one. A phone's camera moves on whatever JavaScript does, and that thread has to answer the pen.
 */
export const BUDGETS: Record<'web' | 'default', Budget> = {
  web: { gaps: 250, changes: 12, zooming: 3, panning: 8, resting: 9 },
  default: { gaps: 4, changes: 4, zooming: 3, panning: 4, resting: 4 },
};
