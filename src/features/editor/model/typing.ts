import { createStore } from 'zustand';
import {
  fitsAsText,
  LINE_HEIGHT,
  tombstoneOf,
  type Draft,
  type ElementOf,
  type Point,
} from '@/domain/board';
import { AppError } from '@/domain/errors';
import type { OpenBoard } from '@/services/sync';
import { showError } from '@/state/toast';
import type { Editor } from '../extension';
import { usePreferences } from './preferences';
import type { Stage } from './stage';

interface Host extends Pick<Editor, 'add' | 'commit'> {
  board: OpenBoard;
  stage: Stage;
}

/** Control characters cannot be drawn, and would make an exported SVG unreadable. */
export const printable = (text: string) =>
  text.replaceAll('\t', '    ').replace(/[^\n -~\u00a0-\ufffd]/g, '');

/** The text that is being edited in place. */
export class Typing {
  readonly store = createStore<{ draft: Draft<'text'> | null }>(() => ({ draft: null }));
  private original: ElementOf<'text'> | null = null;

  constructor(private readonly editor: Host) {}

  startAt({ x, y }: Point): void {
    const { color, size } = usePreferences.getState().text;
    const data = { x, y: y - (size * LINE_HEIGHT) / 2, text: '', size };
    this.original = null;
    this.store.setState({ draft: { kind: 'text', data, color, width: 0 } });
  }

  edit(element: ElementOf<'text'>): void {
    this.original = element;
    this.editor.stage.hide([element]);
    this.store.setState({ draft: element });
  }

  readonly setText = (typed: string): void => {
    const before = this.store.getState().draft;
    if (!before) return;
    const draft = { ...before, data: { ...before.data, text: printable(typed) } };
    if (draft.data.text && !fitsAsText(draft)) return showError(new AppError('tooLong'));
    this.store.setState({ draft });
    if (!this.original) this.editor.board.presence.update({ draft });
  };

  /** Saves what was typed. Returns whether there was any typing to finish. */
  readonly finish = (): boolean => {
    const { draft } = this.store.getState();
    if (!draft) return false;
    this.store.setState({ draft: null });
    this.save(draft, draft.data.text.trimEnd());
    this.editor.stage.settle();
    this.editor.board.presence.update({ draft: null });
    return true;
  };

  private save(draft: Draft<'text'>, text: string): void {
    const { editor, original } = this;
    if (text === (original?.data.text ?? '')) return;
    // Someone else may have moved or deleted it meanwhile.
    const live = original && editor.board.scene.get(original.id);
    if (live?.kind === 'text') {
      editor.commit([text ? { ...live, data: { ...live.data, text } } : tombstoneOf(live)]);
    } else if (text) {
      editor.add([{ ...draft, data: { ...draft.data, text } }]);
    }
  }
}
