import { profilePath } from '@/domain/accounts/profile';
import { auth, db } from '../lib/admin';

export async function eraseAccount(uid: string): Promise<void> {
  await db.doc(profilePath(uid)).delete();
  await auth.deleteUser(uid);
}
