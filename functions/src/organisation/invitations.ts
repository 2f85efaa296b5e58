import type { Transaction } from 'firebase-admin/firestore';
import { teamInvitationSchema, teamInvitationsPath } from '@/domain/accounts/links';
import type { Profile } from '@/domain/accounts/profile';
import { AppError } from '@/domain/errors';
import type { Practice } from '@/domain/organisation/practice';
import { db } from '../lib/admin';
import { findRow } from '../lib/documents';
import { sha256 } from '../lib/sha256';
import { joinTeam } from './joinTeam';
import { sendLink } from '../links/links';
import type { Link } from '../links/storedLink';

const invitationPath = (practiceId: string, email: string) =>
  `${teamInvitationsPath(practiceId)}/${sha256(email)}`;

/** Replaces any earlier invitation to the same address. */
export async function sendTeamInvitation(centre: Practice, email: string): Promise<void> {
  const { sentAt, expiresAt } = await sendLink({
    email,
    grant: { purpose: 'team', practiceId: centre.id },
    invitedBy: centre.name,
    suggested: { role: 'teacher' },
  });
  await db.doc(invitationPath(centre.id, email)).set({ email, sentAt, expiresAt });
}

export async function withdrawTeamInvitation(practiceId: string, email: string): Promise<void> {
  await db.doc(invitationPath(practiceId, email)).delete();
}

/** Checks that the invitation still stands, and returns the way to accept it. */
export async function openTeamInvitation(transaction: Transaction, practiceId: string, link: Link) {
  const path = invitationPath(practiceId, link.email);
  const invitation = await findRow(teamInvitationSchema, path, transaction);
  if (invitation?.sentAt.getTime() !== link.sentAt.getTime()) {
    throw new AppError('invitationWithdrawn');
  }
  return async (profile: Profile) => {
    await joinTeam(transaction, practiceId, profile);
    transaction.delete(db.doc(path));
  };
}
