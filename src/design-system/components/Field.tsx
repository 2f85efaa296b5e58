import type { ReactNode } from 'react';
import { Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { themedStyles } from '../theme/themedStyles';
import { radius, size, space } from '../tokens/metrics';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only, as a search box or a filter does. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

/** A control with its label above it and its hint or error below. */
export function Field(props: FieldProps & { children: ReactNode }) {
  const { label, hideLabel, hint, error, children } = props;
  return (
    <Stack gap="xs">
      {!hideLabel && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text variant="label" color="danger" role="alert" aria-live="assertive">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

/** The outlined box that every kind of input sits in. */
export function useFieldBox(error: string | undefined) {
  const styles = useStyles();
  return [styles.box, error ? styles.invalid : null];
}

const useStyles = themedStyles((colors) => ({
  box: {
    minHeight: size.field,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    paddingHorizontal: space.lg,
    outlineColor: colors.primary,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}));
