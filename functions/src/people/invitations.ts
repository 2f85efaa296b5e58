import type { Transaction } from 'firebase-admin/firestore';
import type { Profile } from '@/domain/accounts/profile';
import { AppError } from '@/domain/errors';
import { contactPath, type Contact } from '@/domain/people/contact';
import { sendLink } from '../links/links';
import type { Link } from '../links/storedLink';
import { db } from '../lib/admin';
import { findContact } from '../lib/rows';
import { storeContacts } from './contacts';

/** Replaces any earlier invitation to the same contact. */
export async function sendContactInvitation(contact: Contact): Promise<void> {
  if (!contact.email) throw new AppError('contactNeedsEmail');
  if (contact.userId) throw new AppError('contactHasLogin');
  const { sentAt } = await sendLink({
    email: contact.email,
    grant: { purpose: 'contact', practiceId: contact.practiceId, contactId: contact.id },
    invitedBy: contact.practiceName,
    suggested: { role: contact.kind, displayName: contact.name },
  });
  await db.doc(contactPath(contact.id)).update({ invitedAt: sentAt });
}

/** Checks that the invitation still stands, and returns the way to accept it. */
export async function openContactInvitation(
  transaction: Transaction,
  contactId: string,
  link: Link,
) {
  const contact = await findContact(contactId, transaction);
  if (contact?.email !== link.email || contact.invitedAt?.getTime() !== link.sentAt.getTime()) {
    throw new AppError('invitationWithdrawn');
  }
  return ({ id: userId, timezone }: Profile) =>
    storeContacts(transaction, [{ ...contact, userId, timezone, invitedAt: null }]);
}
