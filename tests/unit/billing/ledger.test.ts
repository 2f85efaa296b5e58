import Papa from 'papaparse';
import { accountsOf } from '@/domain/billing/accounts';
import { prepaidLessons, withRunningTotals } from '@/domain/billing/ledger';
import { PERIOD_PRESETS } from '@/domain/billing/period';
import { summariseTeaching } from '@/domain/billing/summaries';
import { writeCsv } from '@/domain/csv';

const balance = (accountId, amountMinor, lessonPrices = {}) => ({
  accountId,
  amountMinor,
  lessonPrices,
  currency: 'EUR',
});

test('running totals work back from the balance', () => {
  const entries = [5000, -3000, -4000].map((amountMinor) => ({ amountMinor }));
  const totals = withRunningTotals(entries, -2000).map(({ totalMinor }) => totalMinor);
  expect(totals).toEqual([-2000, -7000, -4000]);
});

test('a prepaid balance is counted in whole lessons at the family’s average price', () => {
  const prices = { leo: 3000, mia: 5000 };
  expect(prepaidLessons(balance('a', 19_999, prices))).toEqual({ left: 4, low: false });
  expect(prepaidLessons(balance('a', 7999, prices))).toEqual({ left: 1, low: true });
  expect(prepaidLessons(balance('a', -100, prices))).toBeNull();
  expect(prepaidLessons(balance('a', 5000))).toBeNull();
});

test('who owes what hides no money, whoever has been archived or given a parent', () => {
  const contact = (id, fields = {}) => ({
    id,
    name: id,
    parentId: null,
    archived: false,
    ...fields,
  });
  const contacts = [
    contact('parent'),
    contact('child', { parentId: 'parent' }),
    contact('once paid alone', { parentId: 'parent' }),
    contact('left owing', { archived: true }),
    contact('left settled', { archived: true }),
  ];
  const balances = [balance('once paid alone', -500), balance('left owing', -900)];
  expect(accountsOf(contacts, balances).map(({ payer, state }) => [payer.id, state])).toEqual([
    ['left owing', 'owing'],
    ['once paid alone', 'owing'],
    ['parent', 'settled'],
  ]);
});

test('a report’s totals cover only the days asked for', () => {
  const day = (amounts) => ({ lessons: 1, minutes: 45, amounts });
  const stored = [
    { month: '2027-01', days: { '2027-01-14': day({ EUR: 1 }), '2027-01-15': day({ EUR: 30 }) } },
    { month: '2027-03', days: { '2027-03-01': day({ GBP: 20 }), '2027-03-02': day({ EUR: 1 }) } },
  ];
  const { total, months } = summariseTeaching(stored, { from: '2027-01-15', to: '2027-03-01' });
  expect(total).toEqual({ lessons: 2, minutes: 90, amounts: { EUR: 30, GBP: 20 } });
  expect(months.map(({ lessons }) => lessons)).toEqual([1, 0, 1]);
});

test('named periods are whole months', () => {
  expect(PERIOD_PRESETS.lastMonth('2028-03')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
  expect(PERIOD_PRESETS.lastTwelveMonths('2027-01')).toEqual({
    from: '2026-02-01',
    to: '2027-01-31',
  });
});

describe('an exported file', () => {
  test('keeps amounts numbers and makes formulas text', () => {
    const cells = ['-30.00', '=1+1', '@SUM(A1)', '-2+3', ' +1', '=A1\nB', 'Zoë, "Z"'];
    const [read] = Papa.parse(writeCsv([cells], '.').trim(), { newline: '\r\n' }).data;
    expect(read).toEqual(['-30.00', "'=1+1", "'@SUM(A1)", "'-2+3", "' +1", "'=A1\nB", 'Zoë, "Z"']);
  });

  test('follows the device’s decimal mark, and tells Excel that it is UTF-8', () => {
    expect(writeCsv([['Łukasz', '-30.50']], '.')).toBe('\ufeffŁukasz,-30.50\r\n');
    expect(writeCsv([['Łukasz', '-30.50']], ',')).toBe('\ufeffŁukasz;-30,50\r\n');
  });
});
