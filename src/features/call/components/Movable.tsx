import { createContext, use, useState, type ReactNode } from 'react';
import {
  Animated,
  PanResponder,
  Platform,
  StyleSheet,
  View,
  type GestureResponderHandlers,
  type LayoutChangeEvent,
  type ViewProps,
} from 'react-native';
import type { Point } from '@/domain/board';
import { clamp } from '@/domain/numbers';

const DragContext = createContext<GestureResponderHandlers>({});

/** A panel's offset from the top right of an area, which keeps it inside as either changes size. */
function createMover() {
  const sizes = { area: { width: 0, height: 0 }, panel: { width: 0, height: 0 } };
  const offset = new Animated.ValueXY();
  let at: Point = { x: 0, y: 0 };
  let grabbedAt = at;

  function moveTo({ x, y }: Point) {
    const { area, panel } = sizes;
    at = {
      x: clamp(x, Math.min(0, panel.width - area.width), 0),
      y: clamp(y, 0, Math.max(0, area.height - panel.height)),
    };
    offset.setValue(at);
  }

  const { panHandlers } = PanResponder.create({
    onStartShouldSetPanResponder: () => true,
    onPanResponderTerminationRequest: () => false,
    onPanResponderGrant: () => (grabbedAt = at),
    onPanResponderMove: (_, { dx, dy }) => moveTo({ x: grabbedAt.x + dx, y: grabbedAt.y + dy }),
  });

  const measure = (part: keyof typeof sizes) => (event: LayoutChangeEvent) => {
    sizes[part] = event.nativeEvent.layout;
    moveTo(at);
  };

  return { panHandlers, measure, position: { transform: offset.getTranslateTransform() } };
}

/** Starts at the top right of its parent, and is dragged about inside it by a `DragHandle`. */
export function Movable({ children }: { children: ReactNode }) {
  const [{ panHandlers, measure, position }] = useState(createMover);
  return (
    <View style={styles.area} onLayout={measure('area')}>
      <Animated.View style={[styles.panel, position]} onLayout={measure('panel')}>
        <DragContext value={panHandlers}>{children}</DragContext>
      </Animated.View>
    </View>
  );
}

export function DragHandle({ style, ...rest }: ViewProps) {
  return <View style={[styles.handle, style]} {...use(DragContext)} {...rest} />;
}

const styles = StyleSheet.create({
  area: { ...StyleSheet.absoluteFill, alignItems: 'flex-end', pointerEvents: 'box-none' },
  panel: { maxWidth: '100%', flexShrink: 1, pointerEvents: 'box-none' },
  handle: {
    flexShrink: 1,
    ...Platform.select({ web: { touchAction: 'none', userSelect: 'none' } }),
  },
});
