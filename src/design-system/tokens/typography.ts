import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';

export const fontFiles = { Nunito_400Regular, Nunito_700Bold, Nunito_800ExtraBold };

const style = (fontFamily: keyof typeof fontFiles, fontSize: number, lineHeight: number) => ({
  fontFamily,
  fontSize,
  lineHeight,
});

export const typography = {
  display: style('Nunito_800ExtraBold', 32, 38),
  title: style('Nunito_800ExtraBold', 24, 30),
  heading: style('Nunito_800ExtraBold', 18, 24),
  body: style('Nunito_400Regular', 16, 22),
  strong: style('Nunito_700Bold', 16, 22),
  label: style('Nunito_700Bold', 14, 20),
  caption: style('Nunito_400Regular', 14, 20),
  tiny: style('Nunito_700Bold', 12, 16),
};

export type TextVariant = keyof typeof typography;

/** How many times its size text may grow to. Titles are large already, so they grow less. */
export const largeText = {
  most: 2,
  /** In what cannot scroll out of the way: headers, footers, bars and grids. */
  pinned: 1.3,
  dialogButtons: 1.6,
  byVariant: { display: 1.3, title: 1.5, heading: 1.8 } as Partial<Record<TextVariant, number>>,
};
