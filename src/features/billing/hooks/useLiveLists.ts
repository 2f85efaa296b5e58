import { hashKey, useQueries } from '@tanstack/react-query';
import { useState } from 'react';
import type { Loadable } from '@/components';
import { liveListOptions } from '@/services/api/hooks';
import { useServices } from '@/services/context';
import type { ListSource } from '@/services/firebase/database';

const FIRST_PAGE = 20;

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

export interface Page<Row> {
  rows: Row[];
  loadingMore: boolean;
  /** Null at the end of the list. */
  showMore: (() => void) | null;
}

/** The head of long lists, kept live. It doubles on request, so no row is read many times over. */
export function usePagedLists<Row>(
  sources: readonly ListSource<Row>[],
  mergeOrder: (one: Row, other: Row) => number = () => 0,
): Loadable<Page<Row>> {
  const key = hashKey(sources.map(({ where }) => where));
  const [grown, setGrown] = useState<{ key: string; from: Row[] } | null>(null);
  const earlier = grown?.key === key ? grown.from : undefined;
  const size = earlier ? earlier.length * 2 : FIRST_PAGE;
  const { data, ...status } = useLiveLists(sources.map((list) => ({ ...list, limit: size + 1 })));

  const rows = data?.sort(mergeOrder).slice(0, size) ?? earlier;
  if (!rows) return { ...status, data: undefined };
  const showMore = !data || data.length > size ? () => setGrown({ key, from: rows }) : null;
  return { ...status, data: { rows, showMore, loadingMore: !data } };
}
