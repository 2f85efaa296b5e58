import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LongList } from '@/components';
import { ListRow, Row, Stack, Text, useRoomFor } from '@/design-system';
import { payerOf } from '@/domain/people/contact';
import type { DirectoryEntry } from '@/domain/people/directory';
import { BalanceBadge } from '@/features/billing';
import { dotted } from '@/services/i18n/dotted';
import { useAssignments, type Assignment } from '../hooks/useAssignments';
import { namesOf } from '../wording';
import { ContactAvatar } from './ContactAvatar';
import { LoginBadge } from './LoginBadge';

const COLUMNS_FROM = 1200;

function ContactRow(props: DirectoryEntry & Assignment) {
  const { contact, relatives, packageName, teacherNames } = props;
  const { t } = useTranslation('people');
  const navigation = useNavigation();
  const inColumns = useRoomFor(COLUMNS_FROM);
  const balance = (
    <BalanceBadge
      payer={{ id: payerOf(contact), practiceId: contact.practiceId }}
      caption={contact.parentId ? t('familyBalance') : undefined}
    />
  );
  const family =
    relatives.length > 0 && t(`relatives.${contact.kind}`, { names: namesOf(relatives) });
  const assignment = dotted(teacherNames, packageName);
  return (
    <ListRow
      title={contact.name}
      subtitle={dotted(
        contact.archived && t('shelves.archived'),
        family || contact.email,
        !inColumns && teacherNames,
      )}
      brief
      leading={<ContactAvatar contact={contact} />}
      trailing={
        inColumns ? (
          <>
            <Text color="muted" numberOfLines={2} style={styles.assignment}>
              {assignment}
            </Text>
            <Row style={styles.login}>
              <LoginBadge contact={contact} />
            </Row>
            <Stack style={styles.balance}>{balance}</Stack>
          </>
        ) : (
          balance
        )
      }
      onPress={() => navigation.navigate('Contact', { contactId: contact.id })}
    />
  );
}

export function ContactList({ entries }: { entries: DirectoryEntry[] }) {
  const assignmentOf = useAssignments();
  return (
    <Stack>
      <LongList
        rows={entries}
        draw={(entry) => (
          <ContactRow key={entry.contact.id} {...entry} {...assignmentOf(entry.contact)} />
        )}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  assignment: { width: 240 },
  login: { width: 110 },
  balance: { width: 140 },
});
