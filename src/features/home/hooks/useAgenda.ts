import { useNow, useToday } from '@/components/useNow';
import { isAhead, type Lesson } from '@/domain/lessons/lesson';
import { useOwnScope } from '@/features/lessons';
import { inState, lessonsBetween, lessonsFrom, liveLessons } from '@/services/api/lessons.api';
import { useLessons } from '@/services/api/useLessons';

const LATER = 4;

export interface Agenda {
  /** The lesson that is live, or else the next one. */
  next: Lesson | undefined;
  /** With any live lesson of another day. */
  today: Lesson[];
  later: Lesson[];
}

export function useAgenda() {
  const scope = useOwnScope();
  const [now, day] = [useNow(), useToday()];
  const {
    data: lessons,
    error,
    refetch,
  } = useLessons(
    scope && lessonsBetween(scope, day),
    scope && lessonsFrom(inState(scope, 'scheduled'), day.to, LATER),
    scope && liveLessons(scope),
  );

  const isLive = ({ state }: Lesson) => state === 'live';
  const isToday = (lesson: Lesson) => lesson.startAt < day.to || isLive(lesson);
  const next = lessons?.filter(isLive).at(-1) ?? lessons?.find((lesson) => isAhead(lesson, now));
  const data: Agenda | undefined = lessons && {
    next,
    today: lessons.filter(isToday),
    later: lessons.filter((lesson) => !isToday(lesson) && lesson !== next),
  };
  return { data, error, refetch };
}
