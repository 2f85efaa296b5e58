import { createContext, use } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { atTextScale } from '../theme/textScale';
import { useTheme } from '../theme/useTheme';
import type { ColorName } from '../tokens/colors';
import { largeText, typography, type TextVariant } from '../tokens/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

/** The most that large text may grow in a place that cannot scroll. */
export const TextScaleLimit = createContext<number | undefined>(undefined);

export function Text({ variant = 'body', color = 'text', align, style, ...rest }: TextProps) {
  const { colors } = useTheme();
  const look = [typography[variant], { color: colors[color], textAlign: align }, style];
  const limit = use(TextScaleLimit) ?? largeText.byVariant[variant] ?? largeText.most;
  const props = { maxFontSizeMultiplier: limit, ...rest };
  return <NativeText style={atTextScale(look, props)} {...props} />;
}

/** Text that screen readers can jump to. A screen's title is level 1. */
export function Heading({ level = 2, ...rest }: TextProps & { level?: 1 | 2 | 3 }) {
  return <Text variant="heading" role="heading" aria-level={level} {...rest} />;
}
