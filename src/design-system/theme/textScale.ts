import { useWindowDimensions, type StyleProp, type TextProps, type TextStyle } from 'react-native';

export type ScaleLimits = Pick<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier'>;

/** How many times its usual size the person wants text to be. */
export const useTextScale = (): number => useWindowDimensions().fontScale;

/** A phone scales text by itself. */
export const atTextScale = (style: StyleProp<TextStyle>, _limits: ScaleLimits) => style;
