import { matchesSearch } from '../search';
import type { Contact } from './contact';

export const SHELVES = ['student', 'parent', 'archived'] as const;
export type Shelf = (typeof SHELVES)[number];

export interface DirectoryEntry {
  contact: Contact;
  /** A student's parent, or a parent's children. */
  relatives: Contact[];
}

export function directoryOf(contacts: readonly Contact[]): DirectoryEntry[] {
  const { compare } = new Intl.Collator('en');
  const entries = new Map<string | null, DirectoryEntry>(
    [...contacts]
      .sort((one, other) => compare(one.name, other.name))
      .map((contact) => [contact.id, { contact, relatives: [] }]),
  );
  for (const child of entries.values()) {
    const parent = entries.get(child.contact.parentId);
    if (!parent) continue;
    child.relatives.push(parent.contact);
    parent.relatives.push(child.contact);
  }
  return [...entries.values()];
}

const shelfOf = ({ archived, kind }: Contact): Shelf => (archived ? 'archived' : kind);

/** A search looks on every shelf, and finds people by their relatives' names too. */
export const lookUp = (directory: readonly DirectoryEntry[], shelf: Shelf, search: string) =>
  directory.filter(({ contact, relatives }) =>
    search.trim()
      ? matchesSearch(search, contact.name, contact.email, ...relatives.map(({ name }) => name))
      : shelfOf(contact) === shelf,
  );

export function loginStateOf({ userId, invitedAt }: Contact) {
  if (userId) return 'linked';
  return invitedAt ? 'invited' : 'none';
}
