import type { Contact } from '../people/contact';
import type { ImportRow } from './contracts';
import { RowProblem, type Assumptions } from './readRow';
import { Register } from './Register';
import { readRows, type Sheet } from './sheet';

export interface NumberedRow {
  number: number;
  row: ImportRow;
}

export interface Preview {
  new: NumberedRow[];
  known: NumberedRow[];
  problems: { number: number; problem: RowProblem }[];
}

/** What importing a sheet into a practice with these contacts would do, row by row. */
export function previewOf(sheet: Sheet, assumed: Assumptions, contacts: readonly Contact[]) {
  const reads = readRows(sheet, assumed);
  const rows = reads.flatMap((read) => ('row' in read ? read.row : []));
  const register = new Register(contacts, rows);
  const preview: Preview = { new: [], known: [], problems: [] };
  for (const read of reads) {
    if ('problem' in read) {
      preview.problems.push(read);
      continue;
    }
    const { status } = register.admit(read.row);
    if (status === 'new' || status === 'known') preview[status].push(read);
    else {
      const problem = new RowProblem(status, read.row.student.name);
      preview.problems.push({ number: read.number, problem });
    }
  }
  return preview;
}
