import { StyleSheet } from 'react-native';
import { Icon, type Glyph } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { size, space } from '../tokens/metrics';
import { Field, useFieldBox, type FieldProps } from './Field';

interface PickerFieldProps extends FieldProps {
  text: string;
  placeholder?: string;
  icon: Glyph;
  disabled?: boolean;
  onPress: () => void;
}

/** Looks like a text field, and opens a picker when tapped. */
export function PickerField(props: PickerFieldProps) {
  const { text, placeholder = '', icon, disabled, onPress, ...field } = props;
  const box = useFieldBox(field.error);
  const shown = text || placeholder;
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${shown}`}
        disabled={disabled}
        onPress={onPress}
        style={[box, styles.row]}
      >
        <Text color={text ? 'text' : 'muted'} numberOfLines={1} style={styles.text}>
          {shown}
        </Text>
        <Icon glyph={icon} color="muted" size={size.smallIcon} />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  text: { flexGrow: 1, flexShrink: 1 },
});
