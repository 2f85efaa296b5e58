import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fixedColors, size, space, useShortWindow, useWideWindow } from '@/design-system';
import { useScreenAwake } from '@/services/device/screenAwake';
import type { OpenBoard } from '@/services/sync';
import type { BoardExtension } from '../extension';
import { EditorContext } from '../hooks/useEditor';
import { EditorSession } from '../model/session';
import { Canvas } from './canvas/Canvas';
import { BackToWork } from './controls/BackToWork';
import { BottomBar } from './controls/BottomBar';
import { SelectionBar } from './controls/SelectionBar';
import { ToolOptions } from './controls/ToolOptions';
import { TopBar } from './controls/TopBar';
import { ExtensionHost, Slot } from './Extensions';

interface BoardEditorProps {
  /** An editor stays with one board: give it a new `key` for another. */
  board: OpenBoard;
  title: string;
  extensions: readonly BoardExtension[];
  lessonId?: string;
}

function useMargins() {
  const insets = useSafeAreaInsets();
  const margin = useWideWindow() ? space.md : space.sm;
  return {
    paddingTop: insets.top + margin,
    paddingBottom: Math.max(insets.bottom, margin),
    paddingLeft: Math.max(insets.left, margin),
    paddingRight: Math.max(insets.right, margin),
  };
}

/** Fills the window with a board, under floating toolbars. */
export function BoardEditor({ board, title, extensions, lessonId }: BoardEditorProps) {
  const windowSize = useWindowDimensions();
  const [editor] = useState(() => new EditorSession(board, windowSize));
  const margins = useMargins();
  const bannersAside = useShortWindow() && [
    styles.aside,
    { top: margins.paddingTop, left: margins.paddingLeft },
  ];
  const isFocused = useIsFocused();
  // A layout effect ends before the board is closed, so text still being typed is saved.
  useLayoutEffect(() => editor.attach(), [editor]);
  useScreenAwake();

  const noteClearArea = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    const { x, y, width, height } = layout;
    if (width > 0) editor.view.clearArea = { minX: x, minY: y, maxX: x + width, maxY: y + height };
  };

  return (
    <EditorContext value={editor}>
      <View
        role="main"
        style={styles.board}
        onLayout={({ nativeEvent }) => editor.view.resize(nativeEvent.layout)}
      >
        {isFocused && <StatusBar style="dark" />}
        <Canvas />
        <View style={[styles.controls, margins]}>
          <TopBar title={title} />
          <View style={[styles.banners, bannersAside]}>
            <Slot name="banner" />
          </View>
          <View style={styles.clear} onLayout={noteClearArea}>
            <BackToWork />
            <Slot name="overlay" />
            <ToolOptions />
          </View>
          <SelectionBar />
          <BottomBar />
        </View>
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
  controls: { ...StyleSheet.absoluteFill, gap: space.sm, pointerEvents: 'box-none' },
  banners: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.column,
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  // A phone on its side has no height to spare, so banners go beside the call and not above it.
  aside: { position: 'absolute', width: '39%', marginTop: size.target + space.lg },
  clear: { flex: 1, pointerEvents: 'box-none' },
});
