import { buildSync } from 'esbuild';
import { CHUNK_BYTES } from '@/domain/documents/asset';
import { expect, test } from './support/test';

test('a browser keeps a long value in several records, and reads it whole or in part', async ({
  page,
}) => {
  const { outputFiles } = buildSync({
    entryPoints: ['src/services/storage/deviceStore.web.ts'],
    bundle: true,
    write: false,
    globalName: 'storage',
  });
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank');
  await page.addScriptTag({ content: outputFiles[0].text });

  const found = await page.evaluate(async (chunk) => {
    const store = window.storage.deviceStore;
    const long = Uint8Array.from({ length: 2 * chunk + 5 }, (_, index) => index % 251);
    const same = (bytes, start, end) => indexedDB.cmp(bytes, long.slice(start, end)) === 0;
    const part = async (start, end) => same(await store.readPart('a/b', start, end), start, end);
    await store.write('a/b', long);
    const whole = same(await store.read('a/b'), 0, Infinity);
    const parts = [await part(chunk - 2, chunk + 2), await part(2 * chunk, 3 * chunk)];
    const names = await store.list('a');
    await store.write('a/b', long.subarray(0, chunk));
    const shortened = same(await store.read('a/b'), 0, chunk);
    await store.remove('a/b');
    return { whole, parts, names, shortened, left: await store.list('a/b') };
  }, CHUNK_BYTES);

  expect(found).toEqual({
    whole: true,
    parts: [true, true],
    names: ['b'],
    shortened: true,
    left: [],
  });
});
