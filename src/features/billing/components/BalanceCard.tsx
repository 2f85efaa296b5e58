import { useTranslation } from 'react-i18next';
import { Banner, Card, Row, Stack, Text } from '@/design-system';
import { prepaidLessons, type Balance } from '@/domain/billing/ledger';
import { LessonsLeft, Standing } from './BalanceFigures';

export function BalanceCard({ balances }: { balances: readonly Balance[] }) {
  const { t } = useTranslation('billing');
  return (
    <Card gap="sm">
      <Text variant="label" color="muted">
        {t('balance.current')}
      </Text>
      {balances.map((balance) => (
        <Stack key={balance.id} gap="sm">
          <Row wrap>
            <Standing {...balance} variant="display" />
            <LessonsLeft balance={balance} />
          </Row>
          {prepaidLessons(balance)?.low && <Banner message={t('balance.runningLow')} />}
        </Stack>
      ))}
      {balances.every(({ amountMinor }) => amountMinor === 0) && (
        <Text variant={balances.length > 0 ? 'body' : 'title'}>{t('balance.settled')}</Text>
      )}
    </Card>
  );
}
