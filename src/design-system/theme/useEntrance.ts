import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

/** A style that lifts a view into place once, unless the person asked for less motion. */
export function useEntrance() {
  const [offset] = useState(() => new Animated.Value(16));
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) =>
      Animated.timing(offset, {
        toValue: 0,
        duration: reduced ? 0 : 160,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: Platform.OS !== 'web',
      }).start(),
    );
    return () => offset.stopAnimation();
  }, [offset]);
  return { transform: [{ translateY: offset }] };
}
