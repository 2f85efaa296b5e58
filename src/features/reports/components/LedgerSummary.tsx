import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, Section, Stack, Text } from '@/design-system';
import { monthsBetween, type Period } from '@/domain/billing/period';
import { currenciesIn, summariseLedger } from '@/domain/billing/summaries';
import type { LedgerTotals } from '@/domain/billing/totals';
import { monthOfDate } from '@/domain/time';
import {
  CurrencyTabs,
  ExportButton,
  Figures,
  useCsvExport,
  useCurrencyChoice,
} from '@/features/billing';
import { deviceCurrency, money } from '@/services/i18n/money';
import { useStaff } from '@/state/session';
import { FIGURES, figureText, type FigurePlace } from '../figures';
import { FigureDialog } from './FigureDialog';
import { MonthChart } from './MonthChart';
import { MonthRows } from './MonthRows';
import { TakingsHeader } from './TakingsRow';

export function LedgerSummary({ totals, period }: { totals: LedgerTotals[]; period: Period }) {
  const { t } = useTranslation(['reports', 'billing']);
  const practiceId = useStaff().practice.id;
  const { exportEntries } = useCsvExport();
  const [opened, setOpened] = useState<FigurePlace | null>(null);
  const choice = useCurrencyChoice(currenciesIn(totals));
  const currency = choice.currency ?? deviceCurrency();
  const { months, total } = summariseLedger(totals, currency);

  const exportAll = () =>
    exportEntries(t('billing:balances.fileTitle', period), { practiceId }, period);
  const bars = monthsBetween(monthOfDate(period.from), monthOfDate(period.to)).map((month) => {
    const value = Math.abs(months.find((one) => one.month === month)?.total.charge ?? 0);
    return { month, value, text: money(value, currency) };
  });

  return (
    <>
      <Stack>
        <CurrencyTabs {...choice} />
        <Figures
          figures={FIGURES.map((figure) => ({
            label: t(`figures.${figure}`),
            values: [figureText(total, figure, currency)],
          }))}
        />
        <MonthChart title={t('chart.charged')} bars={bars} />
      </Stack>
      <Section
        title={t('transactions.months')}
        action={<ExportButton variant="quiet" run={exportAll} />}
      >
        <Text color="muted">
          {t('transactions.hint')} {choice.currencies.length > 1 && t('transactions.allCurrencies')}
        </Text>
        <TakingsHeader />
        <ListCard>
          {months.map((summary, index) => (
            <MonthRows
              key={summary.month}
              summary={summary}
              currency={currency}
              startsOpen={index === 0}
              onOpen={setOpened}
            />
          ))}
        </ListCard>
      </Section>
      {opened && (
        <FigureDialog place={opened} currency={currency} onClose={() => setOpened(null)} />
      )}
    </>
  );
}
