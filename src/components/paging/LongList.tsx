import type { ReactNode } from 'react';
import { ListCard } from '@/design-system';
import { ShowMore } from './ShowMore';
import { usePagedRows } from './usePagedRows';

const PAGE = 40;

/** Rows that are all in memory, but too many to draw at once. */
export function LongList<Row>(props: { rows: readonly Row[]; draw: (row: Row) => ReactNode }) {
  const page = usePagedRows(props.rows, PAGE);
  return (
    <>
      <ListCard>{page.rows.map(props.draw)}</ListCard>
      <ShowMore page={page} />
    </>
  );
}
