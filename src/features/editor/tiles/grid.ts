import type { Box, Drawn } from '@/domain/board';
import type { Steps } from '@/domain/sync/steps';

/** A tile's side on screen at a power-of-two zoom. At rest in between, it runs from 181 to 362. */
export const TILE_PIXELS = 256;

/** A square of the board. Sides are powers of two, so any two cells either nest or do not meet. */
export interface Cell extends Box {
  key: string;
  span: number;
}

/** Works out a cell's shapes, relative to its corner. */
export type Painter = (cell: Cell) => Steps<Drawn[]>;

export const spanAt = (zoom: number) => TILE_PIXELS / 2 ** Math.round(Math.log2(zoom));

export function cellsOver(box: Box, span: number): Cell[] {
  const cells = [];
  for (let minY = Math.floor(box.minY / span) * span; minY < box.maxY; minY += span) {
    for (let minX = Math.floor(box.minX / span) * span; minX < box.maxX; minX += span) {
      const key = `${span}:${minX}:${minY}`;
      cells.push({ minX, minY, maxX: minX + span, maxY: minY + span, key, span });
    }
  }
  return cells;
}
