import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { MOST_NAMED, nameCoveredStudents } from '@/domain/lessons/contracts';
import type { Contact } from '@/domain/people/contact';
import { useServices } from '@/services/context';
import { useOptionalStaff } from '@/state/session';
import { useContacts } from './useContacts';

export type NamedStudent = Pick<Contact, 'id' | 'name' | 'timezone'>;

/**
 * Students by id: the viewer's contacts, and any of `studentIds` whom they teach only as cover.
 * A family never finds a classmate here.
 */
export function useStudents(studentIds: readonly string[]): ReadonlyMap<string, NamedStudent> {
  const { server } = useServices();
  const practiceId = useOptionalStaff()?.practice.id;
  const { data: contacts } = useContacts();
  const known = useMemo(() => new Set(contacts?.map(({ id }) => id)), [contacts]);
  const strangers = [...new Set(studentIds)].filter((id) => !known.has(id)).sort();

  const { data: covered } = useQuery({
    queryKey: ['coveredStudents', practiceId, strangers],
    queryFn:
      practiceId && contacts && strangers.length > 0
        ? () =>
            server.call(nameCoveredStudents, {
              practiceId,
              studentIds: strangers.slice(0, MOST_NAMED),
            })
        : skipToken,
    staleTime: Infinity,
  });

  return useMemo(
    () => new Map([...(covered ?? []), ...(contacts ?? [])].map((one) => [one.id, one])),
    [contacts, covered],
  );
}
