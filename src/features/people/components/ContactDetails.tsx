import { StackActions, useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Globe from 'lucide-react-native/icons/globe';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Mail from 'lucide-react-native/icons/mail';
import Tag from 'lucide-react-native/icons/tag';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { Icon, ListCard, ListRow, type Glyph } from '@/design-system';
import { isAdmin } from '@/domain/organisation/staff';
import type { DirectoryEntry } from '@/domain/people/directory';
import { useStaff } from '@/state/session';
import { useAssignments } from '../hooks/useAssignments';

type Detail = [icon: Glyph, label: string, value: string | null | undefined, onPress?: () => void];

export function ContactDetails(props: DirectoryEntry & { onEdit?: () => void }) {
  const { contact, relatives, onEdit } = props;
  const { t } = useTranslation('people');
  const navigation = useNavigation();
  const { packageName, teacherNames } = useAssignments()(contact);
  const editAsAdmin = isAdmin(useStaff()) ? onEdit : undefined;

  const [parent] = relatives;
  const openParent = () =>
    navigation.dispatch(StackActions.push('Contact', { contactId: parent?.id }));
  const openReports = () => navigation.navigate('StudentReports', { studentId: contact.id });

  const ofStudent: Detail[] = [
    [
      Users,
      t('fields.parent'),
      parent?.name ?? t('fields.noParent'),
      parent ? openParent : editAsAdmin,
    ],
    [Tag, t('fields.package'), packageName, editAsAdmin],
    [GraduationCap, t('fields.teachers'), teacherNames, editAsAdmin],
    [Globe, t('fields.timezone'), contact.timezone?.replaceAll('_', ' ')],
    [ChartColumn, t('contact.reportsHint'), t('contact.reports'), openReports],
  ];
  const details: Detail[] = [
    [
      Mail,
      t('fields.email'),
      contact.email ?? (contact.kind === 'parent' ? t('fields.noEmail') : null),
    ],
    ...(contact.kind === 'student' ? ofStudent : []),
  ];

  return (
    <ListCard>
      {details.map(([icon, label, value, onPress]) =>
        value ? (
          <ListRow
            key={label}
            title={value}
            subtitle={label}
            leading={<Icon glyph={icon} color="primary" />}
            onPress={onPress}
          />
        ) : null,
      )}
    </ListCard>
  );
}
