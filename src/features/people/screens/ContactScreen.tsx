import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderButton, Loaded, Screen } from '@/components';
import { mayChange } from '@/domain/organisation/staff';
import type { ScreenProps } from '@/navigation';
import { dotted } from '@/services/i18n/dotted';
import { useStaff } from '@/state/session';
import { ContactDialog } from '../components/ContactDialog';
import { ContactPage } from '../components/ContactPage';
import type { ContactDraft } from '../hooks/useContactForm';
import { useDirectoryEntry } from '../hooks/useDirectory';

export default function ContactScreen({ route, navigation }: ScreenProps<'Contact'>) {
  const { t } = useTranslation(['people', 'common']);
  const staff = useStaff();
  const query = useDirectoryEntry(route.params.contactId);
  const [draft, setDraft] = useState<ContactDraft | null>(null);
  const contact = query.data?.contact;
  const editable = contact && mayChange(staff, contact.teacherIds);

  const actions = editable && (
    <>
      <HeaderButton
        variant="secondary"
        icon={Pencil}
        label={t('common:edit')}
        onPress={() => setDraft(contact)}
      />
      {contact.kind === 'student' && !contact.archived && (
        <HeaderButton
          icon={CalendarPlus}
          label={t('contact.schedule')}
          onPress={() => navigation.navigate('ScheduleLesson', { studentId: contact.id })}
        />
      )}
    </>
  );

  return (
    <Screen
      width="wideColumn"
      title={contact?.name ?? t('title')}
      subtitle={
        contact && dotted(t(`kinds.${contact.kind}`), contact.archived && t('shelves.archived'))
      }
      actions={actions}
    >
      <Loaded query={query}>
        {(entry) => <ContactPage {...entry} onDraft={editable ? setDraft : undefined} />}
      </Loaded>
      {draft && <ContactDialog draft={draft} onDraft={setDraft} />}
    </Screen>
  );
}
