import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from 'firebase-admin/firestore';
import { contactPath, contactSchema, type Contact } from '@/domain/people/contact';
import { withFamilyTies } from '@/domain/people/family';
import { shareNotebooks } from '../lessons/notebookAccess';
import { db } from '../lib/admin';
import { updateAll } from '../lib/bulk';
import { listRows } from '../lib/documents';
import { runWithFollowUps } from '../lib/followUps';
import { findContact } from '../lib/rows';
import { refreshViewers } from './viewers';

export const contactsWith = (
  field: 'practiceId' | 'parentId' | 'userId',
  value: string,
  within?: Transaction,
) => listRows(contactSchema, db.collection('contacts').where(field, '==', value), within);

const byId = (contacts: (Contact | null)[]) =>
  new Map(contacts.filter((contact) => contact !== null).map((contact) => [contact.id, contact]));

/** These contacts as they are stored, with the families that they belong to or are joining. */
async function readFamilies(transaction: Transaction, changed: Contact[]) {
  const stored = await Promise.all(changed.map(({ id }) => findContact(id, transaction)));
  const parentIds = [...changed, ...stored].flatMap((contact) =>
    contact?.kind === 'parent' ? contact.id : (contact?.parentId ?? []),
  );
  const families = await Promise.all(
    [...new Set(parentIds)].map(async (id) => [
      await findContact(id, transaction),
      ...(await contactsWith('parentId', id, transaction)),
    ]),
  );
  return byId([...stored, ...families.flat()]);
}

function spreadAccess(transaction: Transaction, stored: Contact, student: Contact): void {
  const differs = (field: keyof Contact) => !isDeepStrictEqual(stored[field], student[field]);
  if (differs('viewerIds')) refreshViewers.after(transaction, [student.id]);
  if (differs('teacherIds')) shareNotebooks.after(transaction, [student.id]);
}

/** Stores contacts, and what follows for their relatives. It reads before it writes. */
export async function storeContacts(transaction: Transaction, changed: Contact[]): Promise<void> {
  const before = await readFamilies(transaction, changed);
  for (const contact of withFamilyTies([...byId([...before.values(), ...changed]).values()])) {
    const { id, ...fields } = contact;
    const stored = before.get(id);
    if (isDeepStrictEqual(contact, stored)) continue;
    transaction.set(db.doc(contactPath(id)), fields);
    if (stored?.kind === 'student') spreadAccess(transaction, stored, contact);
  }
}

/** Stores the contacts that `change` returns, and updates who sees their lessons and boards. */
export const changeContacts = (change: (transaction: Transaction) => Promise<Contact[]>) =>
  runWithFollowUps(async (transaction) => storeContacts(transaction, await change(transaction)));

export const spreadPracticeName = (practiceId: string, practiceName: string) =>
  updateAll(db.collection('contacts').where('practiceId', '==', practiceId), { practiceName });

/** Ledgers point at contacts, so a person is erased by emptying theirs. */
export const anonymised = (contact: Contact): Contact => ({
  ...contact,
  name: `Former ${contact.kind}`,
  email: null,
  timezone: null,
  userId: null,
  invitedAt: null,
});
