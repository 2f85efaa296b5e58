import { distance, grow, intersection, MIN_ZOOM, overlaps, union } from '@/domain/board';
import type { Box, Camera } from '@/domain/board';
import type { Budget } from './budgets';
import { cellsOver, spanAt, TILE_PIXELS, type Cell, type Painter } from './grid';
import { Mosaic, type Anchor, type Sheet } from './mosaic';
import { cellsOnTheWayOut, headingOf, viewAt, viewSoon } from './outlook';
import type { Heading, Outlook, Step } from './outlook';
import { Paintings } from './paintings';
import { reachOf, stepOutFrom, zoomToLay } from './zoomSteps';

/** Showing a tile costs time after it is painted, in React and in the renderer. */
const SHOWING_MS = { aTile: 1, aByte: 0.00001 };
/** Tiles just out of view are laid only while all the bitmaps fit in this. */
const MOST_BITMAP_BYTES = 128 * 2 ** 20;
/** Layout is in 32-bit floats, which lose pixels this far from their origin. */
const FURTHEST_PIXELS = 60_000;
/** A tile enlarged more than this is too blurred to stand in for its parts. */
const MOST_ENLARGEMENT = 4;
const MOST_BOXES = 200;
/** How far beyond the view tiles are laid and kept, in tiles. */
const MARGIN = 0.5;
/** Where a brisk zoom out will be over its next frames, as parts of the present zoom. */
const ZOOMS_AHEAD = [0.9, 0.8, 0.7, 0.6];

interface Progress {
  /** Null if they are as they were. */
  sheets: Sheet[] | null;
  /** All that is in view is up to date, if not yet sharp. */
  isWhole: boolean;
  isFinished: boolean;
}

interface Device {
  density: number;
  budget: Budget;
}

/** Decides, a frame at a time, which tiles show a board. */
export class Tiler {
  private readonly mosaic = new Mosaic();
  private readonly paintings: Paintings;
  private anchor: Anchor = { key: 0, x: 0, y: 0, zoom: 0 };
  /** The same, unless a zoom out has begun to lay the next size of tile. */
  private newestAnchor = this.anchor;
  private step: Step = { from: this.anchor, to: this.anchor };
  private deadline = 0;
  private preparedFor: Camera | null = null;
  private unprepared: Cell[] = [];

  constructor(
    paint: Painter,
    private readonly device: Device,
  ) {
    this.paintings = new Paintings(paint);
  }

  invalidate(changed: readonly Box[]): void {
    const all = union(changed);
    if (!all) return;
    const boxes = changed.length > MOST_BOXES ? [all] : changed;
    const isTouched = (cell: Cell) => {
      const reach = grow(cell, cell.span / TILE_PIXELS);
      return boxes.some((box) => overlaps(box, reach));
    };
    this.paintings.forget(isTouched);
    this.mosaic.outdate(isTouched);
  }

  /** Fills gaps first, then shows changes. Spare time sharpens, and readies what may come next. */
  advance(outlook: Outlook): Progress {
    const { visible, isResting } = outlook;
    const { budget } = this.device;
    this.follow(outlook);
    const inView = cellsOver(visible, this.span);

    this.deadline = performance.now() + budget.gaps;
    const isCovered = this.cover(visible, outlook);

    // A large change, such as someone else's paste, takes a few frames and leaves the pen free.
    this.deadline += budget.changes - budget.gaps;
    const isWhole =
      isCovered &&
      inView.every((cell) => this.mosaic.isCurrent(cell, visible) || this.show(cell, outlook));

    const moving = this.heading === 'level' ? budget.panning : budget.zooming;
    this.deadline += (isResting ? budget.resting : moving) - budget.changes;
    const isFinished =
      isWhole &&
      (this.heading !== 'out' || this.layOnTheWayOut(outlook)) &&
      this.lay(inView, outlook) &&
      (this.heading !== 'level' || this.lay(this.neighbourhood(outlook), outlook)) &&
      (!isResting || this.prepareWiderViews(outlook));
    return { sheets: this.mosaic.takeSheets(), isWhole, isFinished };
  }

  private get span(): number {
    return spanAt(this.anchor.zoom);
  }

  private get heading(): Heading {
    return headingOf(this.step);
  }

  /** Tiles are laid afresh at steps of a zoom, and exactly once it rests. */
  private follow(outlook: Outlook): void {
    const { camera, isResting } = outlook;
    if (isResting) this.step = { from: camera, to: camera };
    else if (camera !== this.step.to) this.step = { from: this.step.to, to: camera };

    const before = this.anchor;
    const zoom = isResting ? camera.zoom : zoomToLay(before.zoom, camera.zoom);
    this.anchor = this.anchorFor(camera, zoom);
    if (this.anchor !== before || isResting) this.evict(outlook);
  }

