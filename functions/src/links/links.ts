import { randomBytes } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import { LINK_PATH, type LinkPurpose } from '@/domain/accounts/links';
import { AppError } from '@/domain/errors';
import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { db } from '../lib/admin';
import { deleteAll } from '../lib/bulk';
import { findRow } from '../lib/documents';
import { sha256 } from '../lib/sha256';
import { spend } from '../lib/throttle';
import { appLink, trySendMail } from '../mail/send';
import { linkMail } from './linkMail';
import { linkSchema, type Link, type LinkRequest } from './storedLink';

const LIFETIME_MS: Record<LinkPurpose, number> = {
  signIn: 15 * MINUTE_MS,
  reset: 15 * MINUTE_MS,
  confirm: DAY_MS,
  contact: 7 * DAY_MS,
  team: 7 * DAY_MS,
};

/** Until then an old link can still say that it expired, rather than that it is wrong. */
const REMEMBERED_MS = 30 * DAY_MS;

const PER_ADDRESS = { action: 'linkTo', most: 5, minutes: 15 };
const PER_PRACTICE = { action: 'invitationFrom', most: 200, minutes: 24 * 60 };

const linkPath = (code: string) => `emailLinks/${sha256(code)}`;

/** Mails a single-use link. Only its hash is kept, so the database holds no way in. */
export async function sendLink(request: LinkRequest): Promise<Link> {
  const { email, grant } = request;
  const inviter = 'practiceId' in grant ? grant.practiceId : null;
  if (inviter) await spend(PER_PRACTICE, inviter);
  // Counted for each sender, so that invitations cannot use up someone's own sign-in links.
  const { refund } = await spend(PER_ADDRESS, `${email} ${inviter}`);

  const code = randomBytes(16).toString('hex');
  const sentAt = new Date();
  const expiresAt = new Date(sentAt.getTime() + LIFETIME_MS[grant.purpose]);
  const forgetAt = new Date(expiresAt.getTime() + REMEMBERED_MS);
  const link: Link = { ...request, sentAt, expiresAt, forgetAt, used: false };
  await db.doc(linkPath(code)).create(link);

  if (await trySendMail(linkMail(request, appLink(`${LINK_PATH}/${code}`)))) return link;
  await refund();
  throw new AppError('mailFailed');
}

export async function requireOpenLink(code: string, within?: Transaction): Promise<Link> {
  const link = await findRow(linkSchema, linkPath(code), within);
  if (!link) throw new AppError('linkInvalid');
  if (link.used) throw new AppError('linkUsed');
  if (link.expiresAt > new Date()) return link;
  throw new AppError(link.invitedBy ? 'invitationExpired' : 'linkExpired');
}

export function markLinkUsed(transaction: Transaction, code: string): void {
  transaction.update(db.doc(linkPath(code)), { used: true });
}

export const forgetLinksTo = (email: string) =>
  deleteAll(db.collection('emailLinks').where('email', '==', email));
