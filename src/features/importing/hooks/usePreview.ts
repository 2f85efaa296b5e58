import { useMemo, useState } from 'react';
import { allOf } from '@/components';
import { useContacts } from '@/components/useContacts';
import { previewOf } from '@/domain/importing/preview';
import type { Assumptions } from '@/domain/importing/readRow';
import type { Sheet } from '@/domain/importing/sheet';
import { mayChange } from '@/domain/organisation/staff';
import { useUsualCurrency } from '@/features/billing';
import { useStaff } from '@/state/session';

/** Follows the practice's contacts, so rows turn to "already here" once they are imported. */
export function usePreview(sheet: Sheet | undefined) {
  const staff = useStaff();
  const { data, ...status } = allOf({ contacts: useContacts(), currency: useUsualCurrency() });
  const { contacts, currency } = data ?? {};
  const [chosen, assume] = useState<Assumptions>();

  const result = useMemo(() => {
    if (!sheet || !contacts || !currency) return undefined;
    const assumed = chosen ?? { currency, basis: 'hourly' };
    const own = contacts.filter(({ teacherIds }) => mayChange(staff, teacherIds));
    return { assumed, preview: previewOf(sheet, assumed, own) };
  }, [sheet, contacts, currency, chosen, staff]);

  return { query: { ...status, data: result }, assume };
}
