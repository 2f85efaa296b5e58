import RBush from 'rbush';
import { boundsOf, byStacking, isPicture } from './element';
import type { BoardElement, ElementOf, PictureElement } from './element';
import { union, type Box } from './geometry';
import type { Paper } from './kinds/paper';
import { LIMITS } from './limits';

/** An element with its bounds, rounded outwards. */
export interface Placed extends Box {
  element: BoardElement;
}

/** A changed element is in both lists: as it was, and as it is. */
export interface SceneChange {
  removed: Placed[];
  added: Placed[];
}

function place(element: BoardElement): Placed {
  const { minX, minY, maxX, maxY } = boundsOf(element);
  // Engines keep small integers inside the object, and box every other number.
  return {
    minX: Math.floor(minX) | 0,
    minY: Math.floor(minY) | 0,
    maxX: Math.ceil(maxX) | 0,
    maxY: Math.ceil(maxY) | 0,
    element,
  };
}

const stacked = (found: Placed[]) => found.map(({ element }) => element).sort(byStacking);

/** The live elements of a board, kept outside React and indexed by place. Lists are bottom first. */
export class Scene {
  private readonly byId = new Map<string, Placed>();
  private readonly marks = new RBush<Placed>(16);
  private readonly pictures = new RBush<Placed>();
  private readonly papers = new RBush<Placed>();
  private readonly listeners = new Set<(change: SceneChange) => void>();
  private topZ = 0;

  constructor(elements: Iterable<BoardElement> = []) {
    this.apply(elements);
  }

  get size(): number {
    return this.byId.size;
  }

  get(id: string): BoardElement | undefined {
    return this.byId.get(id)?.element;
  }

  /** Includes the paper, which no search finds. */
  all(): BoardElement[] {
    return stacked([...this.byId.values()]);
  }

  search(box: Box): BoardElement[] {
    return [...this.picturesIn(box), ...this.marksIn(box)];
  }

  marksIn(box: Box): BoardElement[] {
    return stacked(this.marks.search(box));
  }

  placedMarksIn(box: Box): Placed[] {
    return this.marks.search(box).sort((one, other) => byStacking(one.element, other.element));
  }

  /** The mark that was added or changed last. */
  latestMark(): BoardElement | undefined {
    let latest: BoardElement | undefined;
    for (const { element } of this.marks.all()) {
      const lead = latest ? element.updatedAt - latest.updatedAt || element.z - latest.z : 1;
      if (lead > 0) latest = element;
    }
    return latest;
  }

  picturesIn(box: Box): PictureElement[] {
    return stacked(this.pictures.search(box)).filter(isPicture);
  }

  hasAnythingIn(box: Box): boolean {
    return this.marks.collides(box) || this.pictures.collides(box);
  }

  /** Null for an empty board. */
  bounds(): Box | null {
    return union([this.marks.toJSON() as Box, this.pictures.toJSON() as Box]);
  }

  paperElement(): ElementOf<'paper'> | undefined {
    const top = stacked(this.papers.all()).at(-1);
    return top?.kind === 'paper' ? top : undefined;
  }

  paper(): Paper {
    return this.paperElement()?.data.pattern ?? 'plain';
  }

  /** The `z` that puts an element on top; `offset` counts through several added together. */
  nextZ(offset = 0): number {
    return Math.min(this.topZ + 1 + offset, LIMITS.z);
  }

  /** Puts each element in the place of the one with its id. Tombstones and `dropped` ids leave. */
  apply(elements: Iterable<BoardElement>, dropped: Iterable<string> = []): void {
    const removed: Placed[] = [];
    const added = new Set<Placed>();
    const drop = (old: Placed | undefined) => {
      if (!old) return;
      this.byId.delete(old.element.id);
      if (!added.delete(old)) removed.push(old);
    };
    for (const id of dropped) drop(this.byId.get(id));
    for (const element of elements) {
      const old = this.byId.get(element.id);
      if (old?.element === element) continue;
      drop(old);
      if (element.deleted) continue;
      const placed = place(element);
      this.byId.set(element.id, placed);
      added.add(placed);
      if (element.z > this.topZ) this.topZ = element.z;
    }
    if (removed.length + added.size > 0) this.publish({ removed, added: [...added] });
  }

  /** Makes these the only elements. Those that are the same object as before are not redrawn. */
  replaceAll(elements: readonly BoardElement[]): void {
    const kept = new Set(elements.map(({ id }) => id));
    this.apply(
      elements,
      [...this.byId.keys()].filter((id) => !kept.has(id)),
    );
  }

  readonly subscribe = (listener: (change: SceneChange) => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  private indexFor({ element }: Placed): RBush<Placed> {
    if (element.kind === 'paper') return this.papers;
    return isPicture(element) ? this.pictures : this.marks;
  }

  private publish(change: SceneChange): void {
    // Removing one element costs about as much as indexing four afresh.
    const afresh = change.removed.length * 4 > this.byId.size;
    const entering = afresh ? [...this.byId.values()] : change.added;
    if (!afresh) for (const old of change.removed) this.indexFor(old).remove(old);
    for (const index of [this.marks, this.pictures, this.papers]) {
      if (afresh) index.clear();
      index.load(entering.filter((placed) => this.indexFor(placed) === index));
    }
    this.listeners.forEach((listener) => listener(change));
  }
}
