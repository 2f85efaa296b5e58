import { plannedEndOf, type Lesson } from './lesson';

type Slot = Pick<Lesson, 'startAt' | 'plannedMinutes'>;

const overlap = (one: Slot, other: Slot) =>
  one.startAt < plannedEndOf(other) && other.startAt < plannedEndOf(one);

/** The lessons that share any time with these slots. Back to back is no clash. */
export const clashesWith = (slots: readonly Slot[], lessons: readonly Lesson[]) =>
  lessons.filter(
    (lesson) => lesson.state !== 'cancelled' && slots.some((slot) => overlap(slot, lesson)),
  );
