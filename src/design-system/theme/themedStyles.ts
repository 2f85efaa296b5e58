import { StyleSheet } from 'react-native';
import type { Colors } from '../tokens/colors';
import { useTheme } from './useTheme';

/** `StyleSheet.create` for styles that need colours. Returns a hook; each theme is built once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (colors: Colors) => Styles,
): () => Styles {
  const built = new Map<Colors, Styles>();
  return function useStyles() {
    const { colors } = useTheme();
    const styles = built.get(colors) ?? StyleSheet.create(describe(colors));
    built.set(colors, styles);
    return styles;
  };
}
