import { Scene, type BoardElement } from '../board';
import { mergeVersion, supersedes, type Version, type Versions } from './merge';
import type { Steps } from './steps';

const SHOWN_A_STEP = 64;

const later = (one: Version | undefined, other: Version) => (supersedes(other, one) ? other : one);

/** One device's view of a board: the saved versions, with its own unsaved ones lying over them. */
export class Replica {
  readonly scene = new Scene();
  private readonly saved: Versions = new Map();
  private readonly unsaved = new Map<string, Version[]>();

  get size(): number {
    return this.saved.size;
  }

  latest(id: string): Version | undefined {
    return this.overlaid(id, this.saved.get(id));
  }

  allVersions(): BoardElement[] {
    const ids = new Set([...this.saved.keys(), ...this.unsaved.keys()]);
    return [...ids].flatMap((id) => this.latest(id)?.element ?? []);
  }

  /** Says whether the version is new here. The scene follows on `show`. */
  readonly merge = (version: Version): boolean => mergeVersion(this.saved, version);

  /** Brings the scene up to date on these versions' elements. */
  *show(versions: readonly Version[]): Steps {
    for (let start = 0; start < versions.length; start += SHOWN_A_STEP) {
      yield;
      this.refresh(versions.slice(start, start + SHOWN_A_STEP));
    }
  }

  /** As `show` for every saved version, without looking each one up again. */
  *showAll(): Steps {
    const elements: BoardElement[] = [];
    for (const version of this.saved.values()) {
      elements.push((this.overlaid(version.element.id, version) ?? version).element);
      if (elements.length < SHOWN_A_STEP) continue;
      this.scene.apply(elements.splice(0));
      yield;
    }
    this.scene.apply(elements);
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

  private overlaid(id: string, saved: Version | undefined): Version | undefined {
    return this.unsaved.get(id)?.reduce(later, saved) ?? saved;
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
