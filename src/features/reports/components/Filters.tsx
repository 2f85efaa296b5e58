import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceDialog, Select, type Anchor } from '@/components';
import { useContacts } from '@/components/useContacts';
import { PickerField } from '@/design-system';
import { useContactName } from '@/features/billing';
import { useOptionalStaff } from '@/state/session';
import { useTeam } from '../hooks/useTeam';

interface FilterProps {
  value: string | undefined;
  onChange: (id: string | undefined) => void;
}

function StudentChoices(props: FilterProps & { anchor: Anchor; onClose: () => void }) {
  const { value = '', anchor, onChange, onClose } = props;
  const { t } = useTranslation('reports');
  const forFamily = useOptionalStaff() === null;
  const students = (useContacts().data ?? []).filter(({ kind }) => kind === 'student');
  return (
    <ChoiceDialog
      title={t('filters.student')}
      choices={[
        { value: '', label: t('filters.allStudents') },
        ...students.map(({ id, name, practiceName }) => ({
          value: id,
          label: name,
          description: forFamily ? practiceName : undefined,
        })),
      ]}
      chosen={[value]}
      anchor={anchor}
      onClose={onClose}
      onPick={(id) => {
        onChange(id || undefined);
        onClose();
      }}
    />
  );
}

/** Reads the list of students only when it is opened. */
export function StudentFilter(filter: FilterProps) {
  const { t } = useTranslation('reports');
  const [open, setOpen] = useState(false);
  const anchor = useRef<View>(null);
  const name = useContactName(filter.value ?? null) ?? '';
  return (
    <View ref={anchor}>
      <PickerField
        label={t('filters.student')}
        text={filter.value ? name : t('filters.allStudents')}
        icon={ChevronDown}
        onPress={() => setOpen(true)}
      />
      {open && <StudentChoices {...filter} anchor={anchor} onClose={() => setOpen(false)} />}
    </View>
  );
}

export function TeacherFilter({ value = '', onChange }: FilterProps) {
  const { t } = useTranslation('reports');
  const { members } = useTeam();
  return (
    <Select
      label={t('filters.teacher')}
      choices={[
        { value: '', label: t('filters.allTeachers') },
        ...members.map(({ id, displayName }) => ({ value: id, label: displayName })),
      ]}
      value={value}
      onChange={(id) => onChange(id || undefined)}
    />
  );
}
