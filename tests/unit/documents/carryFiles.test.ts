import { assembleStore } from '@/services/media/assembleStore';
import { createMemoryCloud, createMemoryDevice } from '../../../dev/standIns/mediaStore';
import { strokeElement } from '../../support/board';
import { pictureElement } from '../../support/library';
import { assetIdOf, someImage, somePdf } from '../../support/media';

// The bytes of a shorter PDF are here the numbers of its pages.
jest.mock('@/services/documents/engine', () => ({
  askEngine: async (_method, { pages }) => ({ bytes: Uint8Array.from(pages) }),
  withFiles: (_ids, _load, work) => work(),
}));
const { carryFiles } = jest.requireActual('@/services/documents/carryFiles');

test('pages pasted on another board leave the rest of their PDF behind', async () => {
  const [device, cloud] = [createMemoryDevice(), createMemoryCloud()];
  const media = assembleStore({ device, cloud, assetIdOf, watchAccount: () => {} });
  const [from, to] = ['paper', 'lesson'].map((id) => ({ kind: 'project', id }));
  const stored = async (file) => ({ ...file, id: await media.put(from, file) });
  const [pdf, image] = [await stored(somePdf()), await stored(someImage())];
  const others = [pictureElement(image, 0, 0), strokeElement()];
  const pages = [3, 1].map((page) => pictureElement(pdf, 0, 0, page));

  const [third, first, ...rest] = await carryFiles([...pages, ...others], { media, from, to });

  expect([third.data.page, first.data.page]).toEqual([2, 1]);
  expect([...(await media.read(third.data.assetId, to)).bytes]).toEqual([1, 3]);
  await expect(media.read(pdf.id, to)).rejects.toThrow('mediaMissing');
  expect(rest).toEqual(others);
  expect((await media.read(image.id, to)).bytes).toEqual(image.bytes);
});
