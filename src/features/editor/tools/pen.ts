import { distance, LIMITS, type Draft, type Point } from '@/domain/board';
import { hapticTick } from '@/services/device/hapticTick';
import type { Drag, Sample } from '../extension';
import { usePreferences } from '../model/preferences';
import type { EditorSession } from '../model/session';
import { endSketch, showSketch } from './sketch';
import { levelled } from './snap';
import { EVEN_PRESSURE, pack, Trace } from './trace';

/** Holding the pen still straightens a stroke that is long enough, and roughly straight already. */
const HOLD = { ms: 600, withinPixels: 4, leastPixels: 48, mostDetour: 1.2 };
/** A long stroke is previewed in pieces of this many points, and only the last is worked out anew. */
const PIECE = 48;
const PIECE_OVERLAP = 4;

class Inking implements Drag {
  private trace: Trace;
  /** Earlier lengths of a stroke too long for one element. */
  private readonly filled: Draft[] = [];
  private pieces: Draft[] = [];
  private straightTo: Point | null = null;
  private stillAt: Point;
  private holdTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly style;

  constructor(
    private readonly editor: EditorSession,
    private readonly tool: 'pen' | 'highlighter',
    at: Sample,
  ) {
    this.style = usePreferences.getState()[tool];
    this.trace = new Trace(at, editor.view.zoom);
    this.stillAt = at;
    this.show();
  }

  move(samples: readonly Sample[]): void {
    for (const sample of samples) {
      if (this.straightTo) this.straightTo = sample;
      else this.extend(sample);
    }
    this.watchForHold();
    this.show();
  }

  end(): void {
    clearTimeout(this.holdTimer);
    endSketch(this.editor, [...this.filled, this.current()]);
  }

  cancel(): void {
    clearTimeout(this.holdTimer);
    endSketch(this.editor, []);
  }

  private extend(sample: Sample): void {
    this.trace.add(sample);
    if (this.trace.samples.length < LIMITS.points) return;
    this.filled.push(this.draftOf(this.trace.samples));
    this.trace = new Trace(this.trace.last, this.editor.view.zoom);
    this.pieces = [];
  }

  private watchForHold(): void {
    const { last } = this.trace;
    if (distance(this.stillAt, last) * this.editor.view.zoom < HOLD.withinPixels) return;
    this.stillAt = last;
    clearTimeout(this.holdTimer);
    this.holdTimer = setTimeout(() => this.straighten(), HOLD.ms);
  }

  private straighten(): void {
    const { first, last, length } = this.trace;
    const chord = distance(first, last);
    const isLongEnough = chord * this.editor.view.zoom >= HOLD.leastPixels;
    if (!isLongEnough || length > chord * HOLD.mostDetour) return;
    this.straightTo = last;
    hapticTick();
    this.show();
  }

  private draftOf(samples: readonly Sample[]): Draft {
    const data = { tool: this.tool, points: pack(samples), hidden: [] };
    return { kind: 'stroke', data, color: this.style.color, width: this.style.size };
  }

  private current(): Draft {
    const { trace, straightTo } = this;
    if (!straightTo) return this.draftOf(trace.finished(this.style.size));
    const ends = [trace.first, levelled(trace.first, straightTo)];
    return this.draftOf(ends.map((end) => ({ ...end, pressure: EVEN_PRESSURE })));
  }

  private inPieces(): Draft[] {
    const { samples } = this.trace;
    const next = () => this.pieces.length * PIECE;
    while (samples.length > next() + PIECE + PIECE_OVERLAP) {
      this.pieces.push(this.draftOf(samples.slice(next(), next() + PIECE + PIECE_OVERLAP)));
    }
    return [...this.pieces, this.draftOf(samples.slice(next()))];
  }

  private show(): void {
    const whole = this.current();
    // Overlapping pieces of a highlight would show as darker spots.
    const isLong = this.tool === 'pen' && !this.straightTo && this.trace.samples.length > PIECE;
    showSketch(this.editor, whole, [...this.filled, ...(isLong ? this.inPieces() : [whole])]);
  }
}

export const startPenStroke = (editor: EditorSession, at: Sample): Drag =>
  new Inking(editor, 'pen', at);

export const startHighlight = (editor: EditorSession, at: Sample): Drag =>
  new Inking(editor, 'highlighter', at);
