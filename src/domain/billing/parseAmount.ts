import type { AmountErrorCode } from '../errors/billing';
import { CURRENCIES, decimalsOf, MAX_AMOUNT_MINOR } from './money';
import { shortSignOf } from './shortSigns';

type ParsedAmount = { minor: number } | { fault: AmountErrorCode };

const LONGEST = 60;
const GROUPED = /^[1-9]\d{0,2}([., ])(?:\d{3}\1)*\d{3}$/;
const GROUPED_IN_LAKHS = /^[1-9]\d?(?:,\d{2})+,\d{3}$/;

const marksByCurrency = new Map<string, string[]>();
const bare = (mark: string) => mark.replace(/[\s\d.,()+-]/g, '').toUpperCase();

/** What people write beside an amount: EUR, €, euro or euros. */
function marksOf(currency: string): string[] {
  const known = marksByCurrency.get(currency);
  if (known) return known;
  const sign = shortSignOf(currency);
  const word = CURRENCIES.get(currency)?.name.split(' ').at(-1) ?? currency;
  const marks = [
    currency,
    new Intl.NumberFormat('en', { style: 'currency', currency }).format(0),
    sign,
    currency.slice(0, 2) + sign,
    word,
    `${word}s`,
  ];
  marksByCurrency.set(currency, marks.map(bare));
  return marksOf(currency);
}

export const isMarkOf = (mark: string, currency: string) => marksOf(currency).includes(bare(mark));

export const namesCurrency = (mark: string) => CURRENCIES.has(bare(mark)) || /[$£¥₠-₿]/.test(mark);

/** Parts `-€1 200,50` into its sign, its currency mark and its digits with their separators. */
export function splitAmount(typed: string) {
  if (typed.length > LONGEST) return null;
  const text = typed
    .normalize('NFKC')
    .replace(/[−–—]/g, '-')
    .replace(/[\s'’]+/g, ' ')
    // "40,–" is a round forty, and the full stop of "kr. 40" is not a decimal point.
    .replace(/(\d)[.,]-+(?=\D*$)/, '$1')
    .replace(/([a-z])\. /i, '$1 ');
  const [, before, digits, after] = /^([^\d.,]*)([.,]?\d(?:[\d., ]*\d)?)(\D*)$/.exec(text) ?? [];
  if (digits === undefined || /[a-z]\.\d/i.test(text)) return null;
  const around = `${before}${after}`;
  const sign = around.replace(/[^()+-]/g, '');
  if (!['', '+', '-', '()'].includes(sign)) return null;
  return { negative: sign === '-' || sign === '()', mark: bare(around), digits };
}

const isWhole = (digits: string) =>
  /^\d*$/.test(digits) || GROUPED.test(digits) || GROUPED_IN_LAKHS.test(digits);

/** In `1,200` the mark may start the decimals or part the thousands. */
function readLoneMark(digits: string, decimals: number) {
  if (decimals === 0) return 'thousands';
  return decimals >= 3 && digits.includes('.') ? 'decimals' : 'either';
}

function toMinor(digits: string, decimals: number): ParsedAmount {
  const loneMark = /^[1-9]\d{0,2}[.,]\d{3}$/.test(digits) && readLoneMark(digits, decimals);
  if (loneMark === 'either') return { fault: 'amountAmbiguous' };
  const hasDecimals = loneMark === 'decimals' || !isWhole(digits);
  const point = hasDecimals ? digits.search(/[.,]\d+$/) : digits.length;
  const [whole, fraction] = [digits.slice(0, point), digits.slice(point + 1)];
  if (point < 0 || !isWhole(whole) || (hasDecimals && whole.includes(digits.charAt(point)))) {
    return { fault: 'amountInvalid' };
  }
  if (/[1-9]/.test(fraction.slice(decimals))) return { fault: 'amountTooPrecise' };
  const minorDigits = fraction.slice(0, decimals).padEnd(decimals, '0');
  const minor = Number(whole.replace(/\D/g, '') + minorDigits);
  return minor > MAX_AMOUNT_MINOR ? { fault: 'amountTooLarge' } : { minor };
}

/** Reads an amount as people type it. It never rounds, and never guesses between two readings. */
export function parseAmount(typed: string, currency: string): ParsedAmount {
  const parts = splitAmount(typed);
  if (!parts) return { fault: 'amountInvalid' };
  if (parts.mark && !isMarkOf(parts.mark, currency)) {
    return { fault: namesCurrency(parts.mark) ? 'amountOtherCurrency' : 'amountInvalid' };
  }
  const amount = toMinor(parts.digits, decimalsOf(currency));
  return 'minor' in amount && parts.negative ? { minor: 0 - amount.minor } : amount;
}
