import * as contracts from '@/domain/accounts/contracts';
import {
  chosenRoleOf,
  profilePath,
  type ChosenRole,
  type ProfileChoices,
} from '@/domain/accounts/profile';
import { AppError } from '@/domain/errors';
import { auth, db } from '../lib/admin';
import { runWithFollowUps } from '../lib/followUps';
import { implement } from '../lib/implement';
import { requireProfile } from '../lib/rows';
import { eraseAccount } from './eraseAccount';
import { checkLink, openLink } from './grants';
import { markLinkUsed } from '../links/links';
import { findLogin, reclaimLogin, type Login } from './logins';
import { ensureProfile } from './profiles';
import type { Link } from '../links/storedLink';

function assertRoleFits({ invitedBy, suggested }: Link, actual: ChosenRole) {
  if (invitedBy && suggested.role && suggested.role !== actual) {
    throw new AppError('invitationForOtherRole', { invited: suggested.role, actual });
  }
}

/** An unconfirmed login is replaced, so that nothing held by its maker opens the new account. */
async function startAfresh(link: Link, previous: Login | null, choices?: ProfileChoices) {
  if (!choices) throw new AppError('required');
  assertRoleFits(link, choices.role);
  if (previous && !previous.confirmed) await eraseAccount(previous.uid);
  const owner = { email: link.email, emailVerified: true };
  const { uid } = previous?.confirmed ? previous : await auth.createUser(owner);
  await ensureProfile({ ...owner, uid }, choices);
  return { uid, offerPassword: link.grant.purpose !== 'signIn' };
}

async function carryOn(link: Link, { uid, confirmed }: Login, callerUid?: string) {
  const reclaimed = !confirmed && callerUid !== uid;
  if (reclaimed) await reclaimLogin(uid);
  if (!confirmed) await auth.updateUser(uid, { emailVerified: true });
  return { uid, offerPassword: reclaimed || link.grant.purpose === 'reset' };
}

/** Of two taps at once, only one gets past this. */
const consume = (code: string, uid: string) =>
  runWithFollowUps(async (transaction) => {
    const { accept } = await openLink(transaction, code);
    await accept?.(await requireProfile(uid, transaction));
    markLinkUsed(transaction, code);
    transaction.update(db.doc(profilePath(uid)), { emailConfirmed: true });
  });

export const redeemLink = implement(
  contracts.redeemLink,
  async ({ code, newProfile, disown }, caller) => {
    const link = await checkLink(code);
    const login = await findLogin(link.email);
    const kept = disown && !login?.confirmed ? null : login?.profile;
    if (kept) assertRoleFits(link, chosenRoleOf(kept));

    const { uid, offerPassword } = await (login && kept
      ? carryOn(link, login, caller?.uid)
      : startAfresh(link, login, newProfile));
    await consume(code, uid);
    return { token: await auth.createCustomToken(uid), offerPassword };
  },
);
