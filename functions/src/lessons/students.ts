import type { Transaction } from 'firebase-admin/firestore';
import type { Lesson } from '@/domain/lessons/lesson';
import type { Contact } from '@/domain/people/contact';
import { findContact } from '../lib/rows';

type Attended = Pick<Lesson, 'studentIds'>;

/** Each student of these lessons once, leaving out any that does not exist. */
export async function studentsIn(lessons: readonly Attended[], within?: Transaction) {
  const ids = [...new Set(lessons.flatMap(({ studentIds }) => studentIds))];
  const found = await Promise.all(ids.map((id) => findContact(id, within)));
  return found.filter((student) => student !== null);
}

export const studentsOf = (lesson: Attended, among: readonly Contact[]) =>
  among.filter(({ id }) => lesson.studentIds.includes(id));

export const viewersOf = (students: readonly Pick<Contact, 'viewerIds'>[]) => [
  ...new Set(students.flatMap(({ viewerIds }) => viewerIds)),
];
