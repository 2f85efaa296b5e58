import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from 'firebase-admin/firestore';
import { profilePath } from '@/domain/accounts/profile';
import { contactPath, contactSchema, type Contact } from '@/domain/people/contact';
import { withFamilyTies } from '@/domain/people/family';
import { shareNotebook } from '../lessons/notebook';
import { refreshViewers } from '../lessons/viewers';
import { db } from '../lib/admin';
import { updateAll } from '../lib/bulk';
import { findRow, listRows, requireRow } from '../lib/documents';
import { refreshWrapUpViewers } from '../wrapUp/wrapUps';

export const findContact = (contactId: string, within?: Transaction) =>
  findRow(contactSchema, contactPath(contactId), within);

export const requireContact = (contactId: string, within?: Transaction) =>
  requireRow(contactSchema, contactPath(contactId), within);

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

const audienceOf = ({ viewerIds, teacherIds }: Contact) => ({ viewerIds, teacherIds });

/**
 * Stores contacts, and what follows for their relatives. It reads before it writes. Returns those
 * who are now seen by other logins than before, for `spreadAccess` once the transaction is done.
 */
export async function storeContacts(transaction: Transaction, changed: Contact[]) {
  const before = await readFamilies(transaction, changed);
  const after = withFamilyTies([...byId([...before.values(), ...changed]).values()]);
  for (const contact of after) {
    const { id, ...fields } = contact;
    if (isDeepStrictEqual(contact, before.get(id))) continue;
    transaction.set(db.doc(contactPath(id)), fields);
  }
  return after.filter((contact) => {
    const stored = before.get(contact.id);
    return stored && !isDeepStrictEqual(audienceOf(contact), audienceOf(stored));
  });
}

async function noteParentOf(uid: string) {
  const viewers = (await contactsWith('userId', uid)).flatMap(({ viewerIds }) => viewerIds);
  await db.doc(profilePath(uid)).update({ parentId: viewers.find((id) => id !== uid) ?? null });
}

/** Brings all that copies a student's family or teachers in line with their contact. */
export async function spreadAccess(contacts: Contact[]): Promise<void> {
  // One at a time, since brothers and sisters can share lessons.
  for (const student of contacts.filter(({ kind }) => kind === 'student')) {
    await Promise.all([refreshViewers(student.id), refreshWrapUpViewers(student)]);
    await shareNotebook(student.id);
    if (student.userId) await noteParentOf(student.userId);
  }
}

/** Stores the contacts that `change` returns, and updates who sees their lessons and boards. */
export async function changeContacts(change: (transaction: Transaction) => Promise<Contact[]>) {
  await spreadAccess(
    await db.runTransaction(async (transaction) =>
      storeContacts(transaction, await change(transaction)),
    ),
  );
}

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
