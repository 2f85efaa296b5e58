import { createStore } from 'zustand';
import {
  boundsOfAll,
  byStacking,
  encloses,
  moveBy,
  transformElement,
  type BoardElement,
  type Box,
  type Draft,
  type Scene,
  type SceneChange,
} from '@/domain/board';
import { History } from '@/domain/board/history';
import type { OpenBoard } from '@/services/sync';
import { showError } from '@/state/toast';
import type { Editor, PointerTool } from '../extension';
import type { ToolName } from '../tools/names';
import { landingPlace } from './landing';
import { aimAtWork, topOf } from './opening';
import { createPartsStore } from './parts';
import { rememberPlace, usePreferences } from './preferences';
import { Stage } from './stage';
import { Typing } from './typing';
import { Viewport, type Size } from './viewport';

export interface EditorState {
  tool: ToolName;
  /** An extension's tool, which is in hand instead of `tool` while it is set. */
  guestTool: PointerTool['name'] | null;
  optionsOpen: boolean;
  selected: readonly BoardElement[];
  selectedBox: Box | null;
  canUndo: boolean;
  canRedo: boolean;
  /** A scene that an extension shows in the place of the board's. */
  shownScene: Scene | null;
  stylusSeen: boolean;
}

const SECTION_GAP = 96;

/** One person's editing of one open board. It knows nothing of React. */
export class EditorSession implements Editor {
  readonly state = createStore<EditorState>(() => ({
    tool: 'pen',
    guestTool: null,
    optionsOpen: false,
    selected: [],
    selectedBox: null,
    canUndo: false,
    canRedo: false,
    shownScene: null,
    stylusSeen: false,
  }));
  readonly parts = createPartsStore();
  readonly typing = new Typing(this);
  readonly view: Viewport;
  readonly stage: Stage;
  shiftHeld = false;
  private readonly history: History;

  constructor(
    readonly board: OpenBoard,
    size: Size,
  ) {
    this.view = new Viewport(size);
    this.stage = new Stage(this.view);
    this.history = new History({
      scene: board.scene,
      mayChange: (element) => board.mayChange(element),
      save: (elements) => board.commit(elements),
    });
    aimAtWork(this.view, board);
  }

  /** Follows the board until the returned function is called. */
  attach(): () => void {
    const { scene, status, place } = this.board;
    const stops = [
      scene.subscribe((change) => this.refreshSelection(change)),
      status.subscribe((now, before) => now.scope !== before.scope && this.pickTool('pen')),
      this.view.rested.subscribe((camera) => rememberPlace(place.id, camera)),
    ];
    return () => {
      this.typing.finish();
      this.view.halt();
      this.view.rest();
      stops.forEach((stop) => stop());
    };
  }

  get canEdit(): boolean {
    return this.board.status.getState().scope !== 'view' && !this.state.getState().shownScene;
  }

  /** Whether a tool may move, restyle or remove it. */
  readonly isFree = (element: BoardElement): boolean =>
    !element.locked && this.board.mayChange(element);

  readonly commit: Editor['commit'] = (elements) =>
    this.record(() => this.history.commit(elements));

  readonly undo = (): void => this.record(() => this.history.undo());
  readonly redo = (): void => this.record(() => this.history.redo());

  readonly add: Editor['add'] = (drafts) => {
    const { scene, authorId } = this.board;
    const elements = drafts.map(({ kind, data, color, width, locked = false }, index) => {
      const [id, z] = [this.board.newId(), scene.nextZ(index)];
      return { id, kind, data, color, width, z, authorId, updatedAt: 0, deleted: false, locked };
    });
    this.commit(elements as BoardElement[]);
    return elements.flatMap(({ id }) => scene.get(id) ?? []);
  };

  readonly place: Editor['place'] = (drafts) => {
    const box = boundsOfAll(drafts);
    if (!box) return [];
    const clear = this.view.clearBox();
    const landing = landingPlace(box, clear, this.board.scene);
    const added = this.addMoved(drafts, landing.minX - box.minX, landing.minY - box.minY);
    this.select(added.map(({ id }) => id));
    if (added.length > 0 && !encloses(clear, landing)) this.view.steerToFit(landing);
    return added;
  };

  readonly append: Editor['append'] = (drafts) => {
    const box = boundsOfAll(drafts);
    if (!box) return [];
    const used = this.board.scene.bounds();
    const added = used
      ? this.addMoved(drafts, used.minX - box.minX, used.maxY + SECTION_GAP - box.minY)
      : this.addMoved(drafts, 0, 0);
    const landed = boundsOfAll(added);
    if (landed) this.view.steerToFit(topOf(landed, this.view));
    return added;
  };

  readonly selection: Editor['selection'] = () => [...this.state.getState().selected];

  readonly select: Editor['select'] = (ids) => {
    this.pickTool('select');
    this.setSelection(ids);
  };

  readonly inkColor: Editor['inkColor'] = () => usePreferences.getState().pen.color;

  readonly showScene: Editor['showScene'] = (shownScene) => {
    this.pickTool(this.state.getState().tool);
    this.state.setState({ shownScene });
  };

  readonly shownScene: Editor['shownScene'] = () =>
    this.state.getState().shownScene ?? this.board.scene;

  pickTool(tool: ToolName, guestTool: string | null = null): void {
    this.typing.finish();
    this.state.setState({ tool, guestTool, optionsOpen: false, selected: [], selectedBox: null });
  }

  showOptions(optionsOpen: boolean): void {
    if (optionsOpen !== this.state.getState().optionsOpen) this.state.setState({ optionsOpen });
  }

  private addMoved(drafts: readonly Draft[], dx: number, dy: number): BoardElement[] {
    const move = moveBy(Math.round(dx), Math.round(dy));
    const movable = drafts.filter(({ kind }) => kind !== 'paper');
    return this.add(movable.map((draft) => transformElement(draft, move)));
  }

  private record(change: () => void): void {
    try {
      change();
    } catch (error) {
      showError(error);
    }
    this.state.setState({ canUndo: this.history.canUndo, canRedo: this.history.canRedo });
  }

  private setSelection(ids: readonly string[]): void {
    const selected = ids.flatMap((id) => this.board.scene.get(id) ?? []).sort(byStacking);
    this.state.setState({ selected, selectedBox: boundsOfAll(selected) });
  }

  private refreshSelection({ removed }: SceneChange): void {
    const { selected } = this.state.getState();
    const isOutdated = (element: BoardElement) => this.board.scene.get(element.id) !== element;
    if (removed.length > 0 && selected.some(isOutdated)) {
      this.setSelection(selected.map(({ id }) => id));
    }
  }
}
