import { randomUUID } from 'node:crypto';
import { scheduleLesson } from '@/domain/lessons/contracts';
import { lessonPath, lessonSchema } from '@/domain/lessons/lesson';
import { wallClockOf } from '@/domain/time';
import { adminDb } from '../../dev/node/admin';

/** The input of `scheduleLesson` for an hour that starts now, or at `startAt`. */
export const bookingBy = (teacher, { startAt = new Date(), ...choices } = {}) => ({
  id: randomUUID(),
  practiceId: teacher.practiceId,
  teacherId: teacher.uid,
  kind: choices.studentIds?.length ? 'lesson' : 'meeting',
  title: 'Maths',
  studentIds: [],
  ...wallClockOf(startAt, 'Europe/Madrid'),
  timezone: 'Europe/Madrid',
  plannedMinutes: 60,
  ...choices,
});

export async function storedLesson(id) {
  return lessonSchema.parse({ ...(await adminDb.doc(lessonPath(id)).get()).data(), id });
}

/** Schedules a lesson, or a series, and returns the first lesson as it is stored. */
export async function bookLesson(teacher, choices = {}) {
  const booking = bookingBy(teacher, choices);
  const { lessonIds } = await teacher.call(scheduleLesson, booking);
  return { ...(await storedLesson(booking.id)), lessonIds };
}
