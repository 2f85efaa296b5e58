import type { Entry } from '@/domain/billing/ledger';
import { i18n } from '@/services/i18n';
import { dateFormatsIn } from '@/services/i18n/dates';
import { money } from '@/services/i18n/money';

/** The ledger's days and months are already cut in the practice's zone, so no zone moves them. */
export const ledgerDate = (date: string, style: 'date' | 'month' | 'shortMonth' = 'date') =>
  dateFormatsIn('UTC')[style](new Date(date));

export const entryLabel = ({ reason, kind }: Entry) => i18n.t(`billing:entry.${reason ?? kind}`);

/** One sum for each currency, never added together. A `sign` of -1 writes debts as amounts. */
export function sumsOf(
  amounts: readonly { amountMinor: number; currency: string }[],
  sign = 1,
): string[] {
  const sums = new Map<string, number>();
  for (const { amountMinor, currency } of amounts) {
    sums.set(currency, (sums.get(currency) ?? 0) + sign * amountMinor);
  }
  return [...sums].map(([currency, minor]) => money(minor, currency));
}
