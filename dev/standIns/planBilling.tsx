import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import { create } from 'zustand';
import { Menu } from '@/components';
import type { PlanStatus } from '@/domain/organisation/practice';
import type { PlanBilling } from '@/services/plan';
import { showError } from '@/state/toast';
import { host } from '../host';

/** The signing code is the server's, so it stays out of the app's first download. */
const report = async (orgId: string, status: PlanStatus) =>
  (await import('./planEvents')).sendPlanEvent(host, orgId, status);

const usePortal = create<{ orgId: string | null }>(() => ({ orgId: null }));

/** Stands in for the operator's checkout and portal, and reports through the real webhook. */
export const createFakePlanBilling = (real: PlanBilling): PlanBilling => ({
  getPlanStatus: real.getPlanStatus,
  startPurchase: (orgId) => report(orgId, 'active'),
  manage: async (orgId) => usePortal.setState({ orgId }),
});

const OUTCOMES = [
  { status: 'active', label: 'Pay the invoice', icon: CircleCheck },
  { status: 'past_due', label: 'Miss a payment', icon: Clock },
  { status: 'cancelled', label: 'Cancel the plan', icon: CircleX },
] as const;

export function FakePlanPortal() {
  const { orgId } = usePortal();
  if (!orgId) return null;
  return (
    <Menu
      title="Test billing portal"
      onClose={() => usePortal.setState({ orgId: null })}
      items={OUTCOMES.map(({ status, ...item }) => ({
        ...item,
        onPress: () => report(orgId, status).catch(showError),
      }))}
    />
  );
}
