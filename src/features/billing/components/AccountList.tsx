import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '@/components';
import { Avatar, Button, ListCard, ListRow, Section, Stack, Text } from '@/design-system';
import { ACCOUNT_STATES, type PayerAccount } from '@/domain/billing/accounts';
import { matchesSearch } from '@/domain/search';
import { useOptionalStaff } from '@/state/session';
import { LessonsLeft, Standing } from './BalanceFigures';

const SEARCHABLE_FROM = 8;
const PAGE = 50;

function AccountRow({ account: { payer, balances, childNames } }: { account: PayerAccount }) {
  const navigation = useNavigation();
  const forFamily = useOptionalStaff() === null;
  const title = forFamily ? payer.practiceName : payer.name;
  const standings = balances.map((balance) => (
    <Stack key={balance.id} gap="xs" align="flex-end">
      <Standing {...balance} />
      <LessonsLeft balance={balance} />
    </Stack>
  ));
  return (
    <ListRow
      title={title}
      subtitle={forFamily && payer.kind === 'student' ? payer.name : childNames.join(', ')}
      leading={<Avatar name={title} />}
      trailing={standings.length > 0 ? <Stack gap="xs">{standings}</Stack> : undefined}
      onPress={() => navigation.navigate('Balance', { accountId: payer.id })}
    />
  );
}

function AccountGroup({ title, accounts }: { title: string; accounts: PayerAccount[] }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(PAGE);
  if (accounts.length === 0) return null;
  return (
    <Section title={title}>
      <ListCard>
        {accounts.slice(0, shown).map((account) => (
          <AccountRow key={account.payer.id} account={account} />
        ))}
      </ListCard>
      {accounts.length > shown && (
        <Button variant="quiet" label={t('showMore')} onPress={() => setShown(shown + PAGE)} />
      )}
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
