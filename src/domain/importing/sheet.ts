import type { Reading } from '../csv';
import { AppError } from '../errors';
import { MEGABYTE } from '../numbers';
import { columnHeaded, columnsOf, scoreAsHeader, type Columns } from './columns';
import { MOST_MEGABYTES, MOST_ROWS, type ImportRow } from './contracts';
import { readRow, RowProblem, type Assumptions, type Cells } from './readRow';

const MOST_TITLE_ROWS = 30;
const MOST_COLUMNS = 500;
const NOTHING = /^([-–—]|n\/a|none)?$/i;
const ONLY_MARKS = /^[\s*=_`#.–—-]*$/;
const TOTAL = /^(grand |sub[ -]?)?totals?( (owed|owing|due|outstanding|balance))?:?$/i;

export interface Sheet {
  headings: string[];
  columns: Columns;
  /** Numbered as a spreadsheet shows them. */
  rows: { number: number; texts: string[] }[];
}

type SheetRow = { number: number } & ({ row: ImportRow } | { problem: RowProblem });

const tooLarge = () => new AppError('csvTooLarge', { rows: MOST_ROWS, megabytes: MOST_MEGABYTES });

export function assertImportableSize(bytes: number): void {
  if (bytes > MOST_MEGABYTES * MEGABYTE) throw tooLarge();
}

const tidy = (text: string) =>
  text
    .normalize('NFC')
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim();

/** The separator and the header row are the ones that name the most columns. */
function findHeader(readings: readonly Reading[]) {
  const [best] = readings
    .flatMap((reading) =>
      reading.table
        .slice(0, MOST_TITLE_ROWS)
        .map((cells) => cells.slice(0, MOST_COLUMNS))
        .map((cells, index) => ({ reading, cells, index, score: scoreAsHeader(cells) })),
    )
    .sort((one, other) => other.score - one.score);
  if (!best?.score) throw new AppError('csvNoHeader');
  return best;
}

export function sheetOf(readings: readonly Reading[]): Sheet {
  const { reading, cells, index } = findHeader(readings);
  const headings = cells.map(tidy);
  if (reading.cutShort) throw tooLarge();
  if (reading.misquotedRow) throw new AppError('csvOpenQuote', { row: reading.misquotedRow });
  const isStudent = (texts: string[]) => {
    const first = texts.find((text) => !ONLY_MARKS.test(text));
    return first && !TOTAL.test(first) && texts.some((text, at) => text !== headings[at]);
  };
  const rows = reading.table
    .map((texts, position) => ({ number: position + 1, texts: texts.map(tidy) }))
    .slice(index + 1)
    .filter(({ texts }) => isStudent(texts));
  if (rows.length === 0) throw new AppError('csvNoRows');
  if (rows.length > MOST_ROWS) throw tooLarge();
  return { headings, columns: columnsOf(headings), rows };
}

export const ignoredHeadings = ({ headings }: Sheet) =>
  headings.filter((heading) => heading && !columnHeaded(heading));

function cellsOf({ headings, columns }: Sheet, texts: string[]): Cells {
  // An unquoted decimal comma splits a cell, and pushes the later ones out of their columns.
  const extra = texts.slice(headings.length).find(Boolean);
  if (extra) throw new RowProblem('extraCells', extra);
  const cells: Cells = {};
  for (const [column, index] of columns) {
    const text = texts[index] ?? '';
    if (!NOTHING.test(text)) cells[column] = { column, heading: headings[index] ?? '', text };
  }
  return cells;
}

export function readRows(sheet: Sheet, assumed: Assumptions): SheetRow[] {
  return sheet.rows.map(({ number, texts }) => {
    try {
      return { number, row: readRow(cellsOf(sheet, texts), assumed) };
    } catch (problem) {
      if (problem instanceof RowProblem) return { number, problem };
      throw problem;
    }
  });
}
