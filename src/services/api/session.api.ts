import { profilePath, profileSchema } from '@/domain/accounts/profile';
import {
  practicePath,
  practiceSchema,
  teamMemberPath,
  teamMemberSchema,
  teamPath,
} from '@/domain/organisation/practice';

export const profileOf = (uid: string) => ({ document: profilePath(uid), schema: profileSchema });

export const practiceById = (practiceId: string) => ({
  document: practicePath(practiceId),
  schema: practiceSchema,
});

export const teamMemberOf = (practiceId: string, uid: string) => ({
  document: teamMemberPath(practiceId, uid),
  schema: teamMemberSchema,
});

export const teamOf = (practiceId: string) =>
  ({
    collection: teamPath(practiceId),
    schema: teamMemberSchema,
    orderBy: [['displayName', 'asc']],
  }) as const;
