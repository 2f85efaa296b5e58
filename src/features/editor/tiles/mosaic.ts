import { heightOf, intersection, overlaps, widthOf, type Box, type Camera } from '@/domain/board';
import type { Cell } from './grid';
import type { Painting } from './paintings';

/** The camera that some tiles were laid out for. Any other camera shows them by a transform. */
export interface Anchor extends Camera {
  key: number;
}

export interface Tile extends Painting {
  anchor: Anchor;
}

export interface Sheet {
  anchor: Anchor;
  tiles: Tile[];
}

const areaOf = (box: Box | null) => (box ? widthOf(box) * heightOf(box) : 0);

/** The tiles on show. They may be of any sizes, but never overlap, so no ink is drawn twice. */
export class Mosaic {
  private readonly tiles = new Map<string, Tile>();
  private readonly outdated = new Map<string, Cell>();
  private changed = true;

  has(cell: Cell, anchor: Anchor): boolean {
    return this.tiles.get(cell.key)?.anchor === anchor && !this.outdated.has(cell.key);
  }

  /** Whether tiles of any size fill as much of the cell as is in view. */
  covers(cell: Cell, view: Box): boolean {
    const needed = !this.tiles.has(cell.key) && intersection(cell, view);
    if (!needed) return true;
    let filled = 0;
    for (const tile of this.tiles.values()) filled += areaOf(intersection(tile.cell, needed));
    return filled >= areaOf(needed) * (1 - 1e-9);
  }

  /** Whether all that shows of the cell is up to date. */
  isCurrent(cell: Cell, view: Box): boolean {
    const shown = this.outdated.size > 0 && intersection(cell, view);
    return !shown || ![...this.outdated.values()].some((other) => overlaps(other, shown));
  }

  /** The larger cell on show that this one lies in. */
  around(cell: Cell): Cell | undefined {
    for (const tile of this.tiles.values()) {
      if (tile.cell.span > cell.span && overlaps(tile.cell, cell)) return tile.cell;
    }
    return undefined;
  }

  lay(tile: Tile): void {
    this.remove(({ cell }) => overlaps(cell, tile.cell));
    this.tiles.set(tile.cell.key, tile);
    this.changed ||= tile.shapes.length > 0;
  }

  remove(test: (tile: Tile, isOutdated: boolean) => boolean): void {
    for (const [key, tile] of this.tiles) {
      if (!test(tile, this.outdated.has(key))) continue;
      this.tiles.delete(key);
      this.outdated.delete(key);
      this.changed ||= tile.shapes.length > 0;
    }
  }

  /** They stay on show until they are replaced. */
  outdate(test: (cell: Cell) => boolean): void {
    for (const { cell } of this.tiles.values()) if (test(cell)) this.outdated.set(cell.key, cell);
  }

  /** Null if nothing has changed since the last call. Empty tiles are left out. */
  takeSheets(): Sheet[] | null {
    if (!this.changed) return null;
    this.changed = false;
    const inked = [...this.tiles.values()].filter(({ shapes }) => shapes.length > 0);
    // A steady order spares React from moving tiles, which would redraw them.
    inked.sort(({ cell: one }, { cell: other }) => one.minY - other.minY || one.minX - other.minX);
    return [...new Set(inked.map(({ anchor }) => anchor))]
      .sort((one, other) => one.key - other.key)
      .map((anchor) => ({ anchor, tiles: inked.filter((tile) => tile.anchor === anchor) }));
  }
}
