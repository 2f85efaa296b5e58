import { Platform, StyleSheet } from 'react-native';

export const layers = StyleSheet.create({
  /** A browser keeps this as a bitmap of its own, as a phone does with every `Svg`. */
  bitmap: { position: 'absolute', ...Platform.select({ web: { willChange: 'transform' } }) },
  untouchable: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
