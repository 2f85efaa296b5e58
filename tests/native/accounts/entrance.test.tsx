import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppError } from '@/domain/errors';
import EmailLinkScreen from '@/features/auth/screens/EmailLinkScreen';
import SignInScreen from '@/features/auth/screens/SignInScreen';
import WelcomeScreen from '@/features/auth/screens/WelcomeScreen';
import { press } from '../press';
import { renderInApp } from '../render';

const button = (name) => screen.getByRole('button', { name });

function openLink(call, auth = {}) {
  renderInApp(EmailLinkScreen, { params: { code: 'c0de' }, services: { server: { call }, auth } });
}

test('Welcome offers the three ways in', () => {
  renderInApp(WelcomeScreen);
  for (const name of ['Sign in', 'Join with code', 'Use offline'])
    expect(button(name)).toBeTruthy();
});

test('a slow sign-in spins for 15 seconds, then offers to work offline', async () => {
  jest.useFakeTimers();
  renderInApp(SignInScreen, { services: { auth: { signIn: () => new Promise(() => {}) } } });
  fireEvent.changeText(screen.getByLabelText('E-mail'), 'maya@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'a long password');
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');

  await act(() => jest.advanceTimersByTimeAsync(14_900));
  expect(button('Sign in')).toBeBusy();
  await act(() => jest.advanceTimersByTimeAsync(200));
  expect(button('Sign in')).not.toBeBusy();
  expect(screen.getByText(/took too long/)).toBeTruthy();
  expect(button('Use offline')).toBeTruthy();
  jest.useRealTimers();
});

test.each([
  ['linkUsed', /already been used/],
  ['linkExpired', /has expired/],
  ['linkInvalid', /isn’t right/],
])('%s has words of its own', async (code, words) => {
  openLink(() => Promise.reject(new AppError(code)));
  expect(await screen.findByText(words)).toBeTruthy();
});

test('a link is spent only on a tap, and only once if signing in must be retried', async () => {
  const preview = { purpose: 'signIn', email: 'maya@example.com', account: 'confirmed' };
  const call = jest.fn(async ({ name }) =>
    name === 'previewLink' ? preview : { token: 'ticket' },
  );
  const signInWithToken = jest.fn().mockRejectedValueOnce(new AppError('offline'));
  const called = () => call.mock.calls.map(([{ name }]) => name);
  openLink(call, { signInWithToken });

  await screen.findByText('This link is for maya@example.com.');
  expect(called()).toEqual(['previewLink']);
  await press('Sign in');
  await screen.findByText(/can’t be reached/);
  await press('Sign in');
  await waitFor(() => expect(signInWithToken.mock.calls).toEqual([['ticket'], ['ticket']]));
  expect(called()).toEqual(['previewLink', 'redeemLink']);
});
