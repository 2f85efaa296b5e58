import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '@/design-system';

/** A shorter list needs no search. */
export const SEARCHABLE_FROM = 8;

export function SearchField({ label, ...rest }: Partial<TextFieldProps>) {
  const { t } = useTranslation();
  const name = label ?? t('search');
  return (
    <TextField
      hideLabel
      label={name}
      placeholder={name}
      icon={Search}
      inputMode="search"
      autoCapitalize="none"
      autoCorrect={false}
      {...rest}
    />
  );
}
