import Receipt from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { Columns, EmptyState, Loaded, Screen } from '@/components';
import { ListCard, ListRow } from '@/design-system';
import type { Statement } from '@/domain/billing/statement';
import type { ScreenProps } from '@/navigation';
import { useLiveDocument } from '@/services/api/hooks';
import { contactById } from '@/services/api/people.api';
import { Standing } from '../components/BalanceFigures';
import { EntryRow } from '../components/EntryRow';
import { PeriodFields } from '../components/PeriodFields';
import { StatementActions } from '../components/StatementActions';
import { usePeriod } from '../hooks/usePeriod';
import { useStatement } from '../hooks/useStatement';
import { ledgerDate } from '../wording';

function Ledgers({ statement: { from, to, ledgers } }: { statement: Statement }) {
  const { t } = useTranslation('billing');
  if (ledgers.length === 0) {
    const [title, message] = [t('balance.empty.title'), t('balance.empty.message')];
    return <EmptyState icon={Receipt} title={title} message={message} />;
  }
  return ledgers.map(({ currency, openingMinor, closingMinor, lines }) => (
    <ListCard key={currency} role="group" aria-label={t('statement.inCurrency', { currency })}>
      <ListRow
        title={t('statement.opening')}
        subtitle={ledgerDate(from)}
        trailing={<Standing amountMinor={openingMinor} currency={currency} />}
      />
      {lines.map(({ entry, totalMinor }) => (
        <EntryRow key={entry.id} entry={entry} totalMinor={totalMinor} />
      ))}
      <ListRow
        title={t('statement.closing')}
        subtitle={ledgerDate(to)}
        trailing={<Standing amountMinor={closingMinor} currency={currency} variant="heading" />}
      />
    </ListCard>
  ));
}

export default function StatementScreen({ route }: ScreenProps<'Statement'>) {
  const { accountId } = route.params;
  const { t } = useTranslation('billing');
  const choice = usePeriod('thisMonth');
  const payer = useLiveDocument(contactById(accountId)).data;
  const query = useStatement(accountId, choice.period);

  return (
    <Screen title={t('statement.title')} subtitle={payer?.name} width="wideColumn">
      <Columns
        summary={
          <>
            <PeriodFields choice={choice} />
            {payer && (
              <StatementActions payer={payer} period={choice.period} html={query.data?.html} />
            )}
          </>
        }
      >
        <Loaded query={query}>{(statement) => <Ledgers statement={statement} />}</Loaded>
      </Columns>
    </Screen>
  );
}
