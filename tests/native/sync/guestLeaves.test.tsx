import { screen, waitFor } from '@testing-library/react-native';
import { GuestBoardCard } from '@/features/sharing/components/GuestBoardCard';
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
