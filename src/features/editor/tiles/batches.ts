import { overlaps, type Box, type Drawn, type DrawnPath } from '@/domain/board';

/** Each path costs React a node, but filling slows with the square of a path's edges. */
const MOST_IN_A_PATH = { filled: 64, lines: 512 };
const LOOK_BACK = 12;

interface Batch {
  shape: Drawn;
  parts: string[];
  boxes: Box[];
  closed?: boolean;
}

const isSameStyle = (first: Drawn, next: DrawnPath) =>
  first.type === 'path' &&
  first.opacity === next.opacity &&
  first.color === next.color &&
  first.strokeWidth === next.strokeWidth;

/** Ink of one colour looks the same in either order. */
const orderMatters = (under: Drawn, over: DrawnPath) =>
  under.type !== 'path' || under.color !== over.color;

const touches = ({ boxes }: Batch, box: Box) => boxes.some((other) => overlaps(other, box));

/** Highlights that may cross stay apart: in one path they would not darken there. */
const canJoin = (batch: Batch, path: DrawnPath, box: Box) =>
  !batch.closed &&
  batch.boxes.length < MOST_IN_A_PATH[path.strokeWidth === 0 ? 'filled' : 'lines'] &&
  isSameStyle(batch.shape, path) &&
  (path.opacity === 1 || !touches(batch, box));

/** Gathers paths of one style into one, wherever that leaves the picture as it was. */
export class Batches {
  private readonly batches: Batch[] = [];

  /** Shapes come bottom first. */
  add(shape: Drawn, box: Box): void {
    const batch = shape.type === 'path' && this.batchFor(shape, box);
    if (!batch) return void this.batches.push({ shape, parts: [], boxes: [box] });
    batch.parts.push(shape.d);
    batch.boxes.push(box);
  }

  /** For a filled path that may wind either way, and so could cut holes in others. */
  addAlone(shape: Drawn, box: Box): void {
    this.batches.push({ shape, parts: [], boxes: [box], closed: true });
  }

  shapes(): Drawn[] {
    return this.batches.map(({ shape, parts }) =>
      shape.type === 'path' ? { ...shape, d: [shape.d, ...parts].join('') } : shape,
    );
  }

  private batchFor(path: DrawnPath, box: Box): Batch | null {
    const oldest = Math.max(0, this.batches.length - LOOK_BACK);
    for (let index = this.batches.length - 1; index >= oldest; index--) {
      const batch = this.batches[index];
      if (!batch) break;
      if (canJoin(batch, path, box)) return batch;
      if (orderMatters(batch.shape, path) && touches(batch, box)) break;
    }
    return null;
  }
}
