import type { BoardElement } from '../board';

/** One state of an element, with what decides between it and the element's other states. */
export interface Version {
  element: BoardElement;
  /** Its stamp, capped at its edit's server time so that a fast clock cannot win for ever. */
  time: number;
  editId: string;
}

/** The winning version of each element by its id, tombstones included. */
export type Versions = Map<string, Version>;

interface Mergeable {
  id: string;
  at: number;
  elements: readonly BoardElement[];
}

export const versionsOf = ({ id, at, elements }: Mergeable): Version[] =>
  elements.map((element) => ({ element, time: Math.min(element.updatedAt, at), editId: id }));

export function supersedes(version: Version, other: Version | undefined): boolean {
  if (!other) return true;
  const lead = version.time - other.time || version.element.updatedAt - other.element.updatedAt;
  return lead === 0 ? version.editId > other.editId : lead > 0;
}

/** Keeps the later of this version and the one held, and says whether that changed anything. */
export function mergeVersion(held: Versions, version: Version): boolean {
  const wins = supersedes(version, held.get(version.element.id));
  if (wins) held.set(version.element.id, version);
  return wins;
}

/** The board that some edits add up to, in whatever order they come and however often. */
export function mergeEdits(edits: Iterable<Mergeable>, held: Versions = new Map()): Versions {
  for (const edit of edits) for (const version of versionsOf(edit)) mergeVersion(held, version);
  return held;
}

export const liveElementsOf = (versions: Versions): BoardElement[] =>
  Array.from(versions.values(), ({ element }) => element).filter(({ deleted }) => !deleted);
