import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import type { ScaleLimits } from './textScale';

const USUAL_FONT_SIZE = 16;
const chosen = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE;

export const useTextScale = (): number => chosen;

/** react-native-web sizes text in pixels, which the browser's font size setting does not reach. */
export function atTextScale(style: StyleProp<TextStyle>, limits: ScaleLimits) {
  const scale = Math.min(chosen, limits.maxFontSizeMultiplier || Infinity);
  if (scale === 1 || limits.allowFontScaling === false) return style;
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [
    style,
    { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale },
  ];
}
