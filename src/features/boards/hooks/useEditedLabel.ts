import { useTranslation } from 'react-i18next';
import { useDateFormats } from '@/state/session';

export function useEditedLabel(): (editedAt: Date) => string {
  const { t } = useTranslation('library');
  const formats = useDateFormats();
  return (editedAt) => {
    const date = formats.date(editedAt);
    return date === formats.date(new Date())
      ? t('editedToday', { time: formats.time(editedAt) })
      : t('editedOn', { date });
  };
}
