import type { Contact } from '@/domain/people/contact';
import { useLiveList } from '@/services/api/hooks';
import { familyContacts, practiceContacts } from '@/services/api/people.api';
import { useSession, type Session } from '@/state/session';
import type { Loadable } from './Loaded';

const NOBODY: Loadable<Contact[]> = { data: [], error: null, refetch: () => undefined };

function contactsSeenIn(session: Session) {
  if (session.status !== 'account') return null;
  if (session.staff) return practiceContacts(session.staff);
  // Accepting an invitation confirms the address, so an unconfirmed one has no contacts.
  return session.emailVerified ? familyContacts(session.uid) : null;
}

/** Everyone whom the viewer may see, by name: a teacher's contacts, or a family's own. */
export function useContacts(): Loadable<Contact[]> {
  const source = contactsSeenIn(useSession());
  const contacts = useLiveList(source);
  return source ? contacts : NOBODY;
}
