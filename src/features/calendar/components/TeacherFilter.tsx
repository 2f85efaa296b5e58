import { useTranslation } from 'react-i18next';
import { Select } from '@/components';
import { useTeacherChoices } from '@/features/lessons';

interface TeacherFilterProps {
  /** Null shows the whole team. */
  teacherId: string | null;
  hideLabel?: boolean;
  onChange: (teacherId: string | null) => void;
}

export function TeacherFilter({ teacherId, hideLabel, onChange }: TeacherFilterProps) {
  const { t } = useTranslation('calendar');
  return (
    <Select
      hideLabel={hideLabel}
      label={t('teacher')}
      choices={[{ value: '', label: t('wholeTeam') }, ...useTeacherChoices()]}
      value={teacherId ?? ''}
      onChange={(value) => onChange(value || null)}
    />
  );
}
