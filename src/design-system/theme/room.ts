import { use } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { TextScaleLimit } from '../primitives/Text';
import { largeText } from '../tokens/typography';
import { useTextScale } from './textScale';

/** A width that suits ordinary text, grown as much as the text in this place has. */
export const useScaledWidth = (width: number): number =>
  width * Math.min(use(TextScaleLimit) ?? largeText.most, Math.max(1, useTextScale()));

/** Whether the window holds a layout that needs `width` with ordinary text. */
export function useRoomFor(width: number): boolean {
  return useWindowDimensions().width >= useScaledWidth(width);
}

/**
 * The style of a child of a wrapping row. It shares a line where it can have `least` with ordinary
 * text, and takes `weight` parts of what is left over.
 */
export function useCell(least: number, weight = 1): ViewStyle {
  return { flexGrow: weight, flexShrink: 1, flexBasis: useScaledWidth(least), maxWidth: '100%' };
}
