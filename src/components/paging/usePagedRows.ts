import { useState } from 'react';
import type { Page } from './page';

/** The `first` rows of a list that is all in memory, and `step` more on each request. */
export function usePagedRows<Row>(all: readonly Row[], first: number, step = first): Page<Row> {
  const [shown, setShown] = useState(first);
  const showMore = all.length > shown ? () => setShown(shown + step) : null;
  return { rows: all.slice(0, shown), showMore };
}
