import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type Glyph } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable, type TouchableProps } from '../primitives/Touchable';
import { useTheme } from '../theme/useTheme';
import type { ColorName } from '../tokens/colors';
import { radius, size, space } from '../tokens/metrics';

const LOOKS = {
  primary: { fill: 'primary', ink: 'onPrimary' },
  secondary: { fill: 'primaryTint', ink: 'primary' },
  accent: { fill: 'accent', ink: 'onAccent' },
  danger: { fill: 'danger', ink: 'onDanger' },
  quiet: { fill: null, ink: 'primary' },
  quietDanger: { fill: null, ink: 'danger' },
  plain: { fill: null, ink: 'text' },
} as const satisfies Record<string, { fill: ColorName | null; ink: ColorName }>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: Glyph;
  variant?: keyof typeof LOOKS;
  /** Shows a spinner and ignores further taps. */
  busy?: boolean;
  /** Draws only the icon, in a circle; the label is still read aloud. */
  iconOnly?: boolean;
}

export function Button(props: ButtonProps) {
  const { label, icon, variant = 'primary', busy, iconOnly, onPress, style, ...rest } = props;
  const { colors } = useTheme();
  const { fill, ink } = LOOKS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[
        styles.button,
        !iconOnly && (fill ? styles.filled : styles.unfilled),
        fill && { backgroundColor: colors[fill] },
        style,
      ]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon glyph={icon} color={ink} size={iconOnly ? size.icon : size.smallIcon} />
      )}
      {!iconOnly && (
        <Text variant="strong" color={ink} align="center" style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

export function IconButton(props: ButtonProps & { icon: Glyph }) {
  return <Button variant="plain" iconOnly {...props} />;
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: '100%',
    borderRadius: radius.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  filled: { paddingHorizontal: space.lg + space.xs, paddingVertical: space.sm },
  unfilled: { paddingHorizontal: space.md, paddingVertical: space.sm },
  label: { flexShrink: 1 },
});
