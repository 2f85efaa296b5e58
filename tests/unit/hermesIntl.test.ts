import { parseAmount } from '@/domain/billing/parseAmount';
import { dayStart, instantAt, wallClockOf } from '@/domain/time';

// Node's Intl, made to answer as that of Hermes on Android does.
const { DateTimeFormat, NumberFormat } = Intl;
jest
  .spyOn(Intl, 'DateTimeFormat')
  .mockImplementation(
    (locale, options) => new DateTimeFormat(locale, { ...options, hourCycle: 'h24' }),
  );
jest
  .spyOn(Intl, 'NumberFormat')
  .mockImplementation(
    (locale, options) => new NumberFormat(locale, { ...options, currencyDisplay: 'symbol' }),
  );

test('a day starts at its own midnight', () => {
  expect(dayStart('2027-01-24', 'Europe/London')).toEqual(new Date('2027-01-24T00:00Z'));
  expect(dayStart('2027-01-24', 'America/New_York')).toEqual(new Date('2027-01-24T05:00Z'));
});

test.each(['00:24', '19:30'])('a lesson at %s keeps its time', (time) => {
  const shown = { date: '2027-01-24', time };
  expect(wallClockOf(instantAt(shown, 'Asia/Karachi'), 'Asia/Karachi')).toEqual(shown);
});

test.each([
  ['$40', 'CAD'],
  ['CA$40', 'CAD'],
  ['40 kr', 'SEK'],
  ['40,00 zł', 'PLN'],
  ['R 40', 'ZAR'],
])('%s is an amount of %s', (typed, currency) => {
  expect(parseAmount(typed, currency)).toEqual({ minor: 4000 });
});

test('another currency’s short sign is refused', () => {
  expect(parseAmount('40 kr', 'EUR')).toEqual({ fault: 'amountInvalid' });
});
