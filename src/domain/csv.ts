import Papa from 'papaparse';
import { AppError } from './errors';

export type Table = string[][];

/** A file as one separator would have it. */
export interface Reading {
  table: Table;
  /** The first row, counted from 1, whose quotation marks do not pair up. */
  misquotedRow: number | null;
  cutShort: boolean;
}

const SEPARATORS = [',', ';', '\t', '|'];
const MOST_LINES = 50_000;
const DECIMAL = /^-?\d+\.\d+$/;
/** What a spreadsheet would run. A negative number is left a number. */
const FORMULA = /^(?!-\d+([.,]\d+)?$)(\s*[=+\-@]|[\t\r])/;

function textOf(bytes: Uint8Array): string {
  // UTF-16 without a byte order mark is valid UTF-8, with a zero beside each letter.
  if (bytes.includes(0)) throw new AppError('csvNotUtf8');
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new AppError('csvNotUtf8', {}, { cause });
  }
}

/** Titles and decimal commas mislead a guess at the separator, so the caller picks by content. */
export function readingsOf(bytes: Uint8Array): Reading[] {
  const text = textOf(bytes).replace(/\r\n?/g, '\n');
  return SEPARATORS.map((delimiter) => {
    const options = { delimiter, newline: '\n', preview: MOST_LINES } as const;
    const { data, errors, meta } = Papa.parse<string[]>(text, options);
    const [error] = errors;
    return {
      table: data,
      misquotedRow: error ? (error.row ?? 0) + 1 : null,
      cutShort: meta.truncated,
    };
  });
}

/**
 * Excel needs the byte order mark to read UTF-8, and where decimals follow a comma it expects
 * semicolons between the cells.
 */
export function writeCsv(table: Table, decimalMark: '.' | ','): string {
  const local = (cell: string) => (DECIMAL.test(cell) ? cell.replace('.', decimalMark) : cell);
  const options = { delimiter: decimalMark === ',' ? ';' : ',', escapeFormulae: FORMULA };
  const cells = table.map((row) => row.map(local));
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse(cells, options)}\r\n`;
}
