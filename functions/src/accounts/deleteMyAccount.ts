import * as contracts from '@/domain/accounts/contracts';
import { AppError } from '@/domain/errors';
import { implement } from '../lib/implement';
import { eraseAccount } from './eraseAccount';
import { forgetLinksTo } from '../links/links';

export const deleteMyAccount = implement(
  contracts.deleteMyAccount,
  async ({ email }, caller) => {
    if (email !== caller.email) throw new AppError('notYourAddress');
    await eraseAccount(caller.uid);
    await forgetLinksTo(email);
  },
  { timeoutSeconds: 540 },
);
