import {
  drawingOf,
  grow,
  rulingOf,
  type BoardElement,
  type Drawn,
  type Paper,
  type Scene,
  type Viewpoint,
} from '@/domain/board';
import { Batches } from './batches';
import { TILE_PIXELS, type Cell, type Painter } from './grid';
import { bytesOf } from './paintings';

/** Detail finer than this many pixels a point cannot be seen, however dense the screen. */
const DENSEST = 2;

/**
 * Forty times what dense handwriting puts in a tile. Past it an author's further marks there are
 * not drawn, so that flooding a board can neither freeze it nor crowd out anyone else.
 */
const MOST_BYTES_AN_AUTHOR = 2_000_000;

/** Each text is a node of its own, so in a tile of more than this they turn to rules sooner. */
const CROWD = { texts: 100, detail: 0.7 };

const isLineOutside = (shape: Drawn, { span }: Cell) =>
  shape.type === 'text' && (shape.y + shape.size < 0 || shape.y - 2 * shape.size > span);

const viewpointOf = (cell: Cell, density: number): Viewpoint => ({
  x: cell.minX,
  y: cell.minY,
  scale: (TILE_PIXELS / cell.span) * Math.min(density, DENSEST),
});

export function marksPainter(
  scene: Scene,
  density: number,
  versionOf = (element: BoardElement) => element,
): Painter {
  return function* paintMarks(cell) {
    const from = viewpointOf(cell, density);
    const batches = new Batches();
    const bytesBy = new Map<string, number>();
    // Smoothed edges reach a pixel past their bounds.
    const marks = scene.placedMarksIn(grow(cell, 1 / from.scale));
    const texts = marks.filter(({ element }) => element.kind === 'text');
    if (texts.length > CROWD.texts) from.scale *= CROWD.detail;
    for (const placed of marks) {
      yield;
      const element = versionOf(placed.element);
      let bytes = bytesBy.get(element.authorId) ?? 0;
      if (element.deleted || bytes > MOST_BYTES_AN_AUTHOR) continue;
      for (const shape of drawingOf(element, from)) {
        if (isLineOutside(shape, cell)) continue;
        bytes += bytesOf(shape);
        if (element.kind === 'figure') batches.addAlone(shape, placed);
        else batches.add(shape, placed);
      }
      bytesBy.set(element.authorId, bytes);
    }
    return batches.shapes();
  };
}

export function paperPainter(paper: Paper, color: string): Painter {
  return function* paintPaper(cell) {
    yield;
    return rulingOf(paper, cell, color, viewpointOf(cell, 1));
  };
}
