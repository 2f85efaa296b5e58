import { allOf, type Loadable } from '@/components';
import { useContacts } from '@/components/useContacts';
import { useToday } from '@/components/useNow';
import type { Contact } from '@/domain/people/contact';
import { useOwnScope } from '@/features/lessons';
import { inState, lessonsFrom } from '@/services/api/lessons.api';
import { useLessons } from '@/services/api/useLessons';

/** Enough for the next few lessons of each child, in one bounded query. */
const MOST_UPCOMING = 30;

export function useFamily() {
  const scope = useOwnScope();
  const { from } = useToday();
  const upcoming = scope && lessonsFrom(inState(scope, 'scheduled', 'live'), from, MOST_UPCOMING);
  return allOf({ contacts: useContacts(), lessons: useLessons(upcoming) });
}

export function useChild(studentId: string): Loadable<Contact | null> {
  const { data, error, refetch } = useContacts();
  return { data: data && (data.find(({ id }) => id === studentId) ?? null), error, refetch };
}
