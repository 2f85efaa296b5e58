import isEqual from 'fast-deep-equal/es6';
import { tombstoneOf, type BoardElement } from '../board';

/** The same mark in the same state, whenever each was written. */
export const looksTheSame = (one: BoardElement, other: BoardElement) =>
  one.deleted || other.deleted
    ? one.deleted === other.deleted
    : isEqual({ ...one, updatedAt: 0 }, { ...other, updatedAt: 0 });

const changedFields = (before: Record<string, unknown>, after: Record<string, unknown>) =>
  Object.fromEntries(
    Object.entries(after).filter(([name, value]) => !isEqual(before[name], value)),
  );

/** Edits carry whole elements, so only what differs from `before` is the editor's own doing. */
function withChange(
  element: BoardElement,
  before: BoardElement,
  after: BoardElement,
): BoardElement {
  if (before.deleted || after.deleted) return after;
  if (element.deleted) return element;
  const data = { ...element.data, ...changedFields(before.data, after.data) };
  return { ...element, ...changedFields(before, after), data } as BoardElement;
}

interface State {
  written: BoardElement;
  corrected: BoardElement;
}

/** An element as it would be had the `undone` among its versions, oldest first, never been written. */
export function without<Version extends { element: BoardElement }>(
  [first, ...later]: readonly [Version, ...Version[]],
  undone: (version: Version) => boolean,
): BoardElement {
  if (undone(first)) return tombstoneOf(first.element);
  let last: State = { written: first.element, corrected: first.element };
  let beforeLast = last;

  function correct(written: BoardElement): BoardElement {
    // Undo returns to the version before last, so undoing a rewind does not adopt what it removed.
    if (looksTheSame(written, beforeLast.written)) return beforeLast.corrected;
    return last.corrected === last.written
      ? written
      : withChange(last.corrected, last.written, written);
  }

  for (const version of later) {
    const corrected = undone(version) ? last.corrected : correct(version.element);
    [beforeLast, last] = [last, { written: version.element, corrected }];
  }
  return last.corrected;
}
