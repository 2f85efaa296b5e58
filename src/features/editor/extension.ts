import type { ComponentType, ReactNode } from 'react';
import type { StoreApi } from 'zustand';
import type { MenuItem } from '@/components';
import type { Glyph } from '@/design-system';
import type {
  BoardElement,
  Box,
  Camera,
  Draft,
  PictureElement,
  Point,
  Scene,
} from '@/domain/board';
import type { OpenBoard } from '@/services/sync';

/** Read it with `getState`, `subscribe` or zustand's `useStore`. */
type Watched<State> = Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>;

export interface MoveOptions {
  /** Glides there, unless the person asked for less motion. */
  animate?: boolean;
}

export interface EditorView {
  /** Changes every frame of a pan: select from it, or watch it in a small component. */
  camera: Watched<Camera>;
  /** The area that overlays have, in the window's coordinates; null until it is laid out. */
  clear: Watched<Box | null>;
  /** The part of the board in the window. */
  visibleBox(): Box;
  /** The part of the board that no toolbar covers. */
  clearBox(): Box;
  moveTo(camera: Camera, options?: MoveOptions): void;
  /** Centres `box` between the toolbars. By default no larger than 100%, with a small margin. */
  fit(box: Box, options?: MoveOptions & { maxZoom?: number; margin?: number }): void;
  /** Calls back when the person pans or zooms, but not on `moveTo` or `fit`. */
  onUserMove(listener: () => void): () => void;
}

/** What an extension may do with the editor. It stays the same object while the board is open. */
export interface Editor {
  view: EditorView;
  /** Whether the tool's options are open, at the foot of the area that overlays have. */
  state: Watched<{ optionsOpen: boolean }>;
  showOptions(open: boolean): void;
  /** Adds elements on top, as one step of undo, and returns them. */
  add(drafts: readonly Draft[]): BoardElement[];
  /** Adds copies in view, off other marks if there is room, as one step of undo, and selects them. */
  place(drafts: readonly Draft[]): BoardElement[];
  /** Adds copies below all that is on the board, as one step of undo, and goes to them. */
  append(drafts: readonly Draft[]): BoardElement[];
  /** Saves new, changed or deleted elements as one step of undo. */
  commit(elements: readonly BoardElement[]): void;
  selection(): BoardElement[];
  /** Selects these, and takes up the select tool. */
  select(ids: readonly string[]): void;
  /** The colour that the pen has now. */
  inkColor(): string;
  /** Shows another scene, read-only and without the tools, until called with null. */
  showScene(scene: Scene | null): void;
  shownScene(): Scene;
}

/** A place on the board, with the pen's pressure from 0 to 1. */
export interface Sample extends Point {
  pressure: number;
}

/** One press of a pointer. Exactly one of `end` and `cancel` is called. */
export interface Drag {
  move(samples: readonly Sample[]): void;
  end(): void;
  cancel(): void;
}

/** It changes nothing on the board, so those who may only view have it too. */
export interface PointerTool {
  name: string;
  label: string;
  icon: Glyph;
  start(at: Sample): Drag;
}

export interface PictureProps {
  element: PictureElement;
  /** Device pixels to a board unit. Like `visible`, it changes only once the camera rests. */
  scale: number;
  /** The part of the element in the window, in board units; null while it is only near. */
  visible: Box | null;
}

export interface BoardAction extends MenuItem {
  /** On a wide window it leaves the menu for a button of its own in the top bar. */
  prominent?: boolean;
  /** Shown on the corner of that button. */
  count?: number;
}

/** Falsy entries are left out, so that one can be written as `condition && entry`. */
export type Entries<Entry> = readonly (Entry | false | null | undefined)[];

export interface BoardParts {
  /** Always in the top bar, where a phone has room for two small buttons in all. */
  topBar?: ReactNode;
  menu?: Entries<BoardAction>;
  /** The Insert menu, which only those who may draw see. */
  insert?: Entries<MenuItem>;
  /** Stacked under the top bar. */
  banner?: ReactNode;
  /** Dialogs, and views placed absolutely in the area that the toolbars and banners leave free. */
  overlay?: ReactNode;
  /** Takes the place of the tools, while `showScene` has put them away. */
  dock?: ReactNode;
  /** Over the ink, filling the window, and never touched. Place things with `toScreen`. */
  layer?: ReactNode;
  tools?: Entries<PointerTool>;
  selectionActions?: (selection: readonly BoardElement[]) => Entries<MenuItem>;
  /** A double tap, with the select tool, on an element that this person may change. */
  onOpenElement?: (element: BoardElement) => void;
  /** Fills the frame of an image or a PDF page. Mounted only while that is in or near the window. */
  Picture?: ComponentType<PictureProps>;
}

export interface ExtensionProps {
  board: OpenBoard;
  editor: Editor;
  lessonId: string | undefined;
}

/** Something that another feature adds to the board. Its hook runs in a component of its own. */
export interface BoardExtension {
  useParts: (props: ExtensionProps) => BoardParts;
}
