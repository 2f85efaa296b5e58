import type { ParseKeys } from 'i18next';
import { copySelection } from '../model/clipboard';
import * as commands from '../model/commands';
import type { EditorSession } from '../model/session';
import { TOOLS } from '../tools';
import { TOOL_NAMES } from '../tools/names';

interface Shortcut {
  label: ParseKeys<'editor'>;
  /** The first is the one that is listed. Ctrl also stands for ⌘. */
  keys: [string, ...string[]];
  run: (editor: EditorSession) => void;
  /** It works for those who may only look, too. */
  forViewers?: boolean;
}

/** Heard as the browser's own paste event, which is the only way to read what was copied. */
export const PASTE_KEYS = 'Ctrl+V';

function cut(editor: EditorSession): void {
  copySelection(editor);
  commands.deleteSelection(editor);
}

const dismiss = (editor: EditorSession) => editor.pickTool(editor.state.getState().tool);

export const SHORTCUTS: Shortcut[] = [
  ...TOOL_NAMES.map((name): Shortcut => ({
    label: `tools.${name}`,
    keys: [TOOLS[name].key],
    run: (editor) => editor.pickTool(name),
  })),
  { label: 'zoom.fit', keys: ['1'], run: commands.zoomToFit, forViewers: true },
  {
    label: 'zoom.in',
    keys: ['+', '=', 'Ctrl+=', 'Ctrl++'],
    run: commands.zoomIn,
    forViewers: true,
  },
  { label: 'zoom.out', keys: ['-', 'Ctrl+-'], run: commands.zoomOut, forViewers: true },
  { label: 'zoom.actual', keys: ['0', 'Ctrl+0'], run: commands.zoomToActualSize, forViewers: true },
  { label: 'selection.all', keys: ['Ctrl+A'], run: commands.selectAll },
  { label: 'undo', keys: ['Ctrl+Z'], run: ({ undo }) => undo() },
  { label: 'redo', keys: ['Ctrl+Shift+Z', 'Ctrl+Y'], run: ({ redo }) => redo() },
  { label: 'selection.none', keys: ['Escape'], run: dismiss },
  { label: 'selection.delete', keys: ['Delete', 'Backspace'], run: commands.deleteSelection },
  { label: 'selection.front', keys: [']'], run: commands.bringToFront },
  { label: 'selection.lock', keys: ['Ctrl+Shift+L'], run: commands.toggleLock },
  { label: 'selection.duplicate', keys: ['Ctrl+D'], run: commands.duplicateSelection },
  { label: 'selection.cut', keys: ['Ctrl+X'], run: cut },
  { label: 'selection.copy', keys: ['Ctrl+C'], run: copySelection },
];
