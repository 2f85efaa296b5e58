import type { Transaction } from 'firebase-admin/firestore';
import { AppError } from '@/domain/errors';
import { teamPath } from '@/domain/organisation/practice';
import { db } from './admin';

export async function adminsOf(practiceId: string, within: Transaction): Promise<string[]> {
  const admins = await within.get(db.collection(teamPath(practiceId)).where('role', '==', 'admin'));
  return admins.docs.map(({ id }) => id);
}

/** Read in the transaction, so that two admins cannot both step down at once. */
export async function assertAnotherAdmin(within: Transaction, practiceId: string, uid: string) {
  const admins = await adminsOf(practiceId, within);
  if (!admins.some((id) => id !== uid)) throw new AppError('lastAdmin');
}
