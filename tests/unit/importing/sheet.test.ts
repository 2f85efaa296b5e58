import fc from 'fast-check';
import { readingsOf } from '@/domain/csv';
import { AppError } from '@/domain/errors';
import { importRowSchema } from '@/domain/importing/contracts';
import { previewOf } from '@/domain/importing/preview';
import { assertImportableSize, ignoredHeadings, sheetOf } from '@/domain/importing/sheet';

const sheet = (file) => sheetOf(readingsOf(Buffer.from(file)));
const preview = (file, contacts = []) =>
  previewOf(sheet(file), { currency: 'EUR', basis: 'hourly' }, contacts);
const rowsOf = (file) => preview(file).new.map(({ row }) => row);
const faultsOf = (file) =>
  preview(file).problems.map(({ number, problem }) => [number, problem.fault]);

const ZOE = {
  student: { name: 'Zoë Nowak', email: null },
  parent: { name: 'Łucja Nowak', email: 'lucja@example.com' },
  currency: 'EUR',
  rate: { basis: 'hourly', rateMinor: 4050 },
  openingMinor: -120_000,
};

test.each([
  [
    'Google Sheets',
    'Student,Parent,Parent email,Rate,Balance\nZoë Nowak,Łucja Nowak,lucja@example.com,40.5,-1200',
  ],
  [
    'Excel in Germany, with a title and empty rows',
    '\ufeffMy students, spring;;;;\r\n;;;;\r\nSTUDENT NAME;Guardian;Parent’s E-Mail;Hourly rate (€);Owes\r\n;;;;\r\n Zoë  Nowak ;Łucja Nowak;Lucja@Example.com;40,50;1.200,00\r\nTotal;;;;1.200,00\r\n',
  ],
  [
    'Numbers, with tabs and decomposed accents',
    'first_name\tlast_name\tparent\tparent_email\tprice\topening balance\rZoe\u0308\tNowak\tŁucja Nowak\tlucja@example.com\t€40.50/h\t(€1,200.00)',
  ],
])('a file from %s gives the same student', (_, file) => {
  expect(preview(file).problems).toEqual([]);
  expect(rowsOf(file)).toEqual([ZOE]);
});

test('a word in a heading’s brackets is not taken for a currency, which would turn a debt to credit', () => {
  expect(rowsOf('Name,Balance (due) £\nLeo,80')).toMatchObject([
    { currency: 'GBP', openingMinor: -8000 },
  ]);
});

test('a count of outstanding lessons is not taken for money owed', () => {
  expect(ignoredHeadings(sheet('Name,Outstanding lessons,Outstanding balance\nLeo,3,80'))).toEqual([
    'Outstanding lessons',
  ]);
});

test('a row’s own currency and basis come before what is assumed', () => {
  const file = 'Name,Rate,Basis,Currency,Phone\nA,3500,per lesson,jpy,1\nB,£30 a lesson,,,\nC,-,,,';
  expect(rowsOf(file).map(({ currency, rate }) => [currency, rate])).toEqual([
    ['JPY', { basis: 'per_lesson', rateMinor: 3500 }],
    ['GBP', { basis: 'per_lesson', rateMinor: 3000 }],
    ['EUR', null],
  ]);
  expect(ignoredHeadings(sheet(file))).toEqual(['Phone']);
});

test('a balance headed with one currency is not brought in as the rate’s', () => {
  const file = 'Name,Rate,Owed (EUR)\nLeo,£30,80\nMia,£30,\nZoe,€30,80';
  expect(faultsOf(file)).toEqual([[2, 'amountOtherCurrency']]);
  expect(rowsOf(file).map(({ currency }) => currency)).toEqual(['GBP', 'EUR']);
});

test.each(['Total owed', 'TOTAL DUE:', 'Sub-total'])('“%s” is no student with a debt', (label) => {
  expect(rowsOf(`Name,Owed\nLeo,80\n${label},80`)).toHaveLength(1);
});

