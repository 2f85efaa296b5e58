import { skipToken, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { nameCoveredStudents } from '@/domain/lessons/contracts';
import { useLiveDocument } from '@/services/api/hooks';
import { contactById } from '@/services/api/people.api';
import { useServices } from '@/services/context';
import { useOptionalStaff } from '@/state/session';

/**
 * Money holds ids, not names, and reading only the names in view keeps a page cheap in a large
 * practice. A cover teacher may not read the student, so asks the server.
 */
export function useContactName(contactId: string | null): string | undefined {
  const { t } = useTranslation('billing');
  const { server } = useServices();
  const practiceId = useOptionalStaff()?.practice.id;
  const { data: contact, error } = useLiveDocument(contactId ? contactById(contactId) : null);
  const { data: covered } = useQuery({
    queryKey: ['coveredStudent', practiceId, contactId],
    queryFn:
      error && practiceId && contactId
        ? () => server.call(nameCoveredStudents, { practiceId, studentIds: [contactId] })
        : skipToken,
    staleTime: Infinity,
  });
  return error ? (covered?.[0]?.name ?? t('someStudent')) : contact?.name;
}
