import { base64Of } from '@/services/base64Of';

test.each([0, 1, 12_288, 100_001])(
  '%d bytes encoded in slices are one base64 text',
  async (size) => {
    const bytes = Uint8Array.from({ length: size }, (_, index) => index % 251);
    expect(await base64Of(bytes)).toBe(Buffer.from(bytes).toString('base64'));
  },
);
