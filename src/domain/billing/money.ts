import { data as isoCurrencies } from 'currency-codes';
import * as z from 'zod';
import { failsWith } from '../fields';

/** Keeps a rate times a day's minutes within the integers that a number holds exactly. */
export const MAX_AMOUNT_MINOR = 100_000_000_000;

/** ISO 4217 also lists metals and test codes, under countries that it names "ZZ…". */
export const CURRENCIES = new Map(
  isoCurrencies
    .filter(({ countries }) => !countries.some((country) => /^zz/i.test(country)))
    .map(({ code, currency, digits }) => [code, { name: currency, digits }]),
);

export const currencyCode = z
  .string(failsWith('currencyUnknown'))
  .refine((code) => CURRENCIES.has(code), failsWith('currencyUnknown'));

export const signedAmount = z
  .int(failsWith('amountInvalid'))
  .refine((minor) => Math.abs(minor) <= MAX_AMOUNT_MINOR, failsWith('amountTooLarge'));
export const rateAmount = signedAmount.min(0, failsWith('amountNegative'));
export const positiveAmount = rateAmount.min(1, failsWith('amountZero'));

export const decimalsOf = (currency: string) => CURRENCIES.get(currency)?.digits ?? 2;

/** `1200.50`, for a form or a spreadsheet. */
export function plainAmount(minor: number, currency: string): string {
  const decimals = decimalsOf(currency);
  return (minor / 10 ** decimals).toFixed(decimals);
}

const formats = new Map<string, Intl.NumberFormat>();

export function formatMoney(minor: number, currency: string, locale = 'en-GB'): string {
  const decimals = decimalsOf(currency);
  const key = `${locale} ${currency}`;
  const format =
    formats.get(key) ??
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
  formats.set(key, format);
  // Negating a zero gives -0, which would be written with a sign.
  return format.format(minor === 0 ? 0 : minor / 10 ** decimals);
}
