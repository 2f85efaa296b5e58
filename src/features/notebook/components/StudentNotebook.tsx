import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';
import { Avatar, ListCard, ListRow, Section } from '@/design-system';
import type { Contact } from '@/domain/people/contact';
import { useLiveList } from '@/services/api/hooks';
import { attendedBy, notebookOf } from '@/services/api/lessons.api';
import { staffScope } from '@/services/api/scope';
import { useAccount, useDateFormats } from '@/state/session';

/** Draws nothing for a student who has none. */
export function StudentNotebook({ student }: { student: Contact }) {
  const { t } = useTranslation('notebook');
  const navigation = useNavigation();
  const formats = useDateFormats();
  const { uid, staff } = useAccount();
  const scope = staff ? staffScope(staff, 'ownerId') : attendedBy(uid);
  const notebook = useLiveList(notebookOf(scope, student.id)).data?.[0];
  if (!notebook) return null;
  return (
    <Section title={t('title')}>
      <ListCard>
        <ListRow
          title={notebook.title}
          subtitle={t('lastEdited', { date: formats.date(notebook.updatedAt) })}
          leading={<Avatar icon={NotebookPen} tone="attention" />}
          onPress={() => navigation.navigate('Board', { boardId: notebook.id })}
        />
      </ListCard>
    </Section>
  );
}
