import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Upload from 'lucide-react-native/icons/upload';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Loaded, Screen } from '@/components';
import { useContacts } from '@/components/useContacts';
import { seesWholeLedger } from '@/domain/billing/access';
import { accountsOf } from '@/domain/billing/accounts';
import type { Balance } from '@/domain/billing/ledger';
import type { Contact } from '@/domain/people/contact';
import { useOptionalStaff } from '@/state/session';
import { AccountList } from '../components/AccountList';
import { ExportButton } from '../components/ExportButton';
import { ExportDialog } from '../components/ExportDialog';
import { Figures, type Figure } from '../components/Figures';
import { useBalancesOfAll, useSeesBalances } from '../hooks/useBalances';
import { sumsOf } from '../wording';

function Totals({ balances }: { balances: readonly Balance[] }) {
  const { t } = useTranslation('billing');
  const owed = sumsOf(
    balances.filter(({ amountMinor }) => amountMinor < 0),
    -1,
  );
  const prepaid = sumsOf(balances.filter(({ amountMinor }) => amountMinor > 0));
  const figure = (label: string, values: string[], color: Figure['color']): Figure =>
    values.length > 0 ? { label, values, color } : { label, values: [t('balances.nothing')] };
  return (
    <Figures
      figures={[
        figure(t('balances.owedToYou'), owed, 'danger'),
        figure(t('balances.prepaid'), prepaid, 'primary'),
      ]}
    />
  );
}

function NoAccounts() {
  const { t } = useTranslation('billing');
  const navigation = useNavigation();
  const staff = useOptionalStaff();
  const onPress = () => navigation.navigate('ImportStudents');
  return (
    <EmptyState
      icon={Wallet}
      title={t('balances.empty.title')}
      message={t(staff ? 'balances.empty.teacher' : 'balances.empty.parent')}
      action={staff ? { icon: Upload, label: t('balances.import'), onPress } : undefined}
    />
  );
}

function Accounts({ contacts }: { contacts: readonly Contact[] }) {
  const staff = useOptionalStaff();
  return (
    <Loaded query={useBalancesOfAll(contacts)}>
      {(balances) => {
        const accounts = accountsOf(contacts, balances);
        if (accounts.length === 0) return <NoAccounts />;
        return (
          <>
            {staff && <Totals balances={balances} />}
            <AccountList accounts={accounts} />
          </>
        );
      }}
    </Loaded>
  );
}

export default function BalancesScreen() {
  const { t } = useTranslation('billing');
  const staff = useOptionalStaff();
  const contacts = useContacts();
  const allowed = useSeesBalances();
  const [exporting, setExporting] = useState(false);
  const mayExport = staff !== null && seesWholeLedger(staff) && Boolean(contacts.data?.length);

  return (
    <Screen
      title={t('balances.title')}
      width="wideColumn"
      actions={mayExport && <ExportButton run={() => setExporting(true)} />}
    >
      {allowed ? (
        <Loaded query={contacts}>{(loaded) => <Accounts contacts={loaded} />}</Loaded>
      ) : (
        <EmptyState
          icon={Lock}
          title={t('balances.adminsOnly.title')}
          message={t('balances.adminsOnly.message')}
        />
      )}
      {exporting && <ExportDialog onClose={() => setExporting(false)} />}
    </Screen>
  );
}
