import type { Practice } from '../organisation/practice';
import { isAdmin, type Staff } from '../organisation/staff';
import { childrenOf, type Contact } from './contact';

export const newContact = (
  practice: Pick<Practice, 'id' | 'name'>,
  fields: Pick<Contact, 'id' | 'kind' | 'name' | 'teacherIds'> & Partial<Contact>,
): Contact => ({
  practiceId: practice.id,
  practiceName: practice.name,
  email: null,
  timezone: null,
  parentId: null,
  packageId: null,
  invitedAt: null,
  userId: null,
  viewerIds: [],
  archived: false,
  createdAt: new Date(),
  ...fields,
});

/** Whoever sets a payer's address chooses who reads that ledger, so only an admin may. */
export const mayReaddress = (staff: Staff, { parentId }: Partial<Contact>) =>
  isAdmin(staff) || Boolean(parentId);

const distinct = (ids: (string | null | undefined)[]) =>
  [...new Set(ids)].filter((id) => id != null);

/** Works out what follows from who is whose child. Give it every member of each family. */
export function withFamilyTies(contacts: readonly Contact[]): Contact[] {
  const byId = new Map(contacts.map((contact) => [contact.id, contact]));
  return contacts.map((contact) => {
    const parent = contact.parentId ? byId.get(contact.parentId) : undefined;
    const children = contact.kind === 'parent' ? childrenOf(contact, contacts) : [];
    const taught = children.length > 0 ? children : [contact];
    return {
      ...contact,
      viewerIds: distinct([contact.userId, parent?.userId]),
      teacherIds: distinct(taught.flatMap(({ teacherIds }) => teacherIds)),
    };
  });
}
