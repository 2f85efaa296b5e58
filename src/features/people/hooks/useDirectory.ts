import { useMemo } from 'react';
import type { Loadable } from '@/components';
import { useContacts } from '@/components/useContacts';
import { directoryOf, type DirectoryEntry } from '@/domain/people/directory';

export function useDirectory(): Loadable<DirectoryEntry[]> {
  const { data, error, refetch } = useContacts();
  return { data: useMemo(() => data && directoryOf(data), [data]), error, refetch };
}

export function useDirectoryEntry(contactId: string): Loadable<DirectoryEntry | null> {
  const { data, ...rest } = useDirectory();
  return { ...rest, data: data && (data.find(({ contact }) => contact.id === contactId) ?? null) };
}
