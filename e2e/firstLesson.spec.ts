import { newAddress } from '../tests/support/people';
import { confirmEnd, openEnd } from './support/billing';
import { boardAction, boardReady, drawLine, expectInk } from './support/board';
import { button, expect, field, shown, tab, test } from './support/test';

test('a new tutor follows Home from signing up to a first lesson, taught and billed', async ({
  device,
}) => {
  const tutor = await device();
  await button(tutor, 'Create an account').click();
  await field(tutor, 'Your name').fill('Maya Lindqvist');
  await field(tutor, 'E-mail').fill(newAddress('maya'));
  await field(tutor, 'Password').fill('a long password');
  await tutor.keyboard.press('Enter');

  await button(tutor, 'Add your first student').click();
  await field(tutor, 'Name').fill('Leo Okafor');
  await button(tutor, 'New package').click();
  await expect(field(tutor, 'Package name')).toBeFocused();
  await field(tutor, 'Package name').fill('Standard');
  await tutor.getByRole('radio', { name: 'Per lesson' }).click();
  await field(tutor, 'Rate').fill('35,50');
  await tutor.keyboard.press('Enter');
  await expect(tutor.getByRole('button', { name: /: Standard/ })).toBeVisible();
  await button(tutor, 'Save').click();
  await expect(tutor).toHaveURL(/schedule/);
  await button(tutor, 'Schedule').click();
  await button(tutor, 'Start').click();

  await button(tutor, 'Not now').click();
  await boardAction(tutor, 'Invite');
  const code = await tutor.getByTestId('invite-code').innerText();
  await button(tutor.getByRole('dialog'), 'Close').click();

  const guest = await device({ path: '/join' });
  await field(guest, 'Invite code').fill(code);
  await field(guest, 'Your name').fill('Leo');
  await guest.keyboard.press('Enter');
  await boardReady(guest);
  await button(guest, 'Not now').click();
  await drawLine(tutor, { x: 400, y: 300 }, { x: 700, y: 300 });
  await drawLine(guest, { x: 400, y: 450 }, { x: 700, y: 450 });
  await expectInk(guest, { x: 500, y: 300 });
  await expectInk(tutor, { x: 500, y: 450 });

  await confirmEnd(await openEnd(tutor));
  await expect(shown(guest, 'This lesson has ended.')).toBeVisible();
  await button(tutor, 'See the record').click();
  await expect(tutor.getByRole('button', { name: /Leo Okafor.*35\.50/ })).toBeVisible();
  await tab(tutor, 'Balances').click();
  await expect(tutor.getByRole('button', { name: /Leo Okafor.*35\.50 owed/ })).toBeVisible();
});
