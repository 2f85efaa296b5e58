import { useCallback } from 'react';
import { useStudents } from '@/components/useStudents';
import type { Lesson } from '@/domain/lessons/lesson';
import { dotted } from '@/services/i18n/dotted';
import { useAccount } from '@/state/session';

export interface LessonLabel {
  name: string;
  detail: string;
}

/** A teacher knows a lesson by its students, and a family by its title. */
export function useLessonLabels(lessons: readonly Lesson[]): (lesson: Lesson) => LessonLabel {
  const { uid, staff, profile } = useAccount();
  const students = useStudents(lessons.flatMap(({ studentIds }) => studentIds));
  const viewer = staff ? 'teacher' : profile.role;
  return useCallback(
    ({ title, studentIds, teacherId, teacherName }) => {
      const names = studentIds.flatMap((id) => students.get(id)?.name ?? []).join(', ');
      const teacher = teacherId !== uid && teacherName;
      if (viewer === 'teacher' && names) return { name: names, detail: dotted(title, teacher) };
      return { name: title, detail: dotted(viewer === 'parent' && names, teacher) };
    },
    [students, uid, viewer],
  );
}
