import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import EmailLinkScreen from '@/features/auth/screens/EmailLinkScreen';
import SignInScreen from '@/features/auth/screens/SignInScreen';
import SignUpScreen from '@/features/auth/screens/SignUpScreen';
import { GuestBoardCard } from '@/features/sharing/components/GuestBoardCard';
import JoinScreen from '@/features/sharing/screens/JoinScreen';
import { createFakeMediaStore, createMemoryCloud } from '../../../dev/standIns/mediaStore';
import { press } from '../press';
import { renderInApp } from '../render';

test('a guest who leaves is warned of an unsent file, and takes the rest off the device', async () => {
  const cloud = createMemoryCloud();
  const media = createFakeMediaStore(async () => 'photo', cloud);
  const place = { kind: 'board', id: 'board' };
  await media.put(place, { bytes: Uint8Array.of(1), mimeType: 'image/jpeg', pageCount: null });
  await cloud.remove('photo', place.id);
  media.outbox.uploads.setState([{ boardId: place.id, state: 'offline' }], true);
  const boards = { onDevice: async () => [], borrow: async () => false, forgetAccount: jest.fn() };
  renderInApp(() => <GuestBoardCard guest={{ uid: 'anyone', boardId: place.id }} />, {
    services: { boards, media, auth: { signOut: async () => {} } },
  });

  await press('Leave');
  await screen.findByText(/will be lost if you leave/);
  await press('Leave the board');

  await waitFor(() => expect(boards.forgetAccount).toHaveBeenCalledWith('anyone'));
  await expect(media.read('photo', place)).rejects.toThrow('mediaMissing');
});

/** Fills in and sends an entrance's form as a guest with unsent edits. Returns the spy on sign-ins. */
async function enterWithUnsentWork(Screen, action, boardOfCode = 'next') {
  const signIn = jest.fn(() => Promise.reject(new Error('The test ends here.')));
  const link = { purpose: 'signIn', email: 'mia@example.com', account: 'confirmed' };
  renderInApp(Screen, {
    session: { status: 'guest', uid: 'anyone', boardId: 'board' },
    params: { code: 'ABCD2345' },
    services: {
      auth: { signIn, signUp: signIn, signInWithToken: signIn },
      boards: { onDevice: async () => [], borrow: async () => true },
      media: createFakeMediaStore(async () => 'photo'),
      database: { watch: () => () => {} },
      server: { call: async () => ({ ...link, boardId: boardOfCode, token: 'ticket' }) },
    },
  });
  await screen.findByRole('button', { name: action });
  const typed = { 'Your name': 'Mia', 'E-mail': link.email, Password: 'a long password' };
  for (const [label, text] of Object.entries(typed)) {
    for (const input of screen.queryAllByLabelText(label)) fireEvent.changeText(input, text);
  }
  await press(action);
  return signIn;
}

test.each([
  ['another board’s code', JoinScreen, 'Join'],
  ['an e-mailed link', EmailLinkScreen, 'Sign in'],
  ['a password', SignInScreen, 'Sign in'],
  ['a new account', SignUpScreen, 'Create account'],
])('a guest’s unsent work is not left behind unasked for %s', async (_way, Screen, action) => {
  const signIn = await enterWithUnsentWork(Screen, action);
  await screen.findByText(/will be lost if you leave/);
  expect(signIn).not.toHaveBeenCalled();

  await press('Leave the board');
  await screen.findByText(/went wrong/);
  expect(signIn).toHaveBeenCalledTimes(1);
});

test('a new code for the same board asks nothing, since it lets the work be sent', async () => {
  const signIn = await enterWithUnsentWork(JoinScreen, 'Join', 'board');
  await screen.findByText(/went wrong/);
  expect(signIn).toHaveBeenCalledWith('ticket');
});
