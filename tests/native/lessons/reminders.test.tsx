import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { LessonReminders, ReminderSwitch } from '@/features/reminders';
import { notifier } from '@/services/reminders/notifier';
import { sampleLesson } from '../../support/sampleLesson';
import { renderInApp } from '../render';
import { liveTables, MARIA } from './support';

const mockSystem = { granted: true, pending: new Map() };

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: async () => mockSystem,
  requestPermissionsAsync: jest.fn(async () => mockSystem),
  cancelAllScheduledNotificationsAsync: async () => mockSystem.pending.clear(),
  scheduleNotificationAsync: async ({ identifier, trigger }) =>
    mockSystem.pending.set(identifier, trigger.date),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
}));

const expectPending = (...times) =>
  waitFor(() =>
    expect([...mockSystem.pending.values()]).toEqual(times.map((time) => new Date(time))),
  );

test('a reminder follows its lesson through a move and a cancellation, and asks for nothing', async () => {
  const lesson = sampleLesson('2099-03-09T17:00Z');
  const database = liveTables({ lessons: [lesson] });
  renderInApp(LessonReminders, { services: { database }, session: MARIA });
  await expectPending('2099-03-09T16:45Z');

  act(() => database.change({ lessons: [{ ...lesson, startAt: new Date('2099-03-10T09:00Z') }] }));
  await expectPending('2099-03-10T08:45Z');

  act(() => database.change({ lessons: [{ ...lesson, state: 'cancelled' }] }));
  await expectPending();
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('signing out leaves no reminder behind', async () => {
  mockSystem.pending.set('left', new Date());
  renderInApp(LessonReminders);
  await expectPending();
});

test('a tap that launched the app names its lesson, once', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { identifier: 'maths' } },
  });
  const opened = jest.fn();
  notifier.onOpened(opened)();
  expect(opened.mock.calls).toEqual([['maths']]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('the switch stays off when permission is refused, and leads to the settings', async () => {
  mockSystem.granted = false;
  const [onChange, openSettings] = [jest.fn(), jest.spyOn(Linking, 'openSettings')];
  renderInApp(() => <ReminderSwitch value={false} onChange={onChange} />);

  fireEvent.press(screen.getByRole('switch'));
  fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));
  expect(openSettings).toHaveBeenCalled();
  expect(onChange).not.toHaveBeenCalled();
  expect(Notifications.setNotificationChannelAsync.mock.calls.length > 0).toBe(
    Platform.OS === 'android',
  );

  mockSystem.granted = true;
  fireEvent.press(screen.getByRole('switch'));
  await waitFor(() => expect(onChange).toHaveBeenCalledWith(true));
});
