import { useState } from 'react';
import { withChanges } from '@/domain/lessons/changes';
import { changeLesson, type LessonChanges } from '@/domain/lessons/contracts';
import type { Lesson } from '@/domain/lessons/lesson';
import { restOfSeries } from '@/services/api/lessons.api';
import { useLessons } from '@/services/api/useLessons';
import { useServices } from '@/services/context';
import { useStaff } from '@/state/session';
import type { Plan } from './useClashes';

export type Reach = ReturnType<typeof useReach>;

/** The choice between this lesson and all following, and what a change would then come to. */
export function useReach(lesson: Lesson) {
  const staff = useStaff();
  const [following, setFollowing] = useState(false);
  const rest = useLessons(following && restOfSeries(staff, lesson));
  const { server } = useServices();
  /** Undefined while the rest of the series loads. */
  const lessons = following ? rest.data : [lesson];

  function planFor(changes: LessonChanges): Plan {
    const changed = (lessons ?? [lesson]).map((one) =>
      withChanges(one, changes, following ? lesson : undefined),
    );
    return {
      ...withChanges(lesson, changes),
      starts: changed.map(({ startAt }) => startAt),
      isOwn: (other) => changed.some(({ id }) => id === other.id),
    };
  }

  return {
    inSeries: lesson.seriesId !== null,
    following,
    setFollowing,
    lessons,
    planFor,
    save: (changes: LessonChanges) =>
      server.call(changeLesson, { lessonId: lesson.id, following, changes }),
    error: rest.error,
  };
}
