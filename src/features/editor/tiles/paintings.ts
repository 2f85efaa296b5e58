import type { Drawn } from '@/domain/board';
import type { Steps } from '@/domain/sync/steps';
import type { Cell, Painter } from './grid';

const MOST_BYTES = 6_000_000;
const BYTES_A_SHAPE = 400;

export interface Painting {
  cell: Cell;
  shapes: readonly Drawn[];
  bytes: number;
}

export const bytesOf = (shape: Drawn) => (shape.type === 'path' ? shape.d.length : BYTES_A_SHAPE);

const totalBytes = (shapes: Drawn[]) =>
  shapes.reduce((sum, shape) => sum + BYTES_A_SHAPE + bytesOf(shape), BYTES_A_SHAPE);

/** The shapes of cells, worked out a slice at a time and kept up to a limit. */
export class Paintings {
  private readonly finished = new Map<string, Painting>();
  private readonly begun = new Map<string, { cell: Cell; steps: Steps<Drawn[]> }>();
  private bytes = 0;

  constructor(private readonly paint: Painter) {}

  get hasRoom(): boolean {
    return this.bytes < MOST_BYTES * 0.9;
  }

  /** Null if the deadline came first. Asking again carries on from there. */
  get(cell: Cell, deadline: number): Painting | null {
    const known = this.finished.get(cell.key);
    if (known) return known;
    const steps = this.begun.get(cell.key)?.steps ?? this.paint(cell);
    while (performance.now() < deadline) {
      const step = steps.next();
      if (step.done) return this.keep({ cell, shapes: step.value, bytes: totalBytes(step.value) });
    }
    this.begun.set(cell.key, { cell, steps });
    return null;
  }

  forget(test: (cell: Cell) => boolean): void {
    for (const { cell } of this.begun.values()) if (test(cell)) this.begun.delete(cell.key);
    for (const painting of this.finished.values()) if (test(painting.cell)) this.drop(painting);
  }

  private keep(painting: Painting): Painting {
    for (const oldest of this.finished.values()) {
      if (this.bytes <= MOST_BYTES) break;
      // Cells of one size are shown together, so dropping those could undo the work for ever.
      if (!isNeighbour(oldest.cell, painting.cell)) this.drop(oldest);
    }
    this.begun.delete(painting.cell.key);
    this.finished.set(painting.cell.key, painting);
    this.bytes += painting.bytes;
    return painting;
  }

  private drop({ cell, bytes }: Painting): void {
    this.finished.delete(cell.key);
    this.bytes -= bytes;
  }
}

const isNeighbour = (one: Cell, other: Cell) =>
  one.span === other.span &&
  Math.max(Math.abs(one.minX - other.minX), Math.abs(one.minY - other.minY)) <= 4 * one.span;
