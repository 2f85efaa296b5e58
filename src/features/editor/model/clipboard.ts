import { setStringAsync } from 'expo-clipboard';
import { create } from 'zustand';
import { boundsOfAll, fitsAsText, overlaps, type BoardElement } from '@/domain/board';
import { AppError } from '@/domain/errors';
import { carryFiles } from '@/services/documents/carryFiles';
import { i18n } from '@/services/i18n';
import type { MediaStore } from '@/services/media/mediaStore';
import type { BoardPlace } from '@/services/sync';
import { useSessionStore } from '@/state/session';
import { showError } from '@/state/toast';
import { addBeside } from './commands';
import { usePreferences } from './preferences';
import type { EditorSession } from './session';
import { printable } from './typing';

interface Copied {
  elements: readonly BoardElement[];
  from: BoardPlace;
  /** What went on the device's clipboard. If that holds anything else, it was copied later. */
  text: string;
}

/** Outlives a board, so that work can be pasted into another. */
export const useClipboard = create<{ copied: Copied | null }>(() => ({ copied: null }));

useSessionStore.subscribe(({ session }, before) => {
  const owner = before.session?.uid;
  if (owner && owner !== session?.uid) useClipboard.setState({ copied: null });
});

export function copySelection(editor: EditorSession): void {
  const elements = editor.selection();
  if (elements.length === 0) return;
  const words = elements.flatMap((element) => (element.kind === 'text' ? element.data.text : []));
  const text = words.join('\n') || i18n.t('clipboardText', { ns: 'editor' });
  useClipboard.setState({ copied: { elements, from: editor.board.place, text } });
  setStringAsync(text).catch(showError);
}

export async function paste(editor: EditorSession, media: MediaStore): Promise<void> {
  const { copied } = useClipboard.getState();
  const box = copied && boundsOfAll(copied.elements);
  if (!copied || !box) return;
  const { elements, from } = copied;
  const { place } = editor.board;

  if (from.id === place.id && overlaps(box, editor.view.clearBox())) {
    useClipboard.setState({ copied: { ...copied, elements: addBeside(editor, elements) } });
    return;
  }
  try {
    const carried =
      from.id === place.id ? elements : await carryFiles(elements, { media, from, to: place });
    editor.place(carried.map((element) => ({ ...element, locked: false })));
  } catch (error) {
    showError(error);
  }
}

/**
 * Text on a board breaks only where it is told to, so a paragraph is broken at about 70 letters.
 * Chinese and Japanese have no spaces, and their letters are twice as wide.
 */
const wrapped = (text: string) =>
  text.replace(/(?=.{71})(.{40,70}) |([\u3000-\u9fff\uff00-\uffef]{35})(?=\p{L})/gu, '$1$2\n');

/** Pastes text from another app as text, and otherwise what was last copied from a board. */
export function pasteFromDevice(editor: EditorSession, media: MediaStore, pasted: string): void {
  const text = printable(pasted).trimEnd();
  if (!text || text === useClipboard.getState().copied?.text) return void paste(editor, media);
  const { color, size } = usePreferences.getState().text;
  const data = { x: 0, y: 0, text: wrapped(text), size };
  const draft = { kind: 'text', data, color, width: 0 } as const;
  if (fitsAsText(draft)) editor.place([draft]);
  else showError(new AppError('tooLong'));
}
