import { formatMoney } from '@/domain/billing/money';

const LOCALE = 'en-GB';
const DAY = { weekday: 'long', day: 'numeric', month: 'long' } as const;
const TIME = { hour: '2-digit', minute: '2-digit', timeZoneName: 'short' } as const;

/** Tuesday 9 March */
export const writeDay = (moment: Date, timeZone: string) =>
  moment.toLocaleString(LOCALE, { ...DAY, timeZone });

/** Tuesday 9 March at 18:00 CET */
export const writeMoment = (moment: Date, timeZone: string) =>
  moment.toLocaleString(LOCALE, { ...DAY, ...TIME, timeZone });

/** Ada, Leo and Mia */
export const writeNames = (people: readonly { name: string }[]) =>
  new Intl.ListFormat(LOCALE).format(people.map(({ name }) => name));

/** €30.00 owed */
export function writeBalance(minor: number, currency: string): string {
  const amount = formatMoney(Math.abs(minor), currency);
  return minor === 0 ? amount : `${amount} ${minor < 0 ? 'owed' : 'in credit'}`;
}
