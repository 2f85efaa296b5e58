import { moveBy, type Point } from '@/domain/board';
import type { MediaStore } from '@/services/media/mediaStore';
import { pasteFromDevice } from '../model/clipboard';
import { transformSelection } from '../model/commands';
import type { EditorSession } from '../model/session';
import type { Target } from './listeners.web';
import { SHORTCUTS } from './shortcuts';

const ARROWS: Record<string, Point> = {
  ArrowLeft: { x: -1, y: 0 },
  ArrowRight: { x: 1, y: 0 },
  ArrowUp: { x: 0, y: -1 },
  ArrowDown: { x: 0, y: 1 },
};
const STEP_PIXELS = { nudge: 1, shiftNudge: 10, pan: 80 };

/** False while a field or a dialog has the keys, or another screen covers the board. */
function isForTheBoard({ element }: Target, { target, defaultPrevented }: Event): boolean {
  const inField = target instanceof Element && target.closest('input, textarea, [role="slider"]');
  const isCovered = element.offsetParent === null || document.querySelector('[aria-modal="true"]');
  return !inField && !isCovered && !defaultPrevented;
}

function keysOf({ key, code, ctrlKey, metaKey, shiftKey }: KeyboardEvent): string {
  // A keyboard with no Latin letters goes by where the key is.
  const typed = /^[ -~]+$/.test(key) ? key : code.replace('Key', '');
  const isLetter = /^[a-z]$/i.test(typed);
  const held = `${ctrlKey || metaKey ? 'Ctrl+' : ''}${shiftKey && isLetter ? 'Shift+' : ''}`;
  return held + (isLetter ? typed.toUpperCase() : typed);
}

function followArrow(editor: EditorSession, { x, y }: Point, shiftKey: boolean): void {
  if (editor.selection().length === 0) {
    return editor.view.panBy(x * STEP_PIXELS.pan, y * STEP_PIXELS.pan);
  }
  const step = STEP_PIXELS[shiftKey ? 'shiftNudge' : 'nudge'] / editor.view.zoom;
  transformSelection(editor, moveBy(x * step, y * step));
}

export function listenToKeys(target: Target, editor: EditorSession, media: MediaStore): void {
  const onKeyDown = (event: KeyboardEvent) => {
    if (event.altKey || !isForTheBoard(target, event)) return;
    const arrow = ARROWS[event.key];
    const shortcut = SHORTCUTS.find(
      ({ keys, forViewers }) => (forViewers || editor.canEdit) && keys.includes(keysOf(event)),
    );
    if (arrow || shortcut) event.preventDefault();
    if (arrow) followArrow(editor, arrow, event.shiftKey);
    shortcut?.run(editor);
  };
  const onPaste = (event: ClipboardEvent) => {
    const pasted = event.clipboardData;
    // Pasted files are for the extension that inserts them.
    if (!pasted || pasted.files.length > 0) return;
    if (editor.canEdit && isForTheBoard(target, event)) {
      pasteFromDevice(editor, media, pasted.getData('text/plain'));
    }
  };
  window.addEventListener('keydown', onKeyDown, { signal: target.signal });
  window.addEventListener('paste', onPaste, { signal: target.signal });
}

/** Space pans only while the pointer is over the board. Elsewhere it still presses buttons. */
export function listenToSpace(target: Target, onChange: (held: boolean) => void): void {
  const { element, signal } = target;
  const onKeyDown = (event: KeyboardEvent) => {
    if (event.key !== ' ' || !isForTheBoard(target, event) || !element.matches(':hover')) return;
    event.preventDefault();
    event.stopPropagation();
    if (document.activeElement instanceof HTMLElement) document.activeElement.blur();
    onChange(true);
  };
  window.addEventListener('keydown', onKeyDown, { signal, capture: true });
  window.addEventListener('keyup', ({ key }) => key === ' ' && onChange(false), { signal });
  window.addEventListener('blur', () => onChange(false), { signal });
}
