import * as contracts from '@/domain/accounts/contracts';
import { implement } from '../lib/implement';
import { checkLink } from './grants';
import { findLogin, type Login } from './logins';

function standingOf(login: Login | null): contracts.LinkPreview['account'] {
  if (!login?.profile) return 'none';
  return login.confirmed ? 'confirmed' : 'unconfirmed';
}

/** Only the owner of an address has its code, so they may learn whether it has an account. */
export const previewLink = implement(contracts.previewLink, async ({ code }) => {
  const { grant, email, invitedBy, suggested } = await checkLink(code);
  const account = standingOf(await findLogin(email));
  return { purpose: grant.purpose, email, invitedBy, suggested, account };
});
