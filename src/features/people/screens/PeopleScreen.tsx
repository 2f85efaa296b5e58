import { useNavigation } from '@react-navigation/native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderButton, Loaded, MenuButton, Screen } from '@/components';
import { isAdmin } from '@/domain/organisation/staff';
import type { ContactKind } from '@/domain/people/contact';
import { useStaff } from '@/state/session';
import { ContactDialog } from '../components/ContactDialog';
import { Directory } from '../components/Directory';
import type { ContactDraft } from '../hooks/useContactForm';
import { useDirectory } from '../hooks/useDirectory';

export default function PeopleScreen() {
  const { t } = useTranslation('people');
  const navigation = useNavigation();
  const staff = useStaff();
  const query = useDirectory();
  const [draft, setDraft] = useState<ContactDraft | null>(null);
  const add = (kind: ContactKind) => setDraft({ kind });

  const actions = (
    <>
      <MenuButton
        title={t('title')}
        items={[
          { label: t('add.parent'), icon: UserPlus, onPress: () => add('parent') },
          isAdmin(staff) && {
            label: t('import'),
            icon: FileSpreadsheet,
            onPress: () => navigation.navigate('ImportStudents'),
          },
        ]}
      />
      <HeaderButton icon={Plus} label={t('add.student')} onPress={() => add('student')} />
    </>
  );

  return (
    <Screen title={t('title')} width="wideColumn" actions={actions}>
      <Loaded query={query}>
        {(directory) => <Directory directory={directory} onAdd={add} />}
      </Loaded>
      {draft && <ContactDialog draft={draft} onDraft={setDraft} />}
    </Screen>
  );
}
