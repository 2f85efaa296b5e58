import { useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/services/context';
import { useCanEdit, useEditor, useEditorState } from '../hooks/useEditor';
import type { ToolName } from '../tools/names';
import { listenToKeys, listenToSpace } from './keyboard.web';
import { listenToPointers, listenToWheel } from './listeners.web';

const CURSORS: Partial<Record<ToolName, string>> = {
  select: 'default',
  hand: 'grab',
  text: 'text',
};

/** Reads pointer events itself, since gesture-handler drops the samples between frames. */
export function InputSurface() {
  const { t } = useTranslation('editor');
  const editor = useEditor();
  const { media } = useServices();
  const surface = useRef<HTMLDivElement>(null);
  const [spaceHeld, setSpaceHeld] = useState(false);
  const canEdit = useCanEdit();
  const cursor = useEditorState(({ tool, guestTool }) =>
    guestTool ? undefined : CURSORS[canEdit ? tool : 'hand'],
  );

  // A later effect would lose a stroke begun as the board appears.
  useLayoutEffect(() => {
    if (!surface.current) return;
    const listening = new AbortController();
    const target = { element: surface.current, signal: listening.signal };
    let wantsToPan = false;
    listenToSpace(target, (held) => setSpaceHeld((wantsToPan = held)));
    listenToPointers(target, editor, () => wantsToPan);
    listenToWheel(target, editor.view);
    listenToKeys(target, editor, media);
    return () => listening.abort();
  }, [editor, media]);

  return (
    <div
      ref={surface}
      role="img"
      aria-label={t('canvas')}
      style={{ ...SURFACE, cursor: spaceHeld ? 'grab' : (cursor ?? 'crosshair') }}
    />
  );
}

const SURFACE = {
  position: 'absolute',
  inset: 0,
  touchAction: 'none',
  userSelect: 'none',
  WebkitUserSelect: 'none',
  WebkitTouchCallout: 'none',
} as const;
