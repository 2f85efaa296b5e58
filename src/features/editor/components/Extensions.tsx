import { Fragment, memo, useLayoutEffect } from 'react';
import type { BoardExtension } from '../extension';
import { useEditor, useParts } from '../hooks/useEditor';

interface HostProps {
  extension: BoardExtension;
  place: number;
  lessonId: string | undefined;
}

/** Runs one extension's hook, so that its state renders nothing but what it offers. */
export const ExtensionHost = memo(function ExtensionHost({
  extension,
  place,
  lessonId,
}: HostProps) {
  const editor = useEditor();
  const parts = extension.useParts({ board: editor.board, editor, lessonId });
  useLayoutEffect(() => editor.parts.setState({ [place]: parts }), [editor, place, parts]);
  return null;
});

/** What every extension offers for one place on the screen. */
export function Slot({ name }: { name: 'topBar' | 'banner' | 'overlay' | 'layer' }) {
  return Object.entries(useParts()).map(([place, parts]) => (
    <Fragment key={place}>{parts[name]}</Fragment>
  ));
}