test('each bad row is named by its number in the spreadsheet, and the others still import', () => {
  const file = [
    'Term list',
    'Student,Email,Parent,Parent email,Rate,Balance',
    ',a@example.com,,,40,',
    'Ben,ben@,,,40,',
    'Cy,,,mum@example.com,40,',
    '',
    'Di,,,,$40,',
    'Ed,,,,40,1.200',
    'Flo,,,,40,50,-10',
    'Gus,,Pat,,40,-80',
    'gus,,Pat,,40,',
    'Hal,,Pat,,40,-80',
    'Ida,,Pat,,£40,€5',
    'Jo,,,,40 per month,',
  ].join('\n');
  expect(faultsOf(file)).toEqual([
    [3, 'nameMissing'],
    [4, 'emailInvalid'],
    [5, 'parentNameMissing'],
    [7, 'currencyUnclear'],
    [8, 'amountAmbiguous'],
    [9, 'extraCells'],
    [11, 'repeatedStudent'],
    [12, 'repeatedBalance'],
    [13, 'amountOtherCurrency'],
    [14, 'basisUnclear'],
  ]);
  expect(rowsOf(file).map(({ student }) => student.name)).toEqual(['Gus']);
});

test('names that look like headings or blanks are kept, and a repeated header is not', () => {
  const names = (file) => rowsOf(file).map(({ student }) => student.name);
  expect(names('Student\nStudent 1\nStudent\nSum\n---')).toEqual(['Student 1', 'Sum']);
  expect(names('First name,Surname\nNa,Li')).toEqual(['Na Li']);
});

test('a student is known by name, unless they belong to another family', () => {
  const contacts = [
    { id: 'p', kind: 'parent', name: 'Pat Lee', email: null, parentId: null },
    { id: 's', kind: 'student', name: 'José Lee', email: null, parentId: 'p' },
  ];
  const { known, new: added } = preview(
    'Name,Parent\nJOSE LEE,pat lee\nJosé Lee,Kim Lee',
    contacts,
  );
  expect([known, added].map((rows) => rows.map(({ number }) => number))).toEqual([[2], [3]]);
});

test.each(['Gus', 'Hal'])(
  'a family’s balance on two rows is still queried once %s is in',
  (name) => {
    const contacts = [
      { id: 'p', kind: 'parent', name: 'Pat', email: null, parentId: null },
      { id: 's', kind: 'student', name, email: null, parentId: 'p' },
    ];
    const { problems } = preview('Name,Parent,Owed\nGus,Pat,80\nHal,Pat,80', contacts);
    expect(problems.map(({ problem }) => problem.fault)).toEqual(['repeatedBalance']);
  },
);

test.each([
  ['csvNotUtf8', Buffer.from('Name\nZoë', 'latin1')],
  ['csvNotUtf8', Buffer.from('Name\nZoe', 'utf16le')],
  ['csvNoHeader', 'Zoë,40\nLeo,35'],
  ['csvNoHeader', ''],
  ['csvNoRows', 'Name,Rate\n,\n'],
  ['csvOpenQuote', 'Name,Rate\n"Zoë,40\nLeo,35'],
  ['csvRepeatedColumn', 'Name,Rate,Price\nZoë,40,35'],
  ['csvTooLarge', `Name\nLeo${'\n'.repeat(100_000)}Zoë`],
  ['csvTooLarge', `Name\n${'Zoë\n'.repeat(2001)}`],
])('a file is refused as %s', (code, file) => {
  expect(() => sheet(file)).toThrow(code);
});

test('a huge file is refused before it is read', () => {
  expect(() => assertImportableSize(3 * 2 ** 20)).toThrow('csvTooLarge');
});

test('any rows are refused in words, or give only what the server accepts', () => {
  const cell = fc.oneof(
    fc.constantFrom('', 'Ana', 'a@b.co', '40', '-1,5', '€', 'JPY', '9/h', '"', ';', '__proto__'),
    fc.string({ unit: 'binary', maxLength: 100 }),
  );
  const lines = fc.array(fc.array(cell, { maxLength: 9 }), { maxLength: 6 });
  const header = 'Student,Rate,Balance,Currency,Parent,Email,Basis,Parent email';
  fc.assert(
    fc.property(lines, (rows) => {
      try {
        rowsOf([header, ...rows].join('\n')).forEach((row) => importRowSchema.parse(row));
      } catch (error) {
        expect(error).toBeInstanceOf(AppError);
      }
    }),
    { seed: 4, numRuns: 1500 },
  );
});
