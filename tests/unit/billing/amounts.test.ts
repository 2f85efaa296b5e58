import fc from 'fast-check';
import { CURRENCIES, formatMoney, MAX_AMOUNT_MINOR, plainAmount } from '@/domain/billing/money';
import { parseAmount } from '@/domain/billing/parseAmount';

test.each([
  ['40', 'EUR', 4000],
  ['40,50', 'EUR', 4050],
  ['40.5', 'EUR', 4050],
  ['40.', 'EUR', 4000],
  ['.5', 'EUR', 50],
  ['0,500', 'EUR', 50],
  ['1 200.50', 'EUR', 120_050],
  ['1\u202f200,50\u00a0€', 'EUR', 120_050],
  ['1.200,50', 'EUR', 120_050],
  ['1,200.50', 'EUR', 120_050],
  ['1,200,000', 'EUR', 120_000_000],
  ['1 200', 'EUR', 120_000],
  ['€40', 'EUR', 4000],
  [' 40 eur ', 'EUR', 4000],
  ['40 euros', 'EUR', 4000],
  ['40,–', 'EUR', 4000],
  ['-€40', 'EUR', -4000],
  ['€ −40', 'EUR', -4000],
  ['(40.00)', 'EUR', -4000],
  ['CHF 1’200.50', 'CHF', 120_050],
  ['US$40', 'USD', 4000],
  ['$40', 'AUD', 4000],
  ['kr. 40', 'DKK', 4000],
  ['₹1,20,000', 'INR', 12_000_000],
  ['3,500', 'JPY', 3500],
  ['３５００', 'JPY', 3500],
  ['3500.00', 'JPY', 3500],
  ['12.345', 'KWD', 12_345],
])('%s in %s is %d', (typed, currency, minor) => {
  expect(parseAmount(typed, currency)).toEqual({ minor });
});

test.each([
  ['1,200', 'EUR', 'amountAmbiguous'],
  ['40.500', 'EUR', 'amountAmbiguous'],
  ['1,200', 'KWD', 'amountAmbiguous'],
  ['40.5055', 'EUR', 'amountTooPrecise'],
  ['1234.567', 'EUR', 'amountTooPrecise'],
  ['40.5', 'JPY', 'amountTooPrecise'],
  ['$40', 'EUR', 'amountOtherCurrency'],
  ['40 GBP', 'EUR', 'amountOtherCurrency'],
  ['99999999999', 'EUR', 'amountTooLarge'],
  ...['', 'forty', '40k', '1e3', '40 50', '1.2.3', '1,200,50', '4O', '40-50', '--4', '40€50'].map(
    (typed) => [typed, 'EUR', 'amountInvalid'],
  ),
  ['kr.40', 'DKK', 'amountInvalid'],
  ['40,-50', 'EUR', 'amountInvalid'],
  ['40.--5', 'EUR', 'amountInvalid'],
])('%s in %s is queried as %s', (typed, currency, fault) => {
  expect(parseAmount(typed, currency)).toEqual({ fault });
});

test('each currency is written with its own number of decimals', () => {
  expect(formatMoney(3000, 'EUR')).toBe('€30.00');
  expect(formatMoney(2917, 'JPY')).toBe('JP¥2,917');
  expect(formatMoney(18_518, 'KWD')).toBe('KWD\u00a018.518');
  expect(formatMoney(-0, 'EUR')).toBe('€0.00');
  expect(CURRENCIES.has('XAU')).toBe(false);
});

const anyCurrency = fc.constantFrom(...CURRENCIES.keys());
const anyAmount = fc.oneof(fc.nat(2_000_000), fc.integer({ min: 0, max: MAX_AMOUNT_MINOR }));

test('whatever the app writes, it reads back', () => {
  fc.assert(
    fc.property(anyAmount, anyCurrency, (minor, currency) => {
      expect(parseAmount(plainAmount(minor, currency), currency)).toEqual({ minor });
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('an amount written in any region’s way is read right or queried, never misread', () => {
  const locales = fc.constantFrom('en-GB', 'en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'es-ES');
  fc.assert(
    fc.property(anyAmount, anyCurrency, locales, (minor, currency, locale) => {
      const read = parseAmount(formatMoney(minor, currency, locale), currency);
      if (currency === 'EUR' || 'minor' in read) expect(read).toEqual({ minor });
    }),
    { seed: 2, numRuns: 2000 },
  );
});

test('any text gives a whole amount within the limit, or a fault', () => {
  const numberish = fc.string({ unit: fc.constantFrom(...'0123456789.,  -()€$e’'), maxLength: 70 });
  fc.assert(
    fc.property(fc.oneof(numberish, fc.string({ unit: 'binary' })), anyCurrency, (text, code) => {
      const { minor = 0 } = parseAmount(text, code);
      expect(Number.isInteger(minor) && Math.abs(minor) <= MAX_AMOUNT_MINOR).toBe(true);
    }),
    { seed: 3, numRuns: 5000 },
  );
  expect(parseAmount('1 '.repeat(1_000_000), 'EUR')).toEqual({ fault: 'amountInvalid' });
});
