import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { HOUR_MS } from '@/domain/time';
import { InviteDialog } from '@/features/sharing/components/InviteDialog';
import { blankBoard } from '../../support/blankBoard';
import { press } from '../press';
import { renderInApp } from '../render';

const invite = {
  code: 'ABCD2345',
  createdAt: new Date(),
  expiresAt: new Date(Date.now() + HOUR_MS),
};

function openInvite(board, firstCodes) {
  let codes;
  const database = {
    watch(_source, { next }) {
      next({ data: blankBoard(board) });
      return () => {};
    },
    watchList(_source, observer) {
      codes = observer;
      codes.next({ data: firstCodes });
      return () => {};
    },
  };
  const call = jest.fn(async () => invite);
  renderInApp(() => <InviteDialog boardId="board" lessonId="lesson" onClose={() => {}} />, {
    services: { database, server: { call }, settings: { appUrl: 'https://app.example' } },
  });
  return { call, hearOf: (data) => act(async () => codes.next({ data })) };
}

test('makes a code on opening, and hands it to the share sheet with its link', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { call, hearOf } = openInvite({}, []);

  await waitFor(() => expect(call).toHaveBeenCalled());
  await hearOf([invite]);
  fireEvent.press(await screen.findByRole('button', { name: 'Share' }));
  expect(call.mock.calls).toMatchObject([[{ name: 'createInviteCode' }, { lessonId: 'lesson' }]]);
  expect(share).toHaveBeenCalledWith({
    message: expect.stringMatching(/Fractions.*ABCD 2345.*https:\/\/app\.example\/join\/ABCD2345$/),
  });
});

test('asks before replacing a notebook’s closed code, which puts its student out', async () => {
  const { call } = openInvite({ notebookOf: 'leo' }, [{ ...invite, closed: true }]);
  await press('Create code');
  await screen.findByText('Replace this notebook’s code?');
  expect(call).not.toHaveBeenCalled();

  await press('Replace code');
  await waitFor(() => expect(call).toHaveBeenCalledTimes(1));
});
