// Run by boardFile.test.ts in a process of its own, which caps its time and memory.
import { constants, deflateRawSync } from 'node:zlib';
import fc from 'fast-check';
import { drawingOf } from '@/domain/board';
import { readBoardFile } from '@/domain/library/boardFile';
import { encodeElements } from '@/domain/library/boardFile/elements';
import { strokeElement } from '../../support/board';
import { asPicked, MANIFEST, textElement, zipWith } from '../../support/library';

const fileWith = (elements, compression?) =>
  zipWith({ 'elements.json': elements, 'manifest.json': MANIFEST }, compression);

/** Whatever opens must also draw. */
const outcomeOf = (bytes) =>
  readBoardFile(asPicked(bytes)).then(
    ({ elements }) => elements.flatMap((element) => drawingOf(element)) && 'opened',
    (error) => error.code ?? String(error),
  );

/** A megabyte whose headers claim that it unpacks to a megabyte. */
async function gigabyteOfSpaces() {
  const block = deflateRawSync(Buffer.alloc(2 ** 20, ' '), { finishFlush: constants.Z_FULL_FLUSH });
  const deflated = Buffer.concat([...Array(1024).fill(block), deflateRawSync('')]);
  const file = Buffer.from(await fileWith(deflated, 'STORE'));
  const DEFLATED = 8;
  file.writeUInt16LE(DEFLATED, 8);
  file.writeUInt16LE(DEFLATED, file.indexOf('PK\x01\x02') + 10);
  return file;
}

const CRAFTED = {
  gigabyteOfSpaces,
  manyEntries: () => zipWith({ ...Array(5001).fill('') }, 'STORE'),
  deepNesting: () => fileWith(`[{"data":{"points":${'['.repeat(2e5)}${']'.repeat(2e5)}}}]`),
  millionsOfLists: () => fileWith(Buffer.from(`[{"data":[${'[],'.repeat(6e6)}[]]}]`), 'STORE'),
};

const damage = fc.record({
  overwrites: fc.array(
    fc.tuple(fc.nat(), fc.oneof(fc.nat(255), fc.constantFrom(...Buffer.from('{}[]",:-e9\\')))),
    { maxLength: 4 },
  ),
  cut: fc.oneof({ weight: 4, arbitrary: fc.constant(0) }, fc.nat(400)),
});

function damaged(bytes, { overwrites, cut }) {
  const copy = bytes.slice(0, bytes.length - cut);
  for (const [at, byte] of overwrites) copy[at % copy.length] = byte;
  return copy;
}

async function main() {
  const crafted = {};
  for (const [name, make] of Object.entries(CRAFTED)) crafted[name] = await outcomeOf(await make());

  const board = [strokeElement({ id: 'local:1' }), { ...textElement('π "x"'), id: 'local:2' }];
  const elements = encodeElements(board);
  const whole = await fileWith(elements);
  const mutated = new Set();
  for (const harm of fc.sample(damage, { seed: 9, numRuns: 500 })) {
    mutated.add(await outcomeOf(damaged(whole, harm)));
    mutated.add(await outcomeOf(await fileWith(damaged(elements, harm), 'STORE')));
  }
  const peakMegabytes = process.resourceUsage().maxRSS / 1024;
  console.log(JSON.stringify({ crafted, mutated: [...mutated], peakMegabytes }));
}

main();
