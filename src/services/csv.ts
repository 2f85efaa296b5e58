import { getLocales } from 'expo-localization';
import type { Table } from '@/domain/csv';
import { shareFile } from './files';
import { loadOnce } from './loadOnce';

export const loadCsv = loadOnce(() => import('@/domain/csv'));

/** Written the way that the spreadsheet on this device expects. */
export async function shareCsv(title: string, table: Table): Promise<void> {
  const { writeCsv } = await loadCsv();
  const decimalMark = getLocales()[0]?.decimalSeparator === ',' ? ',' : '.';
  await shareFile({ title, extension: 'csv', content: writeCsv(table, decimalMark) });
}
