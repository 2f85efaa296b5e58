import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Receipt from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { allOf, ButtonGroup, Columns, EmptyState, Loaded, Screen } from '@/components';
import { Button, Section } from '@/design-system';
import type { Balance } from '@/domain/billing/ledger';
import type { Contact } from '@/domain/people/contact';
import type { ScreenProps } from '@/navigation';
import { balancesOf } from '@/services/api/billing.api';
import { useLiveDocument, useLiveList } from '@/services/api/hooks';
import { contactById } from '@/services/api/people.api';
import { useOptionalStaff } from '@/state/session';
import { AdjustmentButton, PaymentButton } from '../components/AccountActions';
import { BalanceCard } from '../components/BalanceCard';
import { CurrencyTabs } from '../components/CurrencyTabs';
import { ExportButton } from '../components/ExportButton';
import { Ledger } from '../components/Ledger';
import { useMayPostFor } from '../hooks/useBalances';
import { useCsvExport } from '../hooks/useCsvExport';
import { useCurrencyChoice } from '../hooks/useCurrencyChoice';

function Account({ payer, balances }: { payer: Contact; balances: Balance[] }) {
  const { t } = useTranslation('billing');
  const navigation = useNavigation();
  const mayPost = useMayPostFor(payer);
  // A payment starts in the currency in view, which should not be one that was settled long ago.
  const inUse =
    balances.find(({ amountMinor }) => amountMinor < 0) ??
    balances.find(({ amountMinor }) => amountMinor > 0);
  const currencies = balances.map(({ currency }) => currency);
  const choice = useCurrencyChoice(currencies, inUse?.currency);
  const balance = balances.find(({ currency }) => currency === choice.currency);

  const summary = (
    <>
      <BalanceCard balances={balances} />
      <ButtonGroup>
        {mayPost && <PaymentButton accountId={payer.id} balance={balance} />}
        {mayPost && <AdjustmentButton accountId={payer.id} currency={choice.currency} />}
        {balance && (
          <Button
            variant="secondary"
            icon={FileText}
            label={t('statement.title')}
            onPress={() => navigation.navigate('Statement', { accountId: payer.id })}
          />
        )}
      </ButtonGroup>
    </>
  );

  return (
    <Columns summary={summary}>
      {balance ? (
        <Section title={t('balance.transactions')}>
          <CurrencyTabs {...choice} />
          <Ledger balance={balance} mayPost={mayPost} />
        </Section>
      ) : (
        <EmptyState
          icon={Receipt}
          title={t('balance.empty.title')}
          message={t('balance.empty.message')}
        />
      )}
    </Columns>
  );
}

export default function BalanceScreen({ route }: ScreenProps<'Balance'>) {
  const { accountId } = route.params;
  const { t } = useTranslation('billing');
  const staff = useOptionalStaff();
  const { exportEntries } = useCsvExport();
  const payer = useLiveDocument(contactById(accountId));
  const balances = useLiveList(payer.data ? balancesOf(payer.data) : null);
  const { name = '', practiceName = '', practiceId } = payer.data ?? {};

  return (
    <Screen
      title={name || t('balance.title')}
      subtitle={name && (staff ? t('balance.title') : t('balance.with', { practiceName }))}
      width="wideColumn"
      actions={
        practiceId !== undefined &&
        Boolean(balances.data?.length) && (
          <ExportButton
            run={() => exportEntries(t('balance.fileTitle', { name }), { practiceId, accountId })}
          />
        )
      }
    >
      <Loaded query={allOf({ payer, balances })}>{(loaded) => <Account {...loaded} />}</Loaded>
    </Screen>
  );
}
