import { useTranslation } from 'react-i18next';
import { Select } from '@/components';
import { Segmented } from '@/design-system';
import type { useCurrencyChoice } from '../hooks/useCurrencyChoice';

const MOST_TABS = 4;

/** Draws nothing unless there is a choice to make. */
export function CurrencyTabs(props: ReturnType<typeof useCurrencyChoice>) {
  const { currencies, currency, onChange } = props;
  const { t } = useTranslation('billing');
  if (!currency || currencies.length < 2) return null;
  const Control = currencies.length > MOST_TABS ? Select : Segmented;
  return (
    <Control
      label={t('currency')}
      choices={currencies.map((value) => ({ value, label: value }))}
      value={currency}
      onChange={(value: string) => onChange(value)}
    />
  );
}
