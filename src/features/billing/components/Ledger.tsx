import { useNavigation } from '@react-navigation/native';
import { Loaded, ShowMore, usePagedLists } from '@/components';
import { ListCard } from '@/design-system';
import { isReversed, withRunningTotals, type Balance } from '@/domain/billing/ledger';
import { entriesIn } from '@/services/api/billing.api';
import { EntryRow } from './EntryRow';
import { ReverseButton } from './ReverseButton';

/** One currency's entries, newest first, each with the balance that it left. */
export function Ledger({ balance, mayPost }: { balance: Balance; mayPost: boolean }) {
  const { practiceId, accountId, currency } = balance;
  const navigation = useNavigation();
  const query = usePagedLists([entriesIn({ practiceId, accountId, currency })]);
  return (
    <Loaded query={query}>
      {(page) => (
        <>
          <ListCard>
            {withRunningTotals(page.rows, balance.amountMinor).map(({ entry, totalMinor }) => {
              const reversed = isReversed(entry, page.rows);
              return (
                <EntryRow
                  key={entry.id}
                  {...{ entry, totalMinor, reversed }}
                  onOpenRecord={(recordId) => navigation.navigate('Record', { recordId })}
                  action={mayPost && <ReverseButton entry={entry} reversed={reversed} />}
                />
              );
            })}
          </ListCard>
          <ShowMore page={page} />
        </>
      )}
    </Loaded>
  );
}
