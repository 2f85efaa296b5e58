import type { Loadable } from '@/components';
import { seesTeam } from '@/domain/organisation/staff';
import type { RecordScope } from '@/services/api/billing.api';
import { useLiveList } from '@/services/api/hooks';
import { familyContacts } from '@/services/api/people.api';
import { useAccount } from '@/state/session';

/** The queries that between them cover every record that the viewer may read. */
export function useRecordScopes(): Loadable<RecordScope[]> {
  const { uid, staff, profile, emailVerified } = useAccount();
  const isParent = profile.role === 'parent' && emailVerified;
  const { data: family, error, refetch } = useLiveList(isParent ? familyContacts(uid) : null);

  if (staff) {
    const teacherId = seesTeam(staff) ? undefined : staff.member.id;
    return { data: [{ practiceId: staff.practice.id, teacherId }], error, refetch };
  }
  const payers = isParent ? family : [];
  return {
    data: payers?.map(({ id, practiceId }) => ({ practiceId, payerId: id })),
    error,
    refetch,
  };
}
