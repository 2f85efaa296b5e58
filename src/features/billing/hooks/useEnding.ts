import { useState } from 'react';
import { chargeFor } from '@/domain/billing/charge';
import type { Quote } from '@/domain/billing/contracts';
import { proposalsFor, retimed, type TypedTimes } from '@/domain/billing/proposal';
import type { Attendance } from '@/domain/billing/record';
import { faultOf, minutesOf, type Span } from '@/domain/billing/span';
import { localTime } from '@/domain/fields';
import type { Lesson } from '@/domain/lessons/lesson';
import { wallClockOf } from '@/domain/time';
import { useDateFormats } from '@/state/session';

export type Ending = ReturnType<typeof useEnding>;

/** What the teacher has chosen in End, and what each student would be charged for it. */
export function useEnding(lesson: Lesson, quote: Quote) {
  const { timeZone } = useDateFormats();
  const [{ offers, preselected }] = useState(() => proposalsFor(lesson, quote));
  const [offered, setOffered] = useState(preselected);
  const [typed, setTyped] = useState<TypedTimes>({});
  const [attendance, setAttendance] = useState<Record<string, Attendance>>({});

  const complete = Object.values(typed).every((time) => localTime.safeParse(time).success);
  const span = complete ? retimed(offered, typed, quote, timeZone) : offered;
  const fault = complete ? faultOf(span, quote.startedAt, quote.now) : 'invalidTime';
  const minutes = Math.max(0, minutesOf(span));

  return {
    offers,
    span,
    fault,
    minutes,
    attendance,
    shortenedForThem: preselected !== offers[0]?.[1],
    charges: quote.students.map((student) => {
      const attended = attendance[student.id] ?? 'present';
      return { ...student, attended, amountMinor: chargeFor(student.rate, minutes, attended) };
    }),
    timeOf: (edge: keyof Span) => typed[edge] ?? wallClockOf(offered[edge], timeZone).time,
    type: (edge: keyof Span, time: string) => setTyped({ ...typed, [edge]: time }),
    choose(offer: Span) {
      setOffered(offer);
      setTyped({});
    },
    mark: (studentId: string, attended: Attendance) =>
      setAttendance({ ...attendance, [studentId]: attended }),
  };
}
