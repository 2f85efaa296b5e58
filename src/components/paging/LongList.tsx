import { useState, type ReactNode } from 'react';
import { ListCard } from '@/design-system';
import { ShowMore } from './ShowMore';

const FIRST_PAGE = 40;

/** Rows that are all in memory, but too many to draw at once. */
export function LongList<Row>(props: { rows: readonly Row[]; draw: (row: Row) => ReactNode }) {
  const [size, setSize] = useState(FIRST_PAGE);
  const rows = props.rows.slice(0, size);
  const showMore = props.rows.length > size ? () => setSize(size * 2) : null;
  return (
    <>
      <ListCard>{rows.map(props.draw)}</ListCard>
      <ShowMore page={{ showMore }} />
    </>
  );
}
