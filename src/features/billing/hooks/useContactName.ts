import { useTranslation } from 'react-i18next';
import { useCoveredStudents } from '@/components/useCoveredStudents';
import { useLiveDocument } from '@/services/api/hooks';
import { contactById } from '@/services/api/people.api';

/**
 * Money holds ids, not names, and reading only the names in view keeps a page cheap in a large
 * practice.
 */
export function useContactName(contactId: string | null): string | undefined {
  const { t } = useTranslation('billing');
  const { data: contact, error } = useLiveDocument(contactId ? contactById(contactId) : null);
  const covered = useCoveredStudents(error && contactId ? [contactId] : []);
  return error ? (covered?.[0]?.name ?? t('someStudent')) : contact?.name;
}
