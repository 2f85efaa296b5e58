import { Platform, StyleSheet } from 'react-native';

/** A browser keeps this as a bitmap of its own, as a phone does with every `Svg`. */
const OWN_BITMAP = Platform.select({ web: { willChange: 'transform' } });

export const layers = StyleSheet.create({
  bitmap: { position: 'absolute', ...OWN_BITMAP },
  apart: { position: 'relative', ...OWN_BITMAP },
  untouchable: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
