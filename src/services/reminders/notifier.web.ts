import { REMINDER_MINUTES } from '@/domain/lessons/reminders';
import { MINUTE_MS } from '@/domain/time';
import type { Notifier, Reminder } from './notifier.types';

/** A long timer stops while a laptop sleeps, so the clock is read again and again instead. */
const CHECK_EVERY_MS = 15_000;

const supported = () => 'Notification' in window;
const isAllowed = () => supported() && Notification.permission === 'granted';

let timer: number | undefined;
let open: ((lessonId: string) => void) | undefined;

async function show({ lessonId, title, body }: Reminder) {
  // With a tag, several tabs show one notification between them.
  const options = { body, tag: lessonId };
  try {
    new Notification(title, options).onclick = () => {
      window.focus();
      open?.(lessonId);
    };
  } catch {
    // Browsers on phones show notifications only through a service worker.
    await (await navigator.serviceWorker.getRegistration())?.showNotification(title, options);
  }
}

/** A browser can remind only while the app is open in it. */
export const notifier: Notifier = {
  isAllowed: async () => isAllowed(),

  askPermission: async () => supported() && (await Notification.requestPermission()) === 'granted',

  async replaceAll(reminders) {
    window.clearInterval(timer);
    if (reminders.length === 0) return;
    const pending = new Set(reminders);
    timer = window.setInterval(() => {
      for (const reminder of pending) {
        const lateBy = Date.now() - reminder.at.getTime();
        if (lateBy < 0) continue;
        pending.delete(reminder);
        if (isAllowed() && lateBy < REMINDER_MINUTES * MINUTE_MS) void show(reminder);
      }
    }, CHECK_EVERY_MS);
  },

  onOpened(listener) {
    open = listener;
    return () => (open = undefined);
  },
};
