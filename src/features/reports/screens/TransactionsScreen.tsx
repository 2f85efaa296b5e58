import Receipt from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState, Loaded, Screen, Select } from '@/components';
import { TeamGate } from '@/components/TeamGate';
import { size, Stack } from '@/design-system';
import { PERIOD_PRESETS, wholeMonths } from '@/domain/billing/period';
import { monthOf, placeOf } from '@/domain/time';
import { ledgerTotalsIn } from '@/services/api/billing.api';
import { useLiveList } from '@/services/api/hooks';
import { useStaff } from '@/state/session';
import { LedgerSummary } from '../components/LedgerSummary';

const YEARS_OFFERED = 6;

function Transactions() {
  const { t } = useTranslation(['reports', 'billing']);
  const { practice } = useStaff();
  const [year, setYear] = useState('');
  const thisMonth = monthOf(new Date(), practice.timezone);
  const years = Array.from({ length: YEARS_OFFERED }, (_, ago) =>
    String(parseInt(thisMonth) - ago),
  );
  const period = year
    ? wholeMonths(`${year}-01`, `${year}-12`)
    : PERIOD_PRESETS.lastTwelveMonths(thisMonth);

  return (
    <>
      <Stack style={styles.period}>
        <Select
          label={t('billing:period.label')}
          choices={[
            { value: '', label: t('billing:period.lastTwelveMonths') },
            ...years.map((value) => ({ value, label: value })),
          ]}
          value={year}
          onChange={setYear}
        />
      </Stack>
      <Loaded query={useLiveList(ledgerTotalsIn(practice.id, period))}>
        {(totals) =>
          totals.length > 0 ? (
            <LedgerSummary totals={totals} period={period} />
          ) : (
            <EmptyState
              icon={Receipt}
              title={t('transactions.empty.title')}
              message={t('transactions.empty.message')}
            />
          )
        }
      </Loaded>
    </>
  );
}

export default function TransactionsScreen() {
  const { t } = useTranslation('reports');
  const zone = placeOf(useStaff().practice.timezone);
  return (
    <Screen
      title={t('transactions.title')}
      subtitle={t('transactions.subtitle', { zone })}
      width="wideColumn"
    >
      <TeamGate>
        <Transactions />
      </TeamGate>
    </Screen>
  );
}

const styles = StyleSheet.create({ period: { maxWidth: size.formColumn } });
