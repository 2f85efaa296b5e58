import { AccessibilityInfo } from 'react-native';
import { createStore } from 'zustand';
import {
  boxBetween,
  cameraFitting,
  cameraShowing,
  centreOf,
  grow,
  toBoard,
  transformBox,
  widthOf,
  type Box,
  type Camera,
  type Point,
} from '@/domain/board';
import type { EditorView } from '../extension';

export interface Size {
  width: number;
  height: number;
}

export const HOME: Camera = { x: 0, y: 0, zoom: 1 };

const CORNER = { x: 0, y: 0 };
const REST_MS = 120;
const GLIDE_MS = 260;
const FLING_MS = 700;
const FIT_MARGIN = 24;
/** Stands for the toolbars until they have been laid out. */
const TOOLBAR_GUESS = 68;

/** A browser's own bars keep the sides from swapping exactly. */
function isTurned(before: Size, { width, height }: Size): boolean {
  const change = Math.hypot(width - before.width, height - before.height);
  return Math.hypot(width - before.height, height - before.width) < change / 3;
}

/** The window onto a board: its camera, its size, and the ways to move it. */
export class Viewport implements EditorView {
  readonly camera = createStore<Camera>(() => HOME);
  /** The camera as it was when it last stopped. */
  readonly rested = createStore<Camera>(() => HOME);
  /** The part of the window that no toolbar covers, once they have been laid out. */
  readonly clear = createStore<Box | null>(() => null);
  private readonly userListeners = new Set<() => void>();
  private restTimer: ReturnType<typeof setTimeout> | undefined;
  private glideTarget: Camera | null = null;

  constructor(public size: Size) {}

  get isResting(): boolean {
    return this.camera.getState() === this.rested.getState();
  }

  get zoom(): number {
    return this.camera.getState().zoom;
  }

  /** In the window's own coordinates. */
  get clearArea(): Box {
    const { width, height } = this.size;
    const guess = { minX: 0, minY: TOOLBAR_GUESS, maxX: width, maxY: height - TOOLBAR_GUESS };
    return this.clear.getState() ?? guess;
  }

  resize({ width, height }: Size): void {
    // A screen that another covers is laid out with no size in a browser.
    if (width === 0 || (width === this.size.width && height === this.size.height)) return;
    const shown = this.visibleBox();
    const turned = isTurned(this.size, { width, height });
    this.size = { width, height };
    if (!turned) return this.show({ ...this.camera.getState() });
    // The same width of board stays in view, so that a page still fits across the device.
    this.moveTo(
      cameraShowing(centreOf(shown), { x: width / 2, y: height / 2 }, width / widthOf(shown)),
    );
  }

  visibleFrom(camera: Camera): Box {
    return boxBetween(camera, toBoard(camera, { x: this.size.width, y: this.size.height }));
  }

  readonly visibleBox = (): Box => this.visibleFrom(this.camera.getState());

  readonly clearBox = (): Box => {
    const { x: dx, y: dy, zoom } = this.camera.getState();
    return transformBox(this.clearArea, { scaleX: 1 / zoom, scaleY: 1 / zoom, dx, dy });
  };

  readonly moveTo: EditorView['moveTo'] = (wanted, { animate = false } = {}) => {
    const camera = cameraShowing(wanted, CORNER, wanted.zoom);
    this.halt();
    if (animate) void this.glide(camera, GLIDE_MS);
    else this.show(camera);
  };

  readonly fit: EditorView['fit'] = (box, { maxZoom = 1, margin = FIT_MARGIN, ...options } = {}) =>
    this.moveTo(cameraFitting(box, grow(this.clearArea, -margin), maxZoom), options);

  readonly onUserMove: EditorView['onUserMove'] = (listener) => {
    this.userListeners.add(listener);
    return () => void this.userListeners.delete(listener);
  };

  /** A move that the person made, rather than one made for them. */
  readonly steer: EditorView['moveTo'] = (camera, options) => {
    this.userListeners.forEach((listener) => listener());
    this.moveTo(camera, options);
  };

  steerToFit(box: Box): void {
    this.steer(cameraFitting(box, grow(this.clearArea, -FIT_MARGIN), 1), { animate: true });
  }

  panBy(dx: number, dy: number): void {
    const camera = this.camera.getState();
    this.steer({ ...toBoard(camera, { x: dx, y: dy }), zoom: camera.zoom });
  }

  zoomAbout(point: Point, factor: number): void {
    const camera = this.camera.getState();
    this.steer(cameraShowing(toBoard(camera, point), point, camera.zoom * factor));
  }

  /** Glides to a zoom chosen from the one it is heading for, so that quick presses add up. */
  stepZoom(choose: (zoom: number) => number): void {
    const from = this.glideTarget ?? this.camera.getState();
    const middle = centreOf(this.clearArea);
    this.steer(cameraShowing(toBoard(from, middle), middle, choose(from.zoom)), { animate: true });
  }

  /** Carries on from a swipe at `velocity` pixels a millisecond. */
  fling(velocity: Point): void {
    const camera = this.camera.getState();
    // The easing sets off at three times its mean speed.
    const to = { x: (velocity.x * FLING_MS) / 3, y: (velocity.y * FLING_MS) / 3 };
    void this.glide(cameraShowing(camera, to, camera.zoom), FLING_MS, camera);
  }

  halt(): void {
    this.glideTarget = null;
  }

  /** Sets the camera with no limit on its zoom or place. */
  show(camera: Camera): void {
    this.camera.setState(camera, true);
    clearTimeout(this.restTimer);
    this.restTimer = setTimeout(() => this.rest(), REST_MS);
  }

  rest(): void {
    clearTimeout(this.restTimer);
    this.rested.setState(this.camera.getState(), true);
  }

  private async glide(to: Camera, duration: number, withoutMotion = to): Promise<void> {
    this.glideTarget = to;
    const reduced = await AccessibilityInfo.isReduceMotionEnabled();
    const from = this.camera.getState();
    const start = performance.now();
    const frame = () => {
      if (this.glideTarget !== to) return;
      const left = (1 - (performance.now() - start) / duration) ** 3;
      if (reduced || left <= 0) return this.moveTo(reduced ? withoutMotion : to);
      const mix = (first: number, last: number) => last + (first - last) * left;
      // Mixing the window's width rather than the zoom keeps the point zoomed about still.
      const zoom = 1 / mix(1 / from.zoom, 1 / to.zoom);
      this.show({ x: mix(from.x, to.x), y: mix(from.y, to.y), zoom });
      requestAnimationFrame(frame);
    };
    frame();
  }
}
