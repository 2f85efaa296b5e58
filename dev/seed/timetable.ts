import { dateOf, instantAt, shiftDate } from '@/domain/time';
import { pay, storedBalance, teachLesson } from '../../tests/support/billing';
import { bookLesson } from '../../tests/support/lessons';

/** The demo happens where its reader is, so that today's lessons fall today. */
export const timezone = new Intl.DateTimeFormat().resolvedOptions().timeZone;

export const inDays = (days) => shiftDate(dateOf(new Date(), timezone), days);

const MINUTES_OVER = [0, 4, -3, 0, 7];

/** A weekly slot `day` days from today, with some weeks taught and eight more booked. */
export async function teachWeekly(teacher, { day, time, weeksTaught = 5, ...choices }) {
  const lesson = { plannedMinutes: 60, ...choices };
  const taught = [];
  for (let week = weeksTaught; week > 0; week--) {
    const startAt = instantAt({ date: inDays(day - 7 * week), time }, timezone);
    const minutes = lesson.plannedMinutes + MINUTES_OVER[(week + day) % MINUTES_OVER.length];
    taught.push(await teachLesson(teacher, { ...lesson, templateId: null, startAt, minutes }));
  }
  const repeat = { every: 'week', until: inDays(day + 7 * 7) };
  const next = await bookLesson(teacher, { ...lesson, date: inDays(day), time, timezone, repeat });
  return { last: taught.at(-1), next };
}

/** Pays so much that `leaving` is the balance. */
export async function settle(teacher, payer, leaving = 0) {
  const amount = leaving - (await storedBalance(payer.id));
  await pay(teacher, payer.id, amount, { date: inDays(-1), note: 'Bank transfer' });
}
