import { useQueries } from '@tanstack/react-query';
import { liveListOptions } from '@/services/api/hooks';
import { useServices } from '@/services/context';
import type { ListSource } from '@/services/firebase/database';
import type { Loadable } from '../Loaded';

/** Several lists as one. Rules look a family up by payer, so it needs a query for each. */
export function useLiveLists<Row>(sources: readonly ListSource<Row>[]): Loadable<Row[]> {
  const { database } = useServices();
  const lists = useQueries({ queries: sources.map((source) => liveListOptions(database, source)) });
  const failed = lists.filter((list) => list.error);
  return {
    data: lists.every((list) => list.data) ? lists.flatMap((list) => list.data ?? []) : undefined,
    error: failed[0]?.error,
    refetch: () => failed.forEach((list) => list.refetch()),
  };
}
