import { act, screen, waitFor } from '@testing-library/react-native';
import ScheduleLessonScreen from '@/features/lessons/screens/ScheduleLessonScreen';
import { createFakeMediaStore } from '../../../dev/standIns/mediaStore';
import { press } from '../press';
import { renderInApp } from '../render';
import { liveTables, MARIA } from './support';

test('a template is copied only once its files have reached the server', async () => {
  const call = jest.fn(() => new Promise(() => {}));
  const media = createFakeMediaStore();
  const { uploads } = media.outbox;
  const boards = { onDevice: async () => [] };
  renderInApp(ScheduleLessonScreen, {
    services: { database: liveTables({}), server: { call }, boards, media },
    session: MARIA,
    params: { templateId: 'fractions', studentId: 'leo' },
  });
  const bookings = () => call.mock.calls.filter(([{ name }]) => name === 'scheduleLesson');

  uploads.setState([{ boardId: 'fractions', state: 'offline' }], true);
  await press('Schedule');
  expect(bookings()).toEqual([]);
  await screen.findByText(/can’t be reached/);

  uploads.setState([{ boardId: 'fractions', state: 'sending' }], true);
  await press('Schedule');
  expect(bookings()).toEqual([]);
  act(() => uploads.setState([], true));
  await waitFor(() => expect(bookings()).toHaveLength(1));
});
