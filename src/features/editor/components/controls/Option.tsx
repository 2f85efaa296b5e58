import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius, size, themedStyles, Touchable } from '@/design-system';

export function OptionRow({ label, style, ...rest }: ViewProps & { label: string }) {
  return <View role="radiogroup" aria-label={label} style={[useStyles().row, style]} {...rest} />;
}

interface OptionProps {
  label: string;
  chosen: boolean;
  onPress: () => void;
  children: ReactNode;
}

/** A round choice that shows what it stands for: a colour, a width or a shape. */
export function Option({ label, chosen, onPress, children }: OptionProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={chosen}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.ring, chosen && styles.chosen]}>{children}</View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  target: { width: size.target, height: size.target, padding: 3, borderRadius: radius.pill },
  ring: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.primary },
}));
