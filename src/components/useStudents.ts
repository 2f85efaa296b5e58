import { useMemo } from 'react';
import type { Contact } from '@/domain/people/contact';
import { useContacts } from './useContacts';
import { useCoveredStudents } from './useCoveredStudents';

export type NamedStudent = Pick<Contact, 'id' | 'name' | 'timezone'>;

/**
 * Students by id: the viewer's contacts, and any of `studentIds` whom they teach only as cover.
 * A family never finds a classmate here.
 */
export function useStudents(studentIds: readonly string[]): ReadonlyMap<string, NamedStudent> {
  const { data: contacts } = useContacts();
  const known = useMemo(() => new Set(contacts?.map(({ id }) => id)), [contacts]);
  const strangers = [...new Set(studentIds)].filter((id) => !known.has(id)).sort();

  const covered = useCoveredStudents(contacts ? strangers : []);

  return useMemo(
    () => new Map([...(covered ?? []), ...(contacts ?? [])].map((one) => [one.id, one])),
    [contacts, covered],
  );
}
