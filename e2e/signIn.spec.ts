import { json } from 'node:stream/consumers';
import { createPerson } from '../dev/node/client';
import { setMailOutage } from '../tests/support/mail';
import { addStudent, mailedLink, newAddress } from '../tests/support/people';
import { PHONE } from './support/devices';
import { button, expect, field, shown, tab, test } from './support/test';

async function signIn(page, email, password) {
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await field(page, 'Password').press('Enter');
}

async function signOut(page) {
  await tab(page, 'Settings').click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(button(page, 'Use offline')).toBeVisible();
}

test('accounts: a teacher signs up, stays signed in, and confirms on another device', async ({
  device,
}) => {
  const email = newAddress('maya');
  const laptop = await device();
  await button(laptop, 'Create an account').click();
  await field(laptop, 'Your name').fill('Maya Lindqvist');
  await signIn(laptop, email, 'short');
  await expect(shown(laptop, 'Use at least 8 characters.')).toBeVisible();
  await signIn(laptop, email, 'a long password');
  const { path } = await mailedLink(email, /Confirm/);

  await expect(button(laptop, 'Add your first student')).toBeVisible();
  await expect(laptop).toHaveURL('/home');
  await laptop.reload();
  const reminder = laptop.getByText('Confirm your address with the link');
  await expect(reminder).toBeVisible();

  const phone = await device({ path, viewport: PHONE });
  await field(phone, 'Password').fill('a long password');
  await button(phone, 'Confirm address').click();
  await expect(tab(phone, 'Students')).toBeVisible();
  await expect(reminder).toBeHidden();
  await expect(tab(laptop, 'Students')).toBeVisible();
});

test('accounts: a magic link signs a parent up, once, and they can delete the account', async ({
  device,
}) => {
  const email = newAddress('grace');
  const page = await device({ path: '/sign-up', viewport: PHONE });
  await page.getByRole('radio', { name: 'Parent' }).click();
  await field(page, 'Your name').fill('Grace Okafor');
  await field(page, 'E-mail').fill(email);
  await setMailOutage(email, true);
  await button(page, 'Sign up without a password').click();
  await expect(page.getByRole('alert')).toContainText('The e-mail couldn’t be sent');
  await setMailOutage(email, false);
  await button(page, 'Sign up without a password').click();
  await expect(shown(page, 'Check your e-mail')).toBeVisible();

  const { path } = await mailedLink(email);
  await page.goto(path);
  await button(page, 'Create account').click();
  await expect(shown(page, 'Your family will appear here')).toBeVisible();

  await page.goto(path);
  await expect(page.getByRole('alert')).toContainText('already been used');
  await button(page, 'Go to Chalkhour').click();
  await tab(page, 'More').click();
  await button(page, 'Settings').click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download my data' }).click();
  expect(await json(await (await download).createReadStream())).toMatchObject({
    profile: { email, displayName: 'Grace Okafor', role: 'parent' },
  });

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await field(page, 'Type your e-mail address to confirm').fill(email);
  await button(page, 'Delete my account').click();
  await expect(button(page, 'Use offline')).toBeVisible();
});

test('accounts: a forgotten password is reset, and the next person sees nothing of the last', async ({
  device,
}) => {
  const [maya, next] = await Promise.all([createPerson('teacher'), createPerson('teacher')]);
  await addStudent(maya);
  const page = await device({ path: '/sign-in' });
  await signIn(page, maya.email, 'not my password');
  await expect(page.getByRole('alert')).toContainText('don’t match');
  await button(page, 'Forgot password?').click();

  await page.goto((await mailedLink(maya.email, /Reset/)).path);
  await button(page, 'Continue').click();
  await field(page, 'Password').fill('my new password');
  await button(page, 'Save password').click();
  await signOut(page);
  await button(page, 'Sign in').click();
  await signIn(page, maya.email, 'my new password');
  await tab(page, 'Students').click();
  await expect(shown(page, 'Leo Okafor')).toBeVisible();

  await signOut(page);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(maya.email);
  await button(page, 'Sign in').click();
  await signIn(page, next.email, next.password);
  await tab(page, 'Students').click();
  await expect(shown(page, 'No students yet')).toBeVisible();
  await expect(page.getByText('Leo Okafor')).toHaveCount(0);
});

test('accounts: with the service out of reach, signing in offers to work offline', async ({
  device,
}) => {
  const page = await device({ path: '/sign-in' });
  await page.route('**/accounts:signInWithPassword*', (route) => route.abort());
  await signIn(page, newAddress(), 'a long password');
  await expect(page.getByRole('alert')).toContainText('can’t be reached');
  await button(page, 'Use offline').click();
  await expect(shown(page, 'No projects yet')).toBeVisible();
});
