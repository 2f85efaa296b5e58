import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { AppError } from '@/domain/errors';
import { FormPackage } from '@/features/billing/components/FormPackage';
import BalanceScreen from '@/features/billing/screens/BalanceScreen';
import PackagesScreen from '@/features/billing/screens/PackagesScreen';
import { liveTables, MARIA } from '../lessons/support';
import { press } from '../press';
import { renderInApp } from '../render';

const practiceId = 'practice';
const standard = {
  id: 'standard',
  practiceId,
  name: 'Standard',
  basis: 'hourly',
  amountMinor: 4000,
  currency: 'GBP',
  active: true,
};
const grace = { id: 'grace', practiceId, name: 'Grace', teacherIds: ['maria'] };
const balanceIn = (currency, amountMinor) => ({
  id: `grace~${currency}`,
  practiceId,
  accountId: 'grace',
  currency,
  amountMinor,
  lessonPrices: {},
});

function open(Screen, tables) {
  const [call, database] = [jest.fn(async () => null), liveTables(tables)];
  renderInApp(Screen, { services: { database, server: { call } }, session: MARIA });
  async function sent() {
    await waitFor(() => expect(call).toHaveBeenCalled());
    return call.mock.lastCall[1];
  }
  return { call, database, sent };
}

test.each([
  ['renaming it keeps their price', 'Standard', { name: '50', amountMinor: 4500, currency: 'EUR' }],
  ['a typed price is saved whole', '40.00', { name: 'Spring', amountMinor: 5000, currency: 'GBP' }],
])('while a colleague changes a package, %s', async (_, typedOver, saved) => {
  const { database, sent } = open(PackagesScreen, { ratePackages: [standard] });
  fireEvent.press(await screen.findByText('Standard'));
  fireEvent.changeText(await screen.findByDisplayValue(typedOver), '50');

  const theirs = { ...standard, name: 'Spring', amountMinor: 4500, currency: 'EUR' };
  act(() => database.change({ ratePackages: [theirs] }));
  await screen.findByText('Spring', { includeHiddenElements: true });
  await press('Save');

  expect(await sent()).toMatchObject(saved);
});

test('a price that is typed back after a lost reply is saved', async () => {
  const { call, database, sent } = open(PackagesScreen, { ratePackages: [standard] });
  call.mockRejectedValueOnce(new AppError('offline'));
  fireEvent.press(await screen.findByText('Standard'));
  const amount = await screen.findByDisplayValue('40.00');
  fireEvent.changeText(amount, '50');
  await press('Save');
  act(() => database.change({ ratePackages: [{ ...standard, amountMinor: 5000 }] }));
  await screen.findByText(/£50/, { includeHiddenElements: true });

  fireEvent.changeText(amount, '40');
  await press('Save');
  expect(await sent()).toMatchObject({ amountMinor: 4000 });
});

test('a package that is added from another form waits for the practice’s currency', async () => {
  const Subject = () => <FormPackage form={useForm()} name="packageId" label="Package" />;
  const watchList = jest.fn(() => () => {});
  renderInApp(Subject, { services: { database: { watchList } }, session: MARIA });
  expect(screen.getByRole('button', { name: 'New package' })).toBeDisabled();

  act(() => watchList.mock.lastCall[1].next({ data: [standard], fromCache: false }));
  fireEvent.press(await screen.findByRole('button', { name: 'New package', disabled: false }));
  expect(await screen.findByRole('button', { name: /^Currency: GBP/ })).toBeTruthy();
});

test.each([
  ['that is owed, not a settled one', [balanceIn('EUR', 0), balanceIn('GBP', -3000)]],
  ['on offer, not a deactivated package’s', []],
])('a payment starts in the currency %s', async (_, balances) => {
  const retired = { ...standard, id: 'old', name: 'Old', currency: 'EUR', active: false };
  const { sent } = open(() => <BalanceScreen route={{ params: { accountId: 'grace' } }} />, {
    contacts: [grace],
    ratePackages: [retired, standard],
    balances,
  });
  await press('Record payment');
  fireEvent.changeText(await screen.findByLabelText('Amount'), '30');
  await press('Save payment');

  expect(await sent()).toMatchObject({ amountMinor: 3000, currency: 'GBP' });
});
