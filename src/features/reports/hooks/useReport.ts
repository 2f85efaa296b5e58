import { useState } from 'react';
import { allOf, usePagedLists } from '@/components';
import type { LessonRecord } from '@/domain/billing/record';
import { usePeriod, useRecordScopes } from '@/features/billing';
import { lessonTotalsIn, recordsIn } from '@/services/api/billing.api';
import { useLiveLists } from '@/services/api/hooks';

const newestFirst = (one: LessonRecord, other: LessonRecord) =>
  other.startedAt.getTime() - one.startedAt.getTime();

/** The filters of a report, with a page of its records and the stored totals of all of them. */
export function useReport(initialStudentId?: string) {
  const periodChoice = usePeriod('lastTwelveMonths');
  const { period } = periodChoice;
  const [studentId, setStudentId] = useState(initialStudentId);
  const [teacherId, setTeacherId] = useState<string>();

  const readable = useRecordScopes();
  const scopes = (readable.data ?? []).map((scope) => ({
    ...scope,
    studentId,
    teacherId: scope.teacherId ?? teacherId,
  }));
  const totals = useLiveLists(scopes.map((scope) => lessonTotalsIn(scope, period)));
  const page = usePagedLists(
    scopes.map((scope) => recordsIn(scope, period)),
    newestFirst,
  );

  return {
    query: allOf({ readable, totals, page }),
    scopes,
    periodChoice,
    student: { value: studentId, onChange: setStudentId },
    teacher: { value: teacherId, onChange: setTeacherId },
  };
}
