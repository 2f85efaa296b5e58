import { Linking } from 'react-native';
import type { PlanStatus } from '@/domain/organisation/practice';
import { practiceById } from '../api/session.api';
import type { Backend } from '../firebase/backend';

export interface PlanBilling {
  /** Null while the organisation has never had the plan. */
  getPlanStatus(orgId: string): Promise<PlanStatus | null>;
  startPurchase(orgId: string): Promise<void>;
  manage(orgId: string): Promise<void>;
}

/** Opens the operator's own pages, which report back through the plan webhook. */
export function createPlanBilling({ database, settings }: Backend): PlanBilling {
  async function openFor(orgId: string, address: string) {
    const url = new URL(address);
    url.searchParams.set('organisation', orgId);
    await Linking.openURL(url.href);
  }
  return {
    async getPlanStatus(orgId) {
      const practice = await database.get(practiceById(orgId));
      return practice?.plan === 'organisation' ? practice.planStatus : null;
    },
    startPurchase: (orgId) => openFor(orgId, settings.planCheckoutUrl),
    manage: (orgId) => openFor(orgId, settings.planPortalUrl),
  };
}
