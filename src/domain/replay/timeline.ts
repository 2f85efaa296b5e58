import { tombstoneOf, type BoardElement, type Scene } from '../board';
import type { Edit } from '../sync/edit';
import { supersedes, versionsOf, type Version } from '../sync/merge';
import { looksTheSame, without } from './without';

interface Written extends Version {
  writerId: string;
}

type Some<Item> = [Item, ...Item[]];

/** One thing that one person did: a stroke, or one change to many elements. */
export interface Step extends Written {
  elementIds: string[];
}

/** Takes back `from` and every later step, by one person or, with a null `writerId`, by everyone. */
export interface Rewind {
  from: Step;
  writerId: string | null;
}

/** A board's log as steps in the merge's own order, so the last step gives the board as it is. */
export class Timeline {
  readonly steps: Step[] = [];
  private readonly byElement = new Map<string, Some<Written>>();

  /** Leaves out whatever was done after `until`. */
  constructor(edits: readonly Edit[], until = Infinity) {
    edits
      .flatMap((edit) =>
        versionsOf(edit).map((version) => ({ ...version, writerId: edit.writerId })),
      )
      .filter(({ time }) => time <= until)
      .sort((one, other) => Number(supersedes(one, other)) - Number(supersedes(other, one)))
      .forEach((version) => this.add(version));
  }

  /** These elements, or all, as a rewind leaves them. Those that are gone come as tombstones. */
  elementsAfter(rewind: Rewind | null, ids: Iterable<string> = this.byElement.keys()) {
    const undone = (version: Written) => rewind !== null && takesBack(rewind, version);
    const elements: BoardElement[] = [];
    for (const id of ids) {
      const versions = this.byElement.get(id);
      if (versions) elements.push(without(versions, undone));
    }
    return elements;
  }

  /** What to write to the live board to carry out a rewind. */
  changesFor(rewind: Rewind, live: Scene): BoardElement[] {
    const ids = elementIdsIn(this.steps.filter((step) => takesBack(rewind, step)));
    return this.elementsAfter(rewind, ids).filter(
      (element) => !looksTheSame(element, live.get(element.id) ?? tombstoneOf(element)),
    );
  }

  private add(version: Written): void {
    const { element, writerId } = version;
    const earlier = this.byElement.get(element.id);
    if (earlier) earlier.push(version);
    else this.byElement.set(element.id, [version]);

    const last = this.steps.at(-1);
    const sameStep = last?.writerId === writerId && last.element.updatedAt === element.updatedAt;
    if (sameStep) last.elementIds.push(element.id);
    else this.steps.push({ ...version, elementIds: [element.id] });
  }
}

const takesBack = ({ from, writerId }: Rewind, version: Written) =>
  (writerId === null || writerId === version.writerId) && !supersedes(from, version);

export const elementIdsIn = (steps: readonly Step[]) =>
  new Set(steps.flatMap(({ elementIds }) => elementIds));
