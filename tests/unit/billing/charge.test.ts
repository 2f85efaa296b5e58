import fc from 'fast-check';
import { chargeFor, priceOf } from '@/domain/billing/charge';
import { MAX_AMOUNT_MINOR } from '@/domain/billing/money';
import { proposalsFor, retimed } from '@/domain/billing/proposal';
import { faultOf, minutesOf } from '@/domain/billing/span';

test.each([
  ['hourly', 4000, 'EUR', 2_700_000, 45, 3000],
  ['hourly', 4000, 'EUR', 2_700_001, 46, 3067],
  ['hourly', 4000, 'EUR', 2_640_001, 45, 3000],
  ['hourly', 4000, 'EUR', 1, 1, 67],
  ['hourly', 4000, 'EUR', 0, 0, 0],
  ['hourly', 4000, 'EUR', 4_020_000, 67, 4467],
  ['hourly', 2999, 'USD', 1_800_000, 30, 1500],
  ['hourly', 2550, 'GBP', 3_660_000, 61, 2593],
  ['hourly', 1010, 'EUR', 180_000, 3, 51],
  ['hourly', 3333, 'CHF', 3_000_000, 50, 2778],
  ['hourly', 3500, 'JPY', 3_000_000, 50, 2917],
  ['hourly', 12_345, 'KWD', 5_400_000, 90, 18_518],
  ['hourly', 0, 'EUR', 3_600_000, 60, 0],
  ['hourly', 45_000_000, 'IDR', 7_500_000, 125, 93_750_000],
  ['per_lesson', 3500, 'EUR', 720_000, 12, 3500],
  ['per_lesson', 3500, 'EUR', 5_700_500, 96, 3500],
])('%s %d %s for %d ms is %d minutes and %d', (basis, rateMinor, currency, ms, minutes, amount) => {
  expect(minutesOf({ startedAt: new Date(0), endedAt: new Date(ms) })).toBe(minutes);
  expect(chargeFor({ basis, rateMinor, currency }, minutes, 'present')).toBe(amount);
});

test('an hourly charge is exact for every rate and length that is allowed', () => {
  const rates = fc.integer({ min: 0, max: MAX_AMOUNT_MINOR });
  fc.assert(
    fc.property(rates, fc.nat(24 * 60), (rateMinor, minutes) => {
      const product = BigInt(rateMinor) * BigInt(minutes);
      const exact = product / 60n + (product % 60n >= 30n ? 1n : 0n);
      expect(priceOf({ basis: 'hourly', rateMinor, currency: 'EUR' }, minutes)).toBe(Number(exact));
    }),
    { seed: 7, numRuns: 2000 },
  );
});

test('absence is charged or waived, and no package is no charge', () => {
  const rate = { basis: 'per_lesson', rateMinor: 3500, currency: 'EUR' };
  expect(chargeFor(rate, 60, 'absentCharged')).toBe(3500);
  expect(chargeFor(rate, 60, 'absentWaived')).toBe(0);
  expect(chargeFor(null, 60, 'present')).toBe(0);
});

describe('what End proposes', () => {
  const at = (time, day = '09') => new Date(`2027-03-${day}T${time}Z`);
  const span = (from, to) => ({ startedAt: from, endedAt: to });
  const lesson = { startAt: at('18:00:00'), plannedMinutes: 60 };
  const startedAt = at('18:00:20');
  const together = span(at('18:04:00'), at('18:58:00'));

  test('Start to now, until the plan is overrun by more than 30 minutes', () => {
    const proposed = (now, met) => proposalsFor(lesson, { startedAt, now, together: met });
    expect(proposed(at('19:30:20'), together).preselected).toEqual(span(startedAt, at('19:30:20')));
    expect(proposed(at('19:30:21'), together).preselected).toEqual(together);
    expect(proposed(at('08:00:00', '10'), null).preselected).toEqual(
      span(startedAt, at('19:00:20')),
    );
  });

  test('the plan is not offered while it would reach past now', () => {
    const { offers } = proposalsFor(lesson, { startedAt, now: at('18:50:00'), together: null });
    expect(offers.map(([name]) => name)).toEqual(['whole']);
  });

  function typing(times, quote) {
    const { offers } = proposalsFor(lesson, quote);
    const typed = retimed(offers[0][1], times, quote, 'UTC');
    return faultOf(typed, quote.startedAt, quote.now) ?? minutesOf(typed);
  }

  test.each([
    [{}, 51],
    [{ startedAt: '18:05' }, 45],
    [{ endedAt: '18:45' }, 45],
    [{ startedAt: '18:00', endedAt: '18:50' }, 50],
    [{ endedAt: '18:00' }, 0],
    [{ startedAt: '17:59' }, 'spanWidened'],
    [{ endedAt: '18:51' }, 'spanWidened'],
    [{ startedAt: '18:30', endedAt: '18:20' }, 'spanBackwards'],
  ])('typing %j over 18:00:20 to 18:50:30 gives %s', (times, expected) => {
    expect(typing(times, { startedAt, now: at('18:50:30'), together: null })).toBe(expected);
  });

  test('typed times follow a lesson across midnight, and one left running for days', () => {
    const late = { startedAt: at('23:40:00'), now: at('00:50:00', '10'), together: null };
    expect(typing({ endedAt: '00:30' }, late)).toBe(50);
    expect(typing({ startedAt: '00:05' }, late)).toBe(45);
    const forgotten = { startedAt, now: at('09:00:00', '12'), together: null };
    expect(typing({}, forgotten)).toBe('spanTooLong');
    expect(typing({ endedAt: '19:10' }, forgotten)).toBe(70);
  });

  test('a logged lesson takes any time of its day that is over', () => {
    const unstarted = { startedAt: null, now: at('20:00:00'), together: null };
    expect(typing({}, unstarted)).toBe(60);
    expect(typing({ startedAt: '06:00', endedAt: '07:30' }, unstarted)).toBe(90);
    expect(typing({ endedAt: '17:30' }, unstarted)).toBe('spanBackwards');
    expect(typing({ endedAt: '20:30' }, unstarted)).toBe('spanInFuture');
  });
});
