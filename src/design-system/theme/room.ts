import { useWindowDimensions, type ViewStyle } from 'react-native';
import { largeText } from '../tokens/typography';
import { useTextScale } from './textScale';

/** A width that suits ordinary text, grown to suit the person's. */
export const useScaledWidth = (width: number): number =>
  width * Math.min(largeText.most, Math.max(1, useTextScale()));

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
