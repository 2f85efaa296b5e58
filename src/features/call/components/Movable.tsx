import { createContext, use, useMemo, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';

interface Size {
  width: number;
  height: number;
}

const DragContext = createContext(Gesture.Pan());

const measureInto =
  (size: SharedValue<Size>) =>
  ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    size.set({ width: layout.width, height: layout.height });

function keptInside(area: Size, panel: Size, x: number, y: number) {
  'worklet';
  return {
    x: clamp(x, Math.min(0, panel.width - area.width), 0),
    y: clamp(y, 0, Math.max(0, area.height - panel.height)),
  };
}

/** Starts at the top right of its parent, and can be dragged by a `DragHandle` anywhere inside it. */
export function Movable({ children }: { children: ReactNode }) {
  const area = useSharedValue({ width: 0, height: 0 });
  const panel = useSharedValue({ width: 0, height: 0 });
  const offset = useSharedValue({ x: 0, y: 0 });

  const drag = useMemo(
    () =>
      Gesture.Pan().onChange(({ changeX, changeY }) => {
        const { x, y } = keptInside(area.get(), panel.get(), offset.get().x, offset.get().y);
        offset.set({ x: x + changeX, y: y + changeY });
      }),
    [area, panel, offset],
  );
  const position = useAnimatedStyle(() => {
    const { x, y } = keptInside(area.get(), panel.get(), offset.get().x, offset.get().y);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });

  return (
    <View style={styles.area} onLayout={measureInto(area)}>
      <Animated.View style={[styles.panel, position]} onLayout={measureInto(panel)}>
        <DragContext value={drag}>{children}</DragContext>
      </Animated.View>
    </View>
  );
}

export function DragHandle({ style, ...rest }: ViewProps) {
  return (
    <GestureDetector gesture={use(DragContext)}>
      <View collapsable={false} style={[styles.handle, style]} {...rest} />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { ...StyleSheet.absoluteFill, alignItems: 'flex-end', pointerEvents: 'box-none' },
  panel: { maxWidth: '100%', flexShrink: 1, pointerEvents: 'box-none' },
  handle: { flexShrink: 1 },
});
