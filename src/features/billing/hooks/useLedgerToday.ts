import { useNow } from '@/components/useNow';
import { dateOf } from '@/domain/time';
import { useDateFormats, useOptionalStaff } from '@/state/session';

/** Today as the ledger counts it: in the practice's zone, or for a family in their own. */
export function useLedgerToday(): string {
  const { timeZone } = useDateFormats();
  return dateOf(useNow(), useOptionalStaff()?.practice.timezone ?? timeZone);
}
