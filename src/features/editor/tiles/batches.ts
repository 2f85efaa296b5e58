import { overlaps, type Box, type Drawn, type DrawnPath } from '@/domain/board';

const MOST_IN_A_PATH = 64;
const LOOK_BACK = 12;

interface Batch {
  shape: Drawn;
  parts: string[];
  boxes: Box[];
  closed?: boolean;
}

/** Highlights stay apart: in one path they would not darken where they cross. */
const canShare = (first: Drawn, next: DrawnPath) =>
  first.type === 'path' &&
  first.opacity === 1 &&
  first.color === next.color &&
  first.strokeWidth === next.strokeWidth;

/** Solid ink of one colour looks the same in either order. */
const orderMatters = (under: Drawn, over: DrawnPath) =>
  under.type !== 'path' || under.opacity < 1 || under.color !== over.color;

/** Gathers paths of one style into one, wherever that leaves the picture as it was. */
export class Batches {
  private readonly batches: Batch[] = [];

  /** Shapes come bottom first. */
  add(shape: Drawn, box: Box): void {
    const batch = shape.type === 'path' && shape.opacity === 1 && this.batchFor(shape, box);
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
      const { shape, boxes, closed } = batch;
      if (!closed && boxes.length < MOST_IN_A_PATH && canShare(shape, path)) return batch;
      if (orderMatters(shape, path) && boxes.some((other) => overlaps(other, box))) break;
    }
    return null;
  }
}
