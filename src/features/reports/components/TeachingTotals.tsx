import { useTranslation } from 'react-i18next';
import { Stack } from '@/design-system';
import type { TeachingSummary } from '@/domain/billing/summaries';
import { CurrencyTabs, Figures, useCurrencyChoice } from '@/features/billing';
import { money } from '@/services/i18n/money';
import { duration } from '../wording';
import { MonthChart, type Bar } from './MonthChart';

export function TeachingTotals({ summary: { total, months } }: { summary: TeachingSummary }) {
  const { t } = useTranslation(['reports', 'billing']);
  const choice = useCurrencyChoice(Object.keys(total.amounts).sort());
  const { currency } = choice;
  const charged = choice.currencies.map((code) => money(total.amounts[code] ?? 0, code));

  const bars = months.map(({ month, minutes, amounts }): Bar => {
    if (!currency) return { month, value: minutes, text: duration(minutes) };
    const value = amounts[currency] ?? 0;
    return { month, value, text: money(value, currency) };
  });

  return (
    <Stack>
      <Figures
        figures={[
          { label: t('figures.lessons'), values: [String(total.lessons)] },
          { label: t('figures.minutes'), values: [duration(total.minutes)] },
          { label: t('figures.charge'), values: currency ? charged : [t('billing:noCharge')] },
        ]}
      />
      {bars.length > 1 && (
        <>
          <CurrencyTabs {...choice} />
          <MonthChart title={t(currency ? 'chart.charged' : 'chart.taught')} bars={bars} />
        </>
      )}
    </Stack>
  );
}
