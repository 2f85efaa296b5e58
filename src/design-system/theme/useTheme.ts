import { useColorScheme } from 'react-native';
import { darkColors, lightColors, type Colors } from '../tokens/colors';

interface Theme {
  dark: boolean;
  colors: Colors;
}

const light: Theme = { dark: false, colors: lightColors };
const dark: Theme = { dark: true, colors: darkColors };

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? dark : light;
}
