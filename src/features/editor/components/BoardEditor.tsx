import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { fixedColors, largeText, TextScaleLimit } from '@/design-system';
import { useScreenAwake } from '@/services/device/screenAwake';
import type { OpenBoard } from '@/services/sync';
import type { BoardExtension } from '../extension';
import { EditorContext } from '../hooks/useEditor';
import { EditorSession } from '../model/session';
import { Canvas } from './canvas/Canvas';
import { Controls } from './controls/Controls';
import { ExtensionHost } from './Extensions';

interface BoardEditorProps {
  /** An editor stays with one board: give it a new `key` for another. */
  board: OpenBoard;
  title: string;
  extensions: readonly BoardExtension[];
  lessonId?: string;
}

/** Fills the window with a board, under floating toolbars. */
export function BoardEditor({ board, title, extensions, lessonId }: BoardEditorProps) {
  const windowSize = useWindowDimensions();
  const [editor] = useState(() => new EditorSession(board, windowSize));
  const isFocused = useIsFocused();
  // A layout effect ends before the board is closed, so text still being typed is saved.
  useLayoutEffect(() => editor.attach(), [editor]);
  useScreenAwake();

  return (
    <EditorContext value={editor}>
      <View
        role="main"
        style={styles.board}
        onLayout={({ nativeEvent }) => editor.view.resize(nativeEvent.layout)}
      >
        {isFocused && <StatusBar style="dark" />}
        <TextScaleLimit value={largeText.pinned}>
          <Canvas />
          <Controls title={title} />
        </TextScaleLimit>
      </View>
      {extensions.map((extension, place) => (
        <ExtensionHost key={place} extension={extension} place={place} lessonId={lessonId} />
      ))}
    </EditorContext>
  );
}

const styles = StyleSheet.create({
  board: {
    flex: 1,
    backgroundColor: fixedColors.paper,
    // A browser scrolls a box that is merely hidden, to follow the caret of text being typed.
    ...Platform.select({ web: { overflowX: 'clip', overflowY: 'clip' } }),
  },
});
