import type { Transaction } from 'firebase-admin/firestore';
import { mayPostFor } from '@/domain/billing/access';
import { requireContact } from '../lib/rows';
import { assertManagesTeam, requireStaff } from '../lib/staff';

/** The payer, for a caller who may post to their ledger. */
export async function requireAccount(uid: string, accountId: string, within?: Transaction) {
  const payer = await requireContact(accountId, within);
  const staff = await requireStaff(uid, payer.practiceId, within);
  if (!mayPostFor(staff, payer)) assertManagesTeam(staff);
  return { payer, staff };
}
