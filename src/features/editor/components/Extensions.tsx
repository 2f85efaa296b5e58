import { Fragment, useLayoutEffect } from 'react';
import type { BoardExtension } from '../extension';
import { useEditor, useParts } from '../hooks/useEditor';

interface HostProps {
  extension: BoardExtension;
  place: number;
  lessonId: string | undefined;
}

/**
 * Runs one extension's hook, so that its state renders nothing but what it offers. It must not be
 * a `memo`, inside which React 19.2 leaves `useEffectEvent` with the first render's values.
 */
export function ExtensionHost({ extension, place, lessonId }: HostProps) {
  const editor = useEditor();
  const parts = extension.useParts({ board: editor.board, editor, lessonId });
  useLayoutEffect(() => editor.parts.setState({ [place]: parts }), [editor, place, parts]);
  return null;
}

/** What every extension offers for one place on the screen. */
export function Slot({ name }: { name: 'topBar' | 'banner' | 'overlay' | 'dock' | 'layer' }) {
  return Object.entries(useParts()).map(([place, parts]) => (
    <Fragment key={place}>{parts[name]}</Fragment>
  ));
}
