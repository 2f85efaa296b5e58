import { View } from 'react-native';
import {
  fixedColors,
  Icon,
  radius,
  size,
  themedStyles,
  Touchable,
  type Glyph,
} from '@/design-system';

interface ToolButtonProps {
  label: string;
  icon: Glyph;
  active: boolean;
  /** The colour that the tool draws in. */
  ink?: string;
  onPress: () => void;
}

export function ToolButton({ label, icon, active, ink, onPress }: ToolButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      // Browsers read the first of these, and phones the second.
      aria-pressed={active}
      accessibilityState={{ selected: active }}
      onPress={onPress}
      style={[styles.button, active && styles.active]}
    >
      <Icon glyph={icon} color={active ? 'primary' : 'text'} />
      {ink && <View style={[styles.ink, { backgroundColor: ink }]} />}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    width: size.target,
    height: size.target,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  active: { backgroundColor: colors.primaryTint },
  ink: {
    position: 'absolute',
    right: 2,
    bottom: 2,
    width: 14,
    height: 14,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: fixedColors.paper,
  },
}));
