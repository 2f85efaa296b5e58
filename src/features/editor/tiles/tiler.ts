import {
  centreOf,
  distance,
  grow,
  intersection,
  MIN_ZOOM,
  overlaps,
  scaleAbout,
  transformBox,
  union,
  type Box,
  type Camera,
} from '@/domain/board';
import type { Budget } from './budgets';
import { cellsOver, spanAt, TILE_PIXELS, type Cell, type Painter } from './grid';
import { Mosaic, type Anchor, type Sheet } from './mosaic';
import { Paintings } from './paintings';
import { reachOf, stepOutFrom, zoomToLay } from './zoomSteps';

/** Showing a tile costs time after it is painted, in React and in the renderer. */
const SHOWING_MS = { aTile: 0.25, aByte: 0.00003 };
/** Tiles just out of view are laid only while all the bitmaps fit in this. */
const MOST_BITMAP_BYTES = 128 * 2 ** 20;
/** Layout is in 32-bit floats, which lose pixels this far from their origin. */
const FURTHEST_PIXELS = 60_000;
/** A tile enlarged more than this is too blurred to stand in for its parts. */
const MOST_ENLARGEMENT = 4;
const MOST_BOXES = 200;

export interface Outlook {
  camera: Camera;
  visible: Box;
  isResting: boolean;
}

export interface Progress {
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

/** What zooming out would show just before tiles laid for this zoom give way. */
const widestView = ({ camera, visible }: Outlook, laid: number): Box =>
  transformBox(visible, scaleAbout(centreOf(visible), Math.max(1, camera.zoom / reachOf(laid))));

/** Every cell that zooming right out would show, last first. */
function cellsOnTheWayOut(outlook: Outlook, laid: number): Cell[] {
  const further = reachOf(laid) > MIN_ZOOM ? cellsOnTheWayOut(outlook, stepOutFrom(laid)) : [];
  return [...further, ...cellsOver(widestView(outlook, laid), spanAt(laid))];
}

/** Decides, a frame at a time, which tiles show a board. */
export class Tiler {
  private readonly mosaic = new Mosaic();
  private readonly paintings: Paintings;
  private anchor: Anchor = { key: 0, x: 0, y: 0, zoom: 0 };
  private lastZoom = Infinity;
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

  /** Fills gaps first. Spare time sharpens what is in view, then readies what may come next. */
  advance(outlook: Outlook): Progress {
    const { visible, camera, isResting } = outlook;
    const { budget } = this.device;
    if (this.moveAnchor(outlook) || isResting) this.evict(outlook);
    const inView = cellsOver(visible, this.span);
    const isZoomingIn = camera.zoom > this.lastZoom && !isResting;
    this.lastZoom = camera.zoom;

    this.deadline = performance.now() + budget.urgent;
    const isWhole = inView.every(
      (cell) => this.mosaic.covers(cell, visible) || this.show(cell, outlook),
    );

    this.deadline += (isResting ? budget.resting : budget.moving) - budget.urgent;
    const refresh = (cell: Cell) => this.mosaic.has(cell, this.anchor) || this.show(cell, outlook);
    const isFinished =
      isWhole &&
      inView.every(refresh) &&
      (isZoomingIn || this.neighbourhood(outlook).every(refresh)) &&
      (!isResting || this.prepareWiderViews(outlook));
    return { sheets: this.mosaic.takeSheets(), isWhole, isFinished };
  }

  private get span(): number {
    return spanAt(this.anchor.zoom);
  }

  /** Tiles are laid afresh at steps of a zoom, and exactly once it rests. Says if that is now. */
  private moveAnchor({ camera, isResting }: Outlook): boolean {
    const { anchor } = this;
    const zoom = isResting ? camera.zoom : zoomToLay(anchor.zoom, camera.zoom);
    if (zoom === anchor.zoom && distance(anchor, camera) * zoom < FURTHEST_PIXELS) return false;
    const pixels = zoom * this.device.density;
    const snap = (value: number) => Math.round(value * pixels) / pixels;
    this.anchor = { key: anchor.key + 1, x: snap(camera.x), y: snap(camera.y), zoom };
    return true;
  }

  private evict({ visible, isResting }: Outlook): void {
    const { span } = this;
    const near = grow(visible, span);
    this.mosaic.remove(({ cell, anchor }, isOutdated) => {
      const isSpent = isOutdated || cell.span > span || (isResting && anchor !== this.anchor);
      return cell.span > span * MOST_ENLARGEMENT || !overlaps(cell, isSpent ? visible : near);
    });
  }

  /** False if time ran out. A larger tile gives way only to all its parts in view at once. */
  private show(cell: Cell, outlook: Outlook): boolean {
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
      this.mosaic.lay({ ...painting, anchor: this.anchor });
      if (painting.shapes.length === 0) continue;
      this.deadline -= SHOWING_MS.aTile + painting.bytes * SHOWING_MS.aByte;
    }
    return true;
  }

  private neighbourhood(outlook: Outlook): Cell[] {
    const { anchor, span } = this;
    const ring = grow(outlook.visible, span / 2);
    // While zooming out, tiles beyond the reach of this size would be replaced unseen.
    const reach = outlook.camera.zoom === anchor.zoom ? ring : widestView(outlook, anchor.zoom);
    const cells = cellsOver(intersection(ring, reach) ?? ring, span);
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
