import type { Transaction } from 'firebase-admin/firestore';
import * as contracts from '@/domain/people/contracts';
import { implement } from '../lib/implement';
import { requireContact } from '../lib/rows';
import { assertMayChange, requireStaff } from '../lib/staff';
import { SENDS_MAIL } from '../mail/send';
import { changeContacts } from './contacts';
import { sendContactInvitation } from './invitations';

async function requireOwnContact(uid: string, contactId: string, within?: Transaction) {
  const contact = await requireContact(contactId, within);
  assertMayChange(await requireStaff(uid, contact.practiceId, within), contact.teacherIds);
  return contact;
}

export const changeContactLogin = implement(
  contracts.changeContactLogin,
  async ({ contactId, action }, { uid }) => {
    if (action === 'invite') return sendContactInvitation(await requireOwnContact(uid, contactId));
    return changeContacts(async (transaction) => [
      { ...(await requireOwnContact(uid, contactId, transaction)), userId: null, invitedAt: null },
    ]);
  },
  SENDS_MAIL,
);
