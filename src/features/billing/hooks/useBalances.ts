import type { Loadable } from '@/components';
import { mayPostFor, seesWholeLedger } from '@/domain/billing/access';
import type { Balance } from '@/domain/billing/ledger';
import { isAdmin } from '@/domain/organisation/staff';
import type { Contact } from '@/domain/people/contact';
import { balancesIn, balancesOf, type Payer } from '@/services/api/billing.api';
import { useLiveList, useLiveLists } from '@/services/api/hooks';
import { useOptionalStaff, useSession } from '@/state/session';

/** Balances are for parents and admins: not for students, nor for a centre's teachers. */
export function useSeesBalances(): boolean {
  const session = useSession();
  if (session.status !== 'account') return false;
  return session.staff ? isAdmin(session.staff) : session.profile.role === 'parent';
}

export function useMayPostFor(payer: Contact | null | undefined): boolean {
  const staff = useOptionalStaff();
  return Boolean(staff && payer?.practiceId === staff.practice.id && mayPostFor(staff, payer));
}

/**
 * One payer's balance in each currency, or null for a viewer who sees no balances. The rows of a
 * long list say `amongMany`, and share one query.
 */
export function useBalancesOf(
  payer: Payer,
  { amongMany = false } = {},
): Loadable<Balance[]> | null {
  const staff = useOptionalStaff();
  const allowed = useSeesBalances();
  const shared = amongMany && staff !== null && seesWholeLedger(staff);
  const source = shared ? balancesIn(payer.practiceId) : balancesOf(payer);
  const { data, error, refetch } = useLiveList(allowed ? source : null);
  if (!allowed) return null;
  return { data: data?.filter(({ accountId }) => accountId === payer.id), error, refetch };
}

/** The balances of all these contacts. A student keeps theirs after a parent is linked. */
export function useBalancesOfAll(contacts: readonly Contact[]): Loadable<Balance[]> {
  const staff = useOptionalStaff();
  return useLiveLists(
    staff && seesWholeLedger(staff) ? [balancesIn(staff.practice.id)] : contacts.map(balancesOf),
  );
}
