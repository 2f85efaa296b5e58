import { createStore } from 'zustand';
import {
  boundsOf,
  isPicture,
  moveBy,
  Scene,
  tombstoneOf,
  type BoardElement,
  type Box,
  type Draft,
  type Point,
  type Transform,
} from '@/domain/board';
import { Viewport } from './viewport';

/** A dragged selection is a small board of its own, and dragging it moves that board's camera. */
interface Lifted {
  key: number;
  ids: ReadonlySet<string>;
  scene: Scene;
  view: Viewport;
}

interface StageState {
  /** What the tool is drawing now. */
  wet: readonly Draft[];
  /** Finished, and shown here until the tiles show it. */
  drying: readonly Draft[];
  loop: readonly Point[] | null;
  lifted: Lifted | null;
  /** Null once the lifted selection has been dropped. */
  transform: Transform | null;
}

const NONE: readonly Draft[] = [];
const AT_REST = { wet: NONE, loop: null, transform: null };

/** All that a gesture shows before it is committed. Nothing here is saved. */
export class Stage {
  readonly store = createStore<StageState>(() => ({ ...AT_REST, drying: NONE, lifted: null }));
  private readonly standIns = new Map<string, BoardElement>();
  private readonly listeners = new Set<(boxes: Box[]) => void>();
  private lifts = 0;

  constructor(private readonly view: Viewport) {
    view.camera.subscribe(() => this.aimLifted());
  }

  /** The version of an element that the tiles should draw. */
  readonly versionOf = (element: BoardElement): BoardElement =>
    (this.standIns.size > 0 && this.standIns.get(element.id)) || element;

  /** Calls back with the places where `versionOf` has changed. */
  subscribe(listener: (boxes: Box[]) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Each stands in for the element with its id, and must lie within that element's bounds. */
  preview(versions: readonly BoardElement[]): void {
    for (const version of versions) this.standIns.set(version.id, version);
    this.announce(versions);
  }

  previewed(): BoardElement[] {
    return [...this.standIns.values()];
  }

  hide(elements: readonly BoardElement[]): void {
    this.preview(elements.map(tombstoneOf));
  }

  sketch(wet: readonly Draft[]): void {
    this.store.setState({ wet });
  }

  readonly isSketching = (): boolean => this.store.getState().wet.length > 0;

  encircle(loop: readonly Point[]): void {
    this.store.setState({ loop });
  }

  lift(elements: readonly BoardElement[]): void {
    const marks = elements.filter((element) => !isPicture(element));
    const ids = new Set(elements.map(({ id }) => id));
    const view = new Viewport(this.view.size);
    this.hide(marks);
    this.store.setState({ lifted: { key: ++this.lifts, ids, scene: new Scene(marks), view } });
    this.carry(moveBy(0, 0));
  }

  carry(transform: Transform): void {
    this.store.setState({ transform });
    this.aimLifted();
  }

  /** Ends a gesture. `drying` stays in view until the tiles call `dry`, so that nothing blinks. */
  settle(drying: readonly Draft[] = NONE): void {
    const versions = this.previewed();
    this.standIns.clear();
    this.store.setState((state) => ({ ...AT_REST, drying: [...state.drying, ...drying] }));
    this.announce(versions);
  }

  readonly dry = (): void => {
    const { drying, lifted, transform } = this.store.getState();
    if (drying !== NONE) this.store.setState({ drying: NONE, lifted: transform && lifted });
  };

  private announce(versions: readonly BoardElement[]): void {
    const boxes = versions.map(boundsOf);
    this.listeners.forEach((listener) => listener(boxes));
  }

  private aimLifted(): void {
    const { lifted, transform } = this.store.getState();
    if (!lifted || !transform) return;
    const { x, y, zoom } = this.view.camera.getState();
    const { scaleX: scale, dx, dy } = transform;
    lifted.view.show({ x: (x - dx) / scale, y: (y - dy) / scale, zoom: zoom * scale });
  }
}
