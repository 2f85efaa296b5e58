import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, useWideWindow } from '@/design-system';
import { useEditor } from '../../hooks/useEditor';
import { Slot } from '../Extensions';
import { BackToWork } from './BackToWork';
import { Banners } from './Banners';
import { BottomBar } from './BottomBar';
import { SelectionBar } from './SelectionBar';
import { ToolOptions } from './ToolOptions';
import { TopBar } from './TopBar';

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

/** All that floats over the canvas. */
export function Controls({ title }: { title: string }) {
  const { view } = useEditor();

  const noteClearArea = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    const { x, y, width, height } = layout;
    if (width > 0) view.clear.setState({ minX: x, minY: y, maxX: x + width, maxY: y + height });
  };

  return (
    <View style={[styles.controls, useMargins()]}>
      <TopBar title={title} />
      <Banners />
      <View style={styles.clear} onLayout={noteClearArea}>
        <BackToWork />
        <Slot name="overlay" />
        <ToolOptions />
      </View>
      <SelectionBar />
      <BottomBar />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { ...StyleSheet.absoluteFill, gap: space.sm, pointerEvents: 'box-none' },
  clear: { flex: 1, pointerEvents: 'box-none' },
});
