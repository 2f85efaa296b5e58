import isEqual from 'fast-deep-equal/es6';
import type { BoardElement } from './element';
import { tombstoneOf } from './erase';
import type { Scene } from './scene';

export const UNDO_STEPS = 50;

interface Change {
  before: BoardElement;
  after: BoardElement;
}

const EDITED_FIELDS = ['data', 'color', 'width', 'z', 'locked', 'deleted'] as const;

/** Takes back only the fields that the change set and that nobody has set since. */
function reverted({ before, after }: Change, live: BoardElement | undefined): BoardElement | null {
  if (after.deleted) return live || before.deleted ? null : before;
  if (!live) return null;
  const fields = EDITED_FIELDS.filter(
    (field) => !isEqual(before[field], after[field]) && isEqual(live[field], after[field]),
  );
  if (fields.length === 0) return null;
  return { ...live, ...Object.fromEntries(fields.map((field) => [field, before[field]])) };
}

interface Editable {
  scene: Scene;
  mayChange(element: BoardElement): boolean;
  /** Puts the elements in the scene before it returns. */
  save(elements: readonly BoardElement[]): void;
}

/** One person's undo and redo on a board that others are changing too. Each writes a new edit. */
export class History {
  private readonly done: Change[][] = [];
  private readonly undone: Change[][] = [];

  constructor(private readonly board: Editable) {}

  get canUndo(): boolean {
    return this.done.length > 0;
  }

  get canRedo(): boolean {
    return this.undone.length > 0;
  }

  commit(elements: readonly BoardElement[]): void {
    if (this.write(elements, this.done)) this.undone.length = 0;
  }

  undo(): void {
    this.takeBack(this.done, this.undone);
  }

  redo(): void {
    this.takeBack(this.undone, this.done);
  }

  /** A step that others have wholly overtaken is passed over, so that a press is never idle. */
  private takeBack(from: Change[][], to: Change[][]): void {
    const { scene } = this.board;
    for (let step = from.pop(); step; step = from.pop()) {
      const elements = step.flatMap((change) => reverted(change, scene.get(change.after.id)) ?? []);
      if (this.write(elements, to)) return;
    }
  }

  private write(wanted: readonly BoardElement[], steps: Change[][]): boolean {
    const { scene } = this.board;
    const elements = wanted.filter((element) => this.board.mayChange(element));
    if (elements.length === 0) return false;
    const befores = elements.map((element) => scene.get(element.id) ?? tombstoneOf(element));
    this.board.save(elements);
    steps.push(
      befores.map((before) => ({ before, after: scene.get(before.id) ?? tombstoneOf(before) })),
    );
    if (steps.length > UNDO_STEPS) steps.shift();
    return true;
  }
}
