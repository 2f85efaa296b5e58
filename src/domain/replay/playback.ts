import { Scene } from '../board';
import { clamp } from '../numbers';
import { elementIdsIn, type Rewind, type Step, type Timeline } from './timeline';

/**
 * Winds a copy of a board through its steps. Following one person leaves everyone else's work in
 * place, so what shows is always what a rewind to that point would leave.
 */
export class Playback {
  readonly scene: Scene;
  readonly steps: readonly Step[];
  private shown: number;

  constructor(
    private readonly timeline: Timeline,
    private readonly writerId: string | null,
    since: number,
  ) {
    this.steps = timeline.steps.filter(
      (step) => step.time >= since && (writerId === null || step.writerId === writerId),
    );
    this.shown = this.steps.length;
    this.scene = new Scene(timeline.elementsAfter(null));
  }

  /** How many of the steps have been taken. */
  get position(): number {
    return this.shown;
  }

  /** Null at the end, where there is nothing to take back. */
  get rewind(): Rewind | null {
    const from = this.steps[this.shown];
    return from ? { from, writerId: this.writerId } : null;
  }

  /** Touches only the elements that differ between here and there. */
  seek(position: number): void {
    const from = this.shown;
    this.shown = clamp(position, 0, this.steps.length);
    const crossed = this.steps.slice(Math.min(from, this.shown), Math.max(from, this.shown));
    this.scene.apply(this.timeline.elementsAfter(this.rewind, elementIdsIn(crossed)));
  }
}
