import { randomBytes } from 'node:crypto';
import { base64Of } from '@/services/media/base64Of.web';

test.each([0, 1, 2, 3, 4, 5, 100_000])('a browser encodes %i bytes as Node does', (length) => {
  const bytes = randomBytes(length + 2).subarray(1, -1);
  expect(base64Of(bytes)).toBe(bytes.toString('base64'));
});
