import { Scene, type BoardElement } from '../board';
import { mergeVersion, supersedes, type Version, type Versions } from './merge';
import type { Steps } from './steps';

const SHOWN_A_STEP = 64;

/** One device's view of a board: the saved versions, with its own unsaved ones lying over them. */
export class Replica {
  readonly scene = new Scene();
  private readonly saved: Versions = new Map();
  private readonly unsaved = new Map<string, Version[]>();

  get size(): number {
    return this.saved.size;
  }

  latest(id: string): Version | undefined {
    const saved = this.saved.get(id);
    const later = (best: Version | undefined, next: Version) =>
      supersedes(next, best) ? next : best;
    return this.unsaved.get(id)?.reduce(later, saved) ?? saved;
  }

  allVersions(): BoardElement[] {
    const ids = new Set([...this.saved.keys(), ...this.unsaved.keys()]);
    return [...ids].flatMap((id) => this.latest(id)?.element ?? []);
  }

  /** Says whether the version is new here. The scene follows on `show`. */
  readonly merge = (version: Version): boolean => mergeVersion(this.saved, version);

  /** Brings the scene up to date on these versions' elements, or on all. */
  *show(versions: readonly Version[] = [...this.saved.values()]): Steps {
    for (let start = 0; start < versions.length; start += SHOWN_A_STEP) {
      yield;
      this.refresh(versions.slice(start, start + SHOWN_A_STEP));
    }
  }

  /** Merges and shows in one go, so that a person's own change appears whole. */
  accept(versions: readonly Version[]): void {
    this.refresh(versions.filter(this.merge));
  }

  propose(versions: readonly Version[]): void {
    for (const version of versions) {
      const { id } = version.element;
      this.unsaved.set(id, [...(this.unsaved.get(id) ?? []), version]);
    }
    this.refresh(versions);
  }

  /** Takes proposals away, once they are saved or given up. */
  *withdraw(versions: readonly Version[]): Steps {
    for (const version of versions) {
      const { id } = version.element;
      const rest = this.unsaved.get(id)?.filter((other) => other !== version) ?? [];
      if (rest.length > 0) this.unsaved.set(id, rest);
      else this.unsaved.delete(id);
      yield;
    }
    yield* this.show(versions);
  }

  /** Leaves only this device's own unsaved work. */
  forgetSaved(): void {
    this.saved.clear();
    this.scene.replaceAll(this.allVersions());
  }

  private refresh(versions: readonly Version[]): void {
    const elements: BoardElement[] = [];
    const gone: string[] = [];
    for (const { element } of versions) {
      const latest = this.latest(element.id);
      if (latest) elements.push(latest.element);
      else gone.push(element.id);
    }
    this.scene.apply(elements, gone);
  }
}
