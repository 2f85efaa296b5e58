import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '../i18n';
import { inTurn } from '../inTurn';
import type { Notifier, Reminder } from './notifier.types';

const CHANNEL = 'lesson-reminders';

// Without a handler, a reminder is dropped while the app is in front.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android asks for permission only once a channel exists. */
async function openChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: i18n.t('reminders.label', { ns: 'lessons' }),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

const isAllowed = async () => (await Notifications.getPermissionsAsync()).granted;

async function replaceAll(reminders: readonly Reminder[]) {
  await Notifications.cancelAllScheduledNotificationsAsync();
  if (reminders.length === 0 || !(await isAllowed())) return;
  await openChannel();
  const type = Notifications.SchedulableTriggerInputTypes.DATE;
  await Promise.all(
    reminders.map(({ lessonId, at, title, body }) =>
      Notifications.scheduleNotificationAsync({
        identifier: lessonId,
        content: { title, body, sound: true },
        trigger: { type, date: at, channelId: CHANNEL },
      }),
    ),
  );
}

const enqueue = inTurn();

export const notifier: Notifier = {
  isAllowed,

  async askPermission() {
    await openChannel();
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  // In turn, or an earlier list could add its reminders after a later one has cleared them.
  replaceAll: (reminders) => enqueue(() => replaceAll(reminders)),

  onOpened(listener) {
    const open = (response: Notifications.NotificationResponse | null) => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.identifier);
    };
    // The tap that launched the app came before any listener.
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
