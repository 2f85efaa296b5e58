import {
  drawingOf,
  grow,
  rulingOf,
  type BoardElement,
  type Paper,
  type Scene,
  type Viewpoint,
} from '@/domain/board';
import { Batches } from './batches';
import { TILE_PIXELS, type Cell, type Painter } from './grid';

/** Detail finer than this many pixels a point cannot be seen, however dense the screen. */
const DENSEST = 2;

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
    // Smoothed edges reach a pixel past their bounds.
    for (const placed of scene.placedMarksIn(grow(cell, 1 / from.scale))) {
      yield;
      const element = versionOf(placed.element);
      if (element.deleted) continue;
      for (const shape of drawingOf(element, from)) {
        if (element.kind === 'figure') batches.addAlone(shape, placed);
        else batches.add(shape, placed);
      }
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
