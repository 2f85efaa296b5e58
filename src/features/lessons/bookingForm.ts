import type * as z from 'zod';
import type { SchemaForm } from '@/components';
import { localTime } from '@/domain/fields';
import type { Booking, bookingSchema } from '@/domain/lessons/contracts';
import { holidaySchema, lessonDate, repeatSchema, startsOf } from '@/domain/lessons/series';

export type BookingDraft = z.input<typeof bookingSchema>;
export type BookingForm = SchemaForm<BookingDraft, Booking>;

/** When the lessons would start, as far as the form is filled in. */
export function draftStarts({ date, time, timezone, repeat }: BookingDraft): Date[] {
  if (!lessonDate.safeParse(date).success || !localTime.safeParse(time).success) return [];
  const holidays = repeat?.holidays?.filter((holiday) => holidaySchema.safeParse(holiday).success);
  const { data: term = null } = repeatSchema.safeParse({ ...repeat, holidays });
  return startsOf({ date, time, timezone, repeat: term });
}

export const fitsNotebook = ({ kind, studentIds }: Pick<Booking, 'kind' | 'studentIds'>) =>
  kind === 'lesson' && studentIds.length === 1;
