import * as contracts from '@/domain/accounts/contracts';
import type { Profile } from '@/domain/accounts/profile';
import { db } from '../lib/admin';
import type { Stored } from '../lib/documents';
import { implement } from '../lib/implement';
import { openPractice } from '../organisation/openPractice';

/** The role is chosen once: calling this again changes nothing. */
export const createProfile = implement(contracts.createProfile, (choices, { uid, email }) =>
  db.runTransaction(async (transaction) => {
    const reference = db.doc(`profiles/${uid}`);
    if ((await transaction.get(reference)).exists) return;
    const practiceId =
      choices.role === 'teacher' ? openPractice(transaction, { ...choices, id: uid, email }) : null;
    const profile: Stored<Profile> = {
      ...choices,
      email,
      orgId: null,
      parentId: null,
      practiceId,
      practiceIds: practiceId ? [practiceId] : [],
      reminders: false,
    };
    transaction.create(reference, profile);
  }),
);