  private anchorFor(camera: Camera, zoom: number): Anchor {
    const suitable = [this.anchor, this.newestAnchor].find(
      (anchor) => anchor.zoom === zoom && distance(anchor, camera) * zoom < FURTHEST_PIXELS,
    );
    if (suitable) return suitable;
    const pixels = zoom * this.device.density;
    const snap = (value: number) => Math.round(value * pixels) / pixels;
    const key = this.newestAnchor.key + 1;
    return (this.newestAnchor = { key, x: snap(camera.x), y: snap(camera.y), zoom });
  }

  private evict({ visible, isResting }: Outlook): void {
    if (this.heading === 'out') return;
    const { span } = this;
    const near = grow(visible, span * MARGIN);
    this.mosaic.remove(({ cell, anchor }, isOutdated) => {
      const isSpent = isOutdated || cell.span > span || (isResting && anchor !== this.anchor);
      return cell.span > span * MOST_ENLARGEMENT || !overlaps(cell, isSpent ? visible : near);
    });
  }

  private cover(view: Box, outlook: Outlook): boolean {
    return cellsOver(view, this.span).every(
      (cell) => this.mosaic.covers(cell, view) || this.show(cell, outlook),
    );
  }

  private lay(cells: Cell[], outlook: Outlook, anchor = this.anchor): boolean {
    return cells.every((cell) => this.mosaic.has(cell, anchor) || this.show(cell, outlook, anchor));
  }

  /** False if time ran out. A larger tile gives way only to all its parts in view at once. */
  private show(cell: Cell, outlook: Outlook, anchor = this.anchor): boolean {
    if (performance.now() >= this.deadline) return false;
    const larger = this.mosaic.around(cell);
    const uncovered = larger && intersection(larger, outlook.visible);
    const siblings = uncovered ? cellsOver(uncovered, cell.span) : [];
    const paintings = [];
    for (const part of [cell, ...siblings.filter(({ key }) => key !== cell.key)]) {
      const painting = this.paintings.get(part, this.deadline);
      if (!painting) return false;
      paintings.push(painting);
    }
    // Tiles leave only as others arrive, since any change to them costs the frame a layout.
    this.evict(outlook);
    for (const painting of paintings) {
      this.mosaic.lay({ ...painting, anchor });
      if (painting.shapes.length === 0) continue;
      this.deadline -= SHOWING_MS.aTile + painting.bytes * SHOWING_MS.aByte;
    }
    return true;
  }

  /** A whole ring of tiles comes into view at once, so it is laid over the frames before. */
  private layOnTheWayOut(outlook: Outlook): boolean {
    const { camera } = outlook;
    const reach = reachOf(this.anchor.zoom);
    const widest = viewAt(outlook, reach);
    return ZOOMS_AHEAD.every((part) => {
      const zoom = Math.max(MIN_ZOOM, camera.zoom * part);
      const view = viewAt(outlook, zoom);
      if (zoom >= reach) return this.cover(view, outlook);
      const next = this.anchorFor(camera, stepOutFrom(this.anchor.zoom));
      const beyond = cellsOver(view, spanAt(next.zoom)).filter((cell) => !overlaps(cell, widest));
      return this.cover(widest, outlook) && this.lay(beyond, outlook, next);
    });
  }

  private neighbourhood({ visible }: Outlook): Cell[] {
    const { anchor, span } = this;
    const cells = cellsOver(viewSoon(visible, this.step, span * MARGIN), span);
    const bytesEach = 4 * (span * anchor.zoom * this.device.density) ** 2;
    return cells.length * bytesEach > MOST_BITMAP_BYTES ? [] : cells;
  }

  /** Paints what zooming out from here would uncover, and forgets all else. */
  private prepareWiderViews(outlook: Outlook): boolean {
    if (this.preparedFor !== outlook.camera) {
      this.preparedFor = outlook.camera;
      this.unprepared = cellsOnTheWayOut(outlook, this.anchor.zoom);
      const wanted = new Set(this.unprepared.map(({ key }) => key));
      this.paintings.forget(({ key }) => !wanted.has(key));
    }
    for (
      let cell;
      (cell = this.unprepared.at(-1)) && this.paintings.hasRoom;
      this.unprepared.pop()
    ) {
      if (!this.paintings.get(cell, this.deadline)) return false;
    }
    return true;
  }
}
