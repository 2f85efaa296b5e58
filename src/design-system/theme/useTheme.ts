import { Appearance } from 'react-native';
import { create } from 'zustand';
import { darkColors, lightColors, type Colors } from '../tokens/colors';

interface Theme {
  dark: boolean;
  colors: Colors;
}

const light: Theme = { dark: false, colors: lightColors };
const dark: Theme = { dark: true, colors: darkColors };

// Not `useColorScheme`: it asks the browser at each render, and Chromium then never announces a
// change that such a question has already seen, which leaves half the screen in the old theme.
const useAppearance = create(() => ({ colorScheme: Appearance.getColorScheme() }));
Appearance.addChangeListener(({ colorScheme }) => useAppearance.setState({ colorScheme }));

export function useTheme(): Theme {
  return useAppearance().colorScheme === 'dark' ? dark : light;
}
