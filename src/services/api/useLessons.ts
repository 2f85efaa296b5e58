import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { byStart, type Lesson } from '@/domain/lessons/lesson';
import { useServices } from '../context';
import type { ListSource } from '../firebase/database';
import { liveListOptions } from './hooks';

function asOneList(lists: UseQueryResult<Lesson[]>[]) {
  const byId = new Map(lists.flatMap(({ data = [] }) => data.map((row) => [row.id, row] as const)));
  const failed = lists.filter(({ error }) => error);
  const arrived = [...byId.values()].sort(byStart);
  return {
    arrived,
    data: lists.every(({ data }) => data) ? arrived : undefined,
    error: failed[0]?.error,
    refetch: () => failed.forEach((list) => list.refetch()),
  };
}

/**
 * Any number of live queries as one list, soonest first and with each lesson once. `data` waits
 * for all of them, and `arrived` for none. A falsy source adds nothing.
 */
export function useLessons(...sources: (ListSource<Lesson> | null | false)[]) {
  const { database } = useServices();
  return useQueries({
    queries: sources.flatMap((source) => (source ? [liveListOptions(database, source)] : [])),
    combine: asOneList,
  });
}
