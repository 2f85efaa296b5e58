import { profileSchema } from '@/domain/accounts/profile';
import { practiceSchema, teamMemberSchema } from '@/domain/organisation/practice';

export const profileOf = (uid: string) => ({ document: `profiles/${uid}`, schema: profileSchema });

export const practiceById = (practiceId: string) => ({
  document: `organisations/${practiceId}`,
  schema: practiceSchema,
});

export const teamMemberOf = (practiceId: string, uid: string) => ({
  document: `organisations/${practiceId}/team/${uid}`,
  schema: teamMemberSchema,
});

export const teamOf = (practiceId: string) =>
  ({
    collection: `organisations/${practiceId}/team`,
    schema: teamMemberSchema,
    orderBy: [['displayName', 'asc']],
  }) as const;
