import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LongList, SEARCHABLE_FROM, SearchField } from '@/components';
import { Avatar, ListRow, Section, Stack, Text, useWideWindow } from '@/design-system';
import { ACCOUNT_STATES, type PayerAccount } from '@/domain/billing/accounts';
import { matchesSearch } from '@/domain/search';
import { useOptionalStaff } from '@/state/session';
import { LessonsLeft, Standing } from './BalanceFigures';

function AccountRow({ account: { payer, balances, childNames } }: { account: PayerAccount }) {
  const navigation = useNavigation();
  const forFamily = useOptionalStaff() === null;
  const title = forFamily ? payer.practiceName : payer.name;
  const standings = balances.map((balance) => (
    <Stack key={balance.id} gap="xs" align="flex-end">
      <Standing {...balance} align="right" />
      <LessonsLeft balance={balance} />
    </Stack>
  ));
  return (
    <ListRow
      title={title}
      subtitle={forFamily && payer.kind === 'student' ? payer.name : childNames.join(', ')}
      brief
      leading={useWideWindow() && <Avatar name={title} />}
      trailing={
        standings.length > 0 ? (
          <Stack gap="xs" style={styles.standings}>
            {standings}
          </Stack>
        ) : undefined
      }
      onPress={() => navigation.navigate('Balance', { accountId: payer.id })}
    />
  );
}

function AccountGroup({ title, accounts }: { title: string; accounts: PayerAccount[] }) {
  if (accounts.length === 0) return null;
  return (
    <Section title={title}>
      <LongList rows={accounts} draw={(one) => <AccountRow key={one.payer.id} account={one} />} />
    </Section>
  );
}

/** Who owes what, who is running low, and everyone else. */
export function AccountList({ accounts }: { accounts: readonly PayerAccount[] }) {
  const { t } = useTranslation(['billing', 'common']);
  const [search, setSearch] = useState('');
  const found = accounts.filter(({ payer, childNames }) =>
    matchesSearch(search, payer.name, ...childNames),
  );
  return (
    <>
      {accounts.length >= SEARCHABLE_FROM && (
        <SearchField value={search} onChangeText={setSearch} />
      )}
      {found.length === 0 && <Text color="muted">{t('common:noMatches')}</Text>}
      {ACCOUNT_STATES.map((state) => (
        <AccountGroup
          key={state}
          title={t(`balances.groups.${state}`)}
          accounts={found.filter((account) => account.state === state)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ standings: { maxWidth: '100%' } });
