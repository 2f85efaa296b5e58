import * as contracts from '@/domain/accounts/contracts';
import { implement } from '../lib/implement';
import { ensureProfile } from './profiles';

export const createProfile = implement(contracts.createProfile, (choices, caller) =>
  ensureProfile(caller, choices),
);
