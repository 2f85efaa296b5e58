import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { sharedCameraOf } from '../../input/sharedCamera';
import { placement, type BoardLayerProps } from './BoardLayer.types';

/** Follows the camera on the UI thread. It has no size, so it scales about its corner. */
export function BoardLayer({ view, anchor, density, children }: BoardLayerProps) {
  const { camera } = sharedCameraOf(view);
  const following = useAnimatedStyle(() => {
    const { x, y, scale } = placement(anchor, camera.get(), density);
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return <Animated.View style={[styles.layer, following]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({ layer: { position: 'absolute', left: 0, top: 0 } });
