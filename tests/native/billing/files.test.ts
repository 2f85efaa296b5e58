import { printAsync, printToFileAsync } from 'expo-print';
import { readingsOf } from '@/domain/csv';
import { shareFile } from '@/services/files';
import { printer } from '@/services/print';

const mockDeleted = [];

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('@/services/files', () => ({ shareFile: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({
    bytes: async () => `bytes of ${uri}`,
    delete: () => mockDeleted.push(uri),
  })),
}));

test('closing the print sheet is not a failure, but a failed job is', async () => {
  const failure = (code) => Object.assign(new Error(code), { code });
  printAsync.mockRejectedValueOnce(failure('ERR_PRINT_INCOMPLETE'));
  await expect(printer.print('<p>')).resolves.toBeUndefined();
  printAsync.mockRejectedValueOnce(failure('ERR_PRINTING_JOB_FAILED'));
  await expect(printer.print('<p>')).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});

test('a statement is shared as a PDF under its own name, and the printer’s copy is removed', async () => {
  printToFileAsync.mockResolvedValueOnce({ uri: 'file:///cache/a.pdf' });
  await printer.saveAsPdf('<p>', 'Statement');
  expect(shareFile).toHaveBeenCalledWith({
    title: 'Statement',
    extension: 'pdf',
    content: 'bytes of file:///cache/a.pdf',
  });
  expect(mockDeleted).toEqual(['file:///cache/a.pdf']);
});

test('the phone’s own text decoder reads UTF-8 and refuses anything else', () => {
  const read = (text, encoding) => readingsOf(new Uint8Array(Buffer.from(text, encoding)));
  expect(read('\ufeffName\nZoë', 'utf8')[0].table).toEqual([['Name'], ['Zoë']]);
  expect(() => read('Name\nZoë\n', 'latin1')).toThrow('csvNotUtf8');
});
