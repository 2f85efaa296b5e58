import { use, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Icon, type Glyph } from '../primitives/Icon';
import { TextScaleLimit } from '../primitives/Text';
import { atTextScale } from '../theme/textScale';
import { useTheme } from '../theme/useTheme';
import { size, space } from '../tokens/metrics';
import { largeText, typography } from '../tokens/typography';
import { IconButton, type ButtonProps } from './Button';
import { Field, useFieldBox, type FieldProps } from './Field';
import { useAutoFocus } from './useAutoFocus';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
  /** Marks the field as wrong, and leaves the words to a wider `Field` around it. */
  hideError?: boolean;
  icon?: Glyph;
  /** A button inside the field's end, such as "Show password". */
  action?: ButtonProps & { icon: Glyph };
}

export function TextField(props: TextFieldProps) {
  const { label, hideLabel, hint, error, hideError, icon, action, style, ...rest } = props;
  const focus = useAutoFocus(props.ref, props.autoFocus);
  const input = { maxFontSizeMultiplier: use(TextScaleLimit) ?? largeText.most, ...rest };
  const { colors } = useTheme();
  const look = [
    useFieldBox(error),
    typography.body,
    { color: colors.text },
    input.multiline && styles.multiline,
    icon && styles.afterIcon,
    action && styles.beforeAction,
    style,
  ];
  return (
    <Field {...{ label, hideLabel, hint }} error={hideError ? undefined : error}>
      <View style={styles.frame}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.muted}
          style={atTextScale(look, input)}
          {...input}
          {...focus}
        />
        {icon && (
          <View style={styles.icon}>
            <Icon glyph={icon} color="muted" size={size.smallIcon} />
          </View>
        )}
        {action && <IconButton style={styles.action} {...action} />}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  multiline: { minHeight: 2 * size.field, paddingVertical: space.md, textAlignVertical: 'top' },
  afterIcon: { paddingLeft: size.target },
  beforeAction: { paddingRight: size.field },
  icon: { position: 'absolute', left: space.lg, pointerEvents: 'none' },
  action: { position: 'absolute', right: space.xs },
});
