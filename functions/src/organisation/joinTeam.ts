import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { profilePath, type Profile } from '@/domain/accounts/profile';
import { AppError } from '@/domain/errors';
import { hasActivePlan } from '@/domain/organisation/practice';
import { db } from '../lib/admin';
import { requirePractice } from '../lib/rows';
import { addToTeam } from './openPractice';
import { workingIn } from './workplace';

/** Accepts an invitation to a centre. The teacher keeps their own practice beside it. */
export async function joinTeam(transaction: Transaction, practiceId: string, profile: Profile) {
  if (!profile.practiceId) throw new AppError('teamNeedsTeacherAccount');
  if (profile.practiceIds.includes(practiceId)) return;
  const centre = await requirePractice(practiceId, transaction);
  if (!hasActivePlan(centre)) throw new AppError('planInactive');

  addToTeam(transaction, practiceId, profile, 'teacher');
  transaction.update(db.doc(profilePath(profile.id)), {
    ...workingIn(centre, 'teacher'),
    practiceIds: FieldValue.arrayUnion(practiceId),
  });
}
