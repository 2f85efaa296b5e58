import type { Loadable } from '@/components';
import type { Choice } from '@/design-system';
import { rateOf, type RatePackage } from '@/domain/billing/ratePackage';
import { packagesOf } from '@/services/api/billing.api';
import { useLiveList } from '@/services/api/hooks';
import { describeRate, deviceCurrency } from '@/services/i18n/money';
import { useStaff } from '@/state/session';

const byName = (one: RatePackage, other: RatePackage) => one.name.localeCompare(other.name);

/** The practice's packages by name, deactivated ones included. */
export function usePackages(): Loadable<RatePackage[]> {
  const { data, error, refetch } = useLiveList(packagesOf(useStaff().practice.id));
  return { data: data && [...data].sort(byName), error, refetch };
}

/** The packages on offer, and a deactivated one for as long as it is the one `held`. */
export function usePackageChoices(held: string | null): Choice[] {
  return (usePackages().data ?? [])
    .filter(({ id, active }) => active || id === held)
    .map((offer) => ({
      value: offer.id,
      label: offer.name,
      description: describeRate(rateOf(offer)),
    }));
}

/** What a new amount is probably in: the currency of the practice's packages, else the device's. */
export function useUsualCurrency(): Loadable<string> {
  const { defaultPackageId } = useStaff().member;
  const { data: packages, error, refetch } = usePackages();
  const usual =
    packages?.find(({ id }) => id === defaultPackageId) ??
    packages?.find(({ active }) => active) ??
    packages?.[0];
  return { data: packages && (usual?.currency ?? deviceCurrency()), error, refetch };
}
