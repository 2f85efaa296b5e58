import { getLocales } from 'expo-localization';
import { CURRENCIES, formatMoney } from '@/domain/billing/money';
import type { Rate } from '@/domain/billing/ratePackage';
import { deviceLocale } from '../device/locale';
import { i18n } from '.';

/** €1,200.50, as the device's region writes it. */
export const money = (minor: number, currency: string) =>
  formatMoney(minor, currency, deviceLocale());

export function deviceCurrency(): string {
  const local = getLocales()[0]?.currencyCode ?? '';
  return CURRENCIES.has(local) ? local : 'EUR';
}

/** +€40.00 or −€30.00 */
export function signedMoney(minor: number, currency: string): string {
  const sign = minor === 0 ? '' : minor > 0 ? '+' : '−';
  return sign + money(Math.abs(minor), currency);
}

/** €40.00 an hour */
export const describeRate = ({ basis, rateMinor, currency }: Rate) =>
  i18n.t(`billing:rate.${basis}`, { amount: money(rateMinor, currency) });

/** €30.00 owed, or €30.00 in credit. */
export function describeBalance(minor: number, currency: string): string {
  const amount = money(Math.abs(minor), currency);
  if (minor === 0) return amount;
  return i18n.t(minor < 0 ? 'billing:standing.owed' : 'billing:standing.credit', { amount });
}
