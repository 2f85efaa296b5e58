import type { BoardElement, ElementOf } from '@/domain/board';
import { assetIdsOf } from '@/domain/library/assetIds';
import type { MediaPlace, MediaStore } from '../media';
import { askEngine, withFiles } from './engine';

interface Journey {
  media: MediaStore;
  from: MediaPlace;
  to: MediaPlace;
}

type Page = ElementOf<'pdfPage'>;

/** Returns the pages that now belong to a shorter PDF. */
async function carryFile({ media, from, to }: Journey, assetId: string, shown: Page[]) {
  const pages = [...new Set(shown.map(({ data }) => data.page))].sort((one, other) => one - other);
  const pdf = pages.length > 0 ? await media.read(assetId, from) : null;
  if (!pdf || pdf.pageCount === pages.length) {
    await media.copy([assetId], from, to);
    return [];
  }
  const extract = () => askEngine('extractPages', { assetId, pages });
  const { bytes } = await withFiles([assetId], async () => pdf, extract);
  const shorter = await media.put(to, { ...pdf, bytes, pageCount: pages.length });
  return shown.map(({ data, ...element }): Page => ({
    ...element,
    data: { ...data, assetId: shorter, page: pages.indexOf(data.page) + 1 },
  }));
}

/**
 * Gives another board the files that these elements show, and returns the elements to add there.
 * The other pages of a PDF stay behind, since they may be the mark scheme.
 */
export async function carryFiles(elements: readonly BoardElement[], journey: Journey) {
  const carried = new Map(elements.map((element) => [element.id, element]));
  const pages = elements.filter((element) => element.kind === 'pdfPage');
  for (const assetId of assetIdsOf(elements)) {
    const shown = pages.filter(({ data }) => data.assetId === assetId);
    for (const page of await carryFile(journey, assetId, shown)) carried.set(page.id, page);
  }
  return [...carried.values()];
}
