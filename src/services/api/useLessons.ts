import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { byStart, type Lesson } from '@/domain/lessons/lesson';
import { useServices } from '../context';
import type { ListSource } from '../firebase/database';
import { asOneList, liveListOptions } from './hooks';

function inOrder(lists: UseQueryResult<Lesson[]>[]) {
  const byId = new Map(lists.flatMap(({ data = [] }) => data.map((row) => [row.id, row] as const)));
  const arrived = [...byId.values()].sort(byStart);
  const { data, ...status } = asOneList(lists);
  return { ...status, arrived, data: data && arrived };
}

/**
 * Any number of live queries as one list, soonest first and with each lesson once. `data` waits
 * for all of them, and `arrived` for none. A falsy source adds nothing.
 */
export function useLessons(...sources: (ListSource<Lesson> | null | false)[]) {
  const { database } = useServices();
  return useQueries({
    queries: sources.flatMap((source) => (source ? [liveListOptions(database, source)] : [])),
    combine: inOrder,
  });
}
