import type { Transaction } from 'firebase-admin/firestore';
import type { Profile } from '@/domain/accounts/profile';
import { db } from '../lib/admin';
import { openContactInvitation } from '../people/invitations';
import { requireOpenLink } from '../links/links';
import type { Link } from '../links/storedLink';
import { openTeamInvitation } from '../organisation/invitations';

/** Gives a login what it was invited to. */
type Accept = (profile: Profile) => Promise<void>;

async function invitationIn(transaction: Transaction, link: Link): Promise<Accept | undefined> {
  const { grant } = link;
  if (grant.purpose === 'contact') return openContactInvitation(transaction, grant.contactId, link);
  if (grant.purpose === 'team') return openTeamInvitation(transaction, grant.practiceId, link);
}

/** Refuses a link that is wrong, used, expired or withdrawn. It only reads. */
export async function openLink(transaction: Transaction, code: string) {
  const link = await requireOpenLink(code, transaction);
  return { link, accept: await invitationIn(transaction, link) };
}

export async function checkLink(code: string): Promise<Link> {
  const { link } = await db.runTransaction((reads) => openLink(reads, code), { readOnly: true });
  return link;
}
