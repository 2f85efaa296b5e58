import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { HOUR_MS } from '@/domain/time';
import { InviteDialog } from '@/features/sharing/components/InviteDialog';
import { blankBoard } from '../../support/blankBoard';
import { renderInApp } from '../render';

test('makes a code on opening, and hands it to the share sheet with its link', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const invite = {
    code: 'ABCD2345',
    createdAt: new Date(),
    expiresAt: new Date(Date.now() + HOUR_MS),
  };
  let codes;
  const database = {
    watch(_source, { next }) {
      next({ data: blankBoard({}) });
      return () => {};
    },
    watchList(_source, observer) {
      codes = observer;
      codes.next({ data: [] });
      return () => {};
    },
  };
  const call = jest.fn(async () => invite);
  renderInApp(() => <InviteDialog boardId="board" lessonId="lesson" onClose={() => {}} />, {
    services: { database, server: { call }, settings: { appUrl: 'https://app.example' } },
  });

  await waitFor(() => expect(call).toHaveBeenCalled(), { timeout: 20_000 });
  await act(async () => codes.next({ data: [invite] }));
  fireEvent.press(await screen.findByRole('button', { name: 'Share' }, { timeout: 20_000 }));
  expect(call.mock.calls).toMatchObject([[{ name: 'createInviteCode' }, { lessonId: 'lesson' }]]);
  expect(share).toHaveBeenCalledWith({
    message: expect.stringMatching(/Fractions.*ABCD 2345.*https:\/\/app\.example\/join\/ABCD2345$/),
  });
});
