import type { CSSProperties } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/useTheme';
import { typography } from '../tokens/typography';
import type { DateTimeFieldProps } from './DateTimeField.types';
import { Field, useFieldBox } from './Field';

export function DateTimeField({ mode, value, onChange, onSubmit, ...field }: DateTimeFieldProps) {
  const { colors, dark } = useTheme();
  const box = useFieldBox(field.error);
  return (
    <Field {...field}>
      <View style={box}>
        {/* A form can tell Enter in the field from Enter on its calendar button. */}
        <form
          noValidate
          style={{ display: 'contents' }}
          onSubmit={(event) => {
            event.preventDefault();
            onSubmit?.();
          }}
        >
          <input
            type={mode}
            aria-label={field.label}
            aria-invalid={Boolean(field.error)}
            value={value}
            max={mode === 'date' ? '9999-12-31' : undefined}
            onChange={(event) => onChange(event.target.value)}
            style={{ ...inputStyle, color: colors.text, colorScheme: dark ? 'dark' : 'light' }}
          />
          <input type="submit" hidden />
        </form>
      </View>
    </Field>
  );
}

const inputStyle: CSSProperties = {
  flex: 1,
  width: '100%',
  padding: 0,
  border: 0,
  outline: 0,
  background: 'none',
  fontFamily: typography.body.fontFamily,
  fontSize: '1rem',
};
