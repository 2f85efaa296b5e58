import { payerOf, type Contact } from '@/domain/people/contact';
import { findContact, findProfile } from '../lib/rows';

export interface Recipient {
  uid: string;
  contactId: string;
  email: string;
  name: string;
  timezone: string;
  /** Those of the students whom this person is, or is the parent of. */
  students: Contact[];
  /** Only a payer is told about money. */
  isPayer: boolean;
}

async function asRecipient(contact: Contact | null, students: readonly Contact[]) {
  const profile = contact?.userId && (await findProfile(contact.userId));
  if (!contact?.email || !profile) return [];
  const theirs = students.filter(({ id, parentId }) => [id, parentId].includes(contact.id));
  return {
    uid: profile.id,
    contactId: contact.id,
    email: contact.email,
    name: profile.displayName,
    timezone: profile.timezone,
    students: theirs,
    isPayer: theirs.some((student) => payerOf(student) === contact.id),
  };
}

/**
 * Who may get automatic mail about these students: only those of them, and of their parents, who
 * have accepted an invitation. The parent of two of them appears once.
 */
export async function familyRecipients(students: readonly Contact[]): Promise<Recipient[]> {
  const parentIds = [...new Set(students.flatMap(({ parentId }) => parentId ?? []))];
  const parents = await Promise.all(parentIds.map((id) => findContact(id)));
  const family = [...students, ...parents];
  return (await Promise.all(family.map((contact) => asRecipient(contact, students)))).flat();
}
