import {
  INKS,
  MAX_ZOOM,
  MIN_ZOOM,
  moveBy,
  tombstoneOf,
  transformElement,
  type BoardElement,
  type Draft,
  type Paper,
  type Transform,
} from '@/domain/board';
import type { EditorSession } from './session';
import { HOME } from './viewport';

const idsOf = (elements: readonly BoardElement[]) => elements.map(({ id }) => id);

function changeSelection(
  editor: EditorSession,
  change: (element: BoardElement, index: number) => BoardElement,
): void {
  editor.commit(editor.selection().filter(editor.isFree).map(change));
}

export const deleteSelection = (editor: EditorSession) => changeSelection(editor, tombstoneOf);

export const transformSelection = (editor: EditorSession, by: Transform) =>
  changeSelection(editor, (element) => transformElement(element, by));

export const recolourSelection = (editor: EditorSession, color: string) =>
  changeSelection(editor, (element) => ({ ...element, color }));

export const bringToFront = (editor: EditorSession) =>
  changeSelection(editor, (element, index) => ({ ...element, z: editor.board.scene.nextZ(index) }));

export function toggleLock(editor: EditorSession): void {
  const selection = editor.selection();
  const locked = selection.some((element) => !element.locked);
  editor.commit(selection.map((element) => ({ ...element, locked })));
}

export function selectAll(editor: EditorSession): void {
  const all = editor.board.scene.all();
  editor.select(idsOf(all.filter((element) => element.kind !== 'paper' && editor.isFree(element))));
}

const COPY_OFFSET_PIXELS = 24;

/** Adds copies a little below and to the right, and selects them. */
export function addBeside(editor: EditorSession, originals: readonly Draft[]): BoardElement[] {
  const offset = COPY_OFFSET_PIXELS / editor.view.zoom;
  const move = moveBy(offset, offset);
  const added = editor.add(
    originals.map((draft) => ({ ...transformElement(draft, move), locked: false })),
  );
  if (added.length > 0) editor.select(idsOf(added));
  return added;
}

export const duplicateSelection = (editor: EditorSession) =>
  void addBeside(editor, editor.selection());

export function setPaper(editor: EditorSession, pattern: Paper): void {
  const current = editor.board.scene.paperElement();
  if (current) editor.commit([{ ...current, data: { pattern } }]);
  else editor.add([{ kind: 'paper', data: { pattern }, color: INKS.grey, width: 0 }]);
}

const ZOOM_STEPS = [MIN_ZOOM, 0.25, 0.5, 0.75, 1, 1.5, 2, 3, 4, 6, MAX_ZOOM];

export const zoomIn = ({ view }: EditorSession) =>
  view.stepZoom((zoom) => ZOOM_STEPS.find((step) => step > zoom * 1.01) ?? MAX_ZOOM);

export const zoomOut = ({ view }: EditorSession) =>
  view.stepZoom((zoom) => ZOOM_STEPS.findLast((step) => step < zoom * 0.99) ?? MIN_ZOOM);

export const zoomToActualSize = ({ view }: EditorSession) => view.stepZoom(() => 1);

export function zoomToFit({ view, shownScene }: EditorSession): void {
  const whole = shownScene().bounds();
  if (whole) view.steerToFit(whole);
  else view.steer(HOME, { animate: true });
}
