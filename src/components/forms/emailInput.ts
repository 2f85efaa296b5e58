import type { TextInputProps } from 'react-native';

/** The keyboard for typing an address. */
export const EMAIL_INPUT = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
} as const satisfies TextInputProps;
