import type { Profile } from '@/domain/accounts/profile';
import type { Practice, TeamMember } from '@/domain/organisation/practice';

/** A profile's `role` and `orgId` describe the practice that its owner is working in. */
export const workingIn = (
  { id, isCentre }: Pick<Practice, 'id' | 'isCentre'>,
  teamRole: TeamMember['role'],
): Pick<Profile, 'practiceId' | 'orgId' | 'role'> => ({
  practiceId: id,
  orgId: isCentre ? id : null,
  role: isCentre ? teamRole : 'teacher',
});
