import { execFileSync } from 'node:child_process';

test('the largest inputs are read or refused in words, inside a cap on time and memory', () => {
  const survivors = execFileSync(
    process.execPath,
    ['--max-old-space-size=256', '--import', 'tsx', `${__dirname}/hugeInputs.ts`],
    { timeout: 80_000, encoding: 'utf8' },
  );
  expect(survivors.match(/\w+/g).join(' ')).toBe('amount inviteLink mailedLink edit deviceLog csv');
});
