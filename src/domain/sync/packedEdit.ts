import { boardElementSchema, type BoardElement } from '../board';
import { BlockWriter, entryOf, readBlock, writeBlock } from './block';
import { isOwnMark, MAX_EDIT_BYTES, type Edit, type StoredEdit } from './edit';
import type { Steps } from './steps';

const MAX_EDIT_ELEMENTS = 1000;

export const packElements = (elements: readonly BoardElement[]): Uint8Array =>
  writeBlock(elements.map((element) => entryOf(element)));

export interface EditBody {
  elements: BoardElement[];
  packed: Uint8Array;
}

/** Shares elements out among as many edits as they need. */
export function* packEdits(elements: readonly BoardElement[]): Steps<EditBody[]> {
  const writer = new BlockWriter({ bytes: MAX_EDIT_BYTES, rows: MAX_EDIT_ELEMENTS });
  const shares: BoardElement[][] = [];
  for (const element of elements) {
    (shares[writer.add(entryOf(element))] ??= []).push(element);
    yield;
  }
  return writer.end().map((packed, index) => ({ packed, elements: shares[index] ?? [] }));
}

function candidatesIn(bytes: Uint8Array): BoardElement[] {
  try {
    return readBlock(bytes, MAX_EDIT_ELEMENTS, (element) => element);
  } catch {
    return [];
  }
}

/** The valid elements in bytes from anywhere. Rules cannot see inside them, so every reader must. */
export function* readElements(bytes: Uint8Array): Steps<BoardElement[]> {
  const elements: BoardElement[] = [];
  for (const candidate of candidatesIn(bytes)) {
    yield;
    const { data } = boardElementSchema.safeParse(candidate);
    if (data) elements.push(data);
  }
  return elements;
}

export function* readEdit(stored: StoredEdit): Steps<Edit> {
  const { id, writerId, touchesOthers } = stored;
  const valid = yield* readElements(stored.elements);
  const elements = touchesOthers ? valid : valid.filter((element) => isOwnMark(element, writerId));
  return { id, writerId, at: stored.at.getTime(), elements };
}
