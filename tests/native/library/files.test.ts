import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { pickFile, shareFile } from '@/services/files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const picks = (uri) =>
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: 'notes.csv' }] });

test('a picked file tells its size before it is read', async () => {
  const file = new File(Paths.cache, 'picked.csv');
  file.create();
  file.write('Zoë');
  picks(file.uri);

  const picked = await pickFile();
  expect(picked).toMatchObject({ name: 'notes.csv', size: 4 });
  expect([...(await picked.bytes())]).toEqual([...Buffer.from('Zoë')]);
  expect(await picked.text()).toBe('Zoë');
});

test('closing the picker is no error, and refused access is explained', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFile()).toBeNull();

  getDocumentAsync.mockRejectedValue(new Error('Permission Denial'));
  await expect(pickFile()).rejects.toMatchObject({ code: 'fileAccessDenied' });
});

test('a shared file reaches the share sheet under a safe name, and replaces the last', async () => {
  await shareFile({ title: 'Halves', extension: 'svg', content: '<svg/>' });
  await shareFile({ title: 'Halves:', extension: 'png', content: Uint8Array.of(1, 2) });

  const [[first], [second, options]] = shareAsync.mock.calls;
  expect(options).toEqual({ mimeType: 'image/png', UTI: 'public.png', dialogTitle: 'Halves.png' });
  expect([...(await new File(second).bytes())]).toEqual([1, 2]);
  expect(new File(first).exists).toBe(false);
});
