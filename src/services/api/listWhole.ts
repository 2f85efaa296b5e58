import { AppError } from '@/domain/errors';
import type { Database, ListSource } from '../firebase/database';

const PAGE = 5000;
const MOST_ROWS = 60_000;

/** Every row of a query that is ordered newest first, fetched a page at a time. */
export async function listWhole<Row extends { id: string }>(
  database: Database,
  source: ListSource<Row>,
): Promise<Row[]> {
  const order = source.orderBy ?? [];
  const orderBy = [...order, ['__name__', 'desc'] as const];
  const rows: Row[] = [];
  for (;;) {
    const last = rows.at(-1);
    const startAfter = last && [...order.map(([field]) => last[field as keyof Row]), last.id];
    const page = await database.list({ ...source, orderBy, startAfter, limit: PAGE });
    rows.push(...page);
    if (rows.length > MOST_ROWS) throw new AppError('periodTooFull', { most: MOST_ROWS });
    if (page.length < PAGE) return rows;
  }
}
