import { hashKey } from '@tanstack/react-query';
import { useState } from 'react';
import { useLiveLists } from '@/services/api/hooks';
import type { ListSource } from '@/services/firebase/database';
import type { Loadable } from '../Loaded';
import type { Page } from './page';

const FIRST_PAGE = 20;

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
