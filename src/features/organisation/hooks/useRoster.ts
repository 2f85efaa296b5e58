import { allOf } from '@/components';
import { useLiveList } from '@/services/api/hooks';
import { teamInvitationsOf } from '@/services/api/people.api';
import { teamOf } from '@/services/api/session.api';
import { useStaff } from '@/state/session';

export function useRoster() {
  const { id } = useStaff().practice;
  return allOf({
    members: useLiveList(teamOf(id)),
    invitations: useLiveList(teamInvitationsOf(id)),
  });
}
