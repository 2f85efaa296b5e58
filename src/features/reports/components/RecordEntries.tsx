import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components';
import { Button, ListCard, ListRow, Section, Text } from '@/design-system';
import { isReversed, type Entry } from '@/domain/billing/ledger';
import type { LessonRecord } from '@/domain/billing/record';
import type { Contact } from '@/domain/people/contact';
import { EntryRow, ReverseButton, sumsOf, useMayPostFor } from '@/features/billing';
import { entriesForLesson } from '@/services/api/billing.api';
import { useLiveList } from '@/services/api/hooks';

function EntryList({ entries, payer }: { entries: Entry[]; payer: Contact }) {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const mayPost = useMayPostFor(payer);
  const adjusted = entries.some(({ kind }) => kind === 'adjustment');
  const openBalance = () => navigation.navigate('Balance', { accountId: payer.id }, { pop: true });
  if (entries.length === 0) return null;

  return (
    <Section
      title={t('record.entries')}
      action={<Button variant="quiet" label={t('record.openBalance')} onPress={openBalance} />}
    >
      <ListCard>
        {entries.map((entry) => {
          const reversed = isReversed(entry, entries);
          const action = mayPost && <ReverseButton entry={entry} reversed={reversed} />;
          return <EntryRow key={entry.id} entry={entry} reversed={reversed} action={action} />;
        })}
        {adjusted && (
          <ListRow
            title={t('record.afterAdjustments')}
            trailing={<Text variant="heading">{sumsOf(entries, -1).join(' + ')}</Text>}
          />
        )}
      </ListCard>
    </Section>
  );
}

/** A record's charge, and any adjustment made to it since. */
export function RecordEntries({ record, payer }: { record: LessonRecord; payer: Contact }) {
  const ofRecord = (entries: Entry[]) =>
    entries
      .filter(({ lessonRecordId }) => lessonRecordId === record.id)
      .sort((one, other) => one.createdAt.getTime() - other.createdAt.getTime());
  return (
    <Loaded query={useLiveList(entriesForLesson(payer, record.lessonId))}>
      {(entries) => <EntryList entries={ofRecord(entries)} payer={payer} />}
    </Loaded>
  );
}
