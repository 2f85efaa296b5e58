// Run by parsers.test.ts in a process of its own, which caps its time and memory.
import fc from 'fast-check';
import { linkCode } from '@/domain/accounts/links';
import { parseAmount } from '@/domain/billing/parseAmount';
import { readingsOf } from '@/domain/csv';
import { AppError } from '@/domain/errors';
import { MOST_MEGABYTES } from '@/domain/importing/contracts';
import { previewOf } from '@/domain/importing/preview';
import { sheetOf } from '@/domain/importing/sheet';
import { typedCode } from '@/domain/sharing/inviteCode';
import { MAX_EDIT_BYTES } from '@/domain/sync/edit';
import { readElements } from '@/domain/sync/packedEdit';
import { readVersions } from '@/domain/sync/packedVersions';
import { finish } from '@/domain/sync/steps';
import { blockOf } from '../../support/board';

const HEADER = 'Student,Rate,Balance,Parent,Email,Basis\n';
const JSON_PIECES = [
  '[',
  ']',
  ',',
  '"',
  '1',
  '[],',
  '{"points":',
  '["a:b","stroke",{"points":2000}],',
];
const TEXT_PIECES = [...'1., -(/é', '/join/', 'c0de'];

function importCsv(text) {
  previewOf(sheetOf(readingsOf(Buffer.from(text))), { currency: 'EUR', basis: 'hourly' }, []);
}

const text = (parse) => ({ parse, starts: [''], pieces: TEXT_PIECES, length: 1e6 });

const PARSERS = {
  amount: text((typed) => parseAmount(typed, 'EUR')),
  inviteLink: text(typedCode.safeParse),
  mailedLink: text(linkCode.safeParse),
  edit: {
    parse: (json) => finish(readElements(blockOf(`${json}[]]`))),
    starts: ['[', '[['],
    pieces: JSON_PIECES,
    length: MAX_EDIT_BYTES,
  },
  deviceLog: {
    ...text((bytes) => finish(readVersions(Buffer.from(bytes), () => {}))),
    pieces: ['\0', '\x01\0\0\0', '\x7f', 'é'],
  },
  csv: {
    parse: importCsv,
    starts: ['', 'Student,Rate', ...[0, 1, 2, 3, 4, 5].map((cells) => HEADER + '1,'.repeat(cells))],
    pieces: [...'a1.,;" (@\né', 'per ', '\u0301'],
    length: MOST_MEGABYTES * 2 ** 20 - 100,
  },
};

// A few pieces repeated up to the largest input are what makes a parser slow or greedy.
for (const [name, { parse, starts, pieces, length }] of Object.entries(PARSERS)) {
  const unit = fc.string({ unit: fc.constantFrom(...pieces), minLength: 1, maxLength: 2 });
  const runs = { seed: Number(process.env.SEED ?? 5), numRuns: Number(process.env.STEPS ?? 10) };
  for (const [start, repeated] of fc.sample(fc.tuple(fc.constantFrom(...starts), unit), runs)) {
    try {
      parse(start + repeated.repeat(length / Buffer.byteLength(repeated)));
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
    }
  }
  console.log(name);
}
