import * as contracts from '@/domain/accounts/contracts';
import { implement } from '../lib/implement';
import { addressOf, spend } from '../lib/throttle';
import { SENDS_MAIL } from '../mail/send';
import { sendLink } from '../links/links';

/** Roomy, since a whole school can share one network address. */
const PER_NETWORK = { action: 'linkFrom', most: 120, minutes: 15 };

export const requestLink = implement(
  contracts.requestLink,
  async ({ purpose, email, suggested }, _caller, request) => {
    await spend(PER_NETWORK, addressOf(request));
    await sendLink({ email, grant: { purpose }, invitedBy: null, suggested });
  },
  SENDS_MAIL,
);
