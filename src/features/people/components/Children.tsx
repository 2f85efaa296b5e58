import { StackActions, useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button, ListCard, ListRow, Section, Text } from '@/design-system';
import type { Contact } from '@/domain/people/contact';
import { dotted } from '@/services/i18n/dotted';
import { useAssignments } from '../hooks/useAssignments';
import { ContactAvatar } from './ContactAvatar';

export function Children({ students, onAdd }: { students: Contact[]; onAdd?: () => void }) {
  const { t } = useTranslation('people');
  const navigation = useNavigation();
  const assignmentOf = useAssignments();
  return (
    <Section
      title={t('fields.children')}
      action={
        onAdd && <Button variant="quiet" icon={Plus} label={t('add.student')} onPress={onAdd} />
      }
    >
      {students.length === 0 ? (
        <Text color="muted">{t('contact.noChildren')}</Text>
      ) : (
        <ListCard>
          {students.map((child) => (
            <ListRow
              key={child.id}
              title={child.name}
              subtitle={dotted(
                child.archived && t('shelves.archived'),
                assignmentOf(child).packageName,
              )}
              leading={<ContactAvatar contact={child} />}
              onPress={() =>
                navigation.dispatch(StackActions.push('Contact', { contactId: child.id }))
              }
            />
          ))}
        </ListCard>
      )}
    </Section>
  );
}
