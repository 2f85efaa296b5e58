import { randomUUID } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import type { Profile } from '@/domain/accounts/profile';
import {
  practicePath,
  teamMemberPath,
  type Practice,
  type TeamMember,
} from '@/domain/organisation/practice';
import { db } from '../lib/admin';
import type { Stored } from '../lib/documents';

type Tutor = Pick<Profile, 'id' | 'displayName' | 'email' | 'timezone'>;

export function addToTeam(
  transaction: Transaction,
  practiceId: string,
  { id, displayName, email }: Tutor,
  role: TeamMember['role'],
): void {
  const member: Stored<TeamMember> = { role, displayName, email, defaultPackageId: null };
  transaction.create(db.doc(teamMemberPath(practiceId, id)), member);
}

/** Gives a tutor a private practice, and returns its id. */
export function openPractice(transaction: Transaction, tutor: Tutor): string {
  const practiceId = randomUUID();
  const practice: Stored<Practice> = {
    name: tutor.displayName,
    isCentre: false,
    plan: 'free',
    planStatus: 'active',
    timezone: tutor.timezone,
    createdAt: new Date(),
  };
  transaction.create(db.doc(practicePath(practiceId)), practice);
  addToTeam(transaction, practiceId, tutor, 'admin');
  return practiceId;
}
