import { createStore } from 'zustand/vanilla';
import type { BoardElement, ElementOf } from '@/domain/board';
import { assetIdsOf } from '@/domain/library/assetIds';
import type { MediaPlace, MediaStore, Transfer } from '../media';
import { stopIfCancelled } from '../media/stopIfCancelled';
import { askEngine, withFiles } from './engine';

interface Journey {
  media: MediaStore;
  from: MediaPlace;
  to: MediaPlace;
}

interface Paste {
  to: MediaPlace;
  /** From 0 to 1. */
  progress: number;
  cancel(): void;
}

type Page = ElementOf<'pdfPage'>;

/** The pastes whose files are on their way. */
export const pastes = createStore<readonly Paste[]>(() => []);

const changePastes = (edit: (all: readonly Paste[]) => Paste[]) => pastes.setState(edit, true);

function announcePaste(to: MediaPlace) {
  const attempt = new AbortController();
  const end = () => changePastes((all) => all.filter((one) => one.cancel !== cancel));
  const report = (progress: number) =>
    changePastes((all) => all.map((one) => (one.cancel === cancel ? { ...one, progress } : one)));
  function cancel() {
    attempt.abort();
    end();
  }
  changePastes((all) => [...all, { to, progress: 0, cancel }]);
  return { signal: attempt.signal, report, end };
}

/** Returns the pages that now belong to a shorter PDF. */
async function carryFile(journey: Journey, assetId: string, shown: Page[], transfer: Transfer) {
  const { media, from, to } = journey;
  const pages = [...new Set(shown.map(({ data }) => data.page))].sort((one, other) => one - other);
  const pdf = pages.length > 0 ? await media.read(assetId, from) : null;
  stopIfCancelled(transfer.signal);
  if (!pdf || pdf.pageCount === pages.length) {
    await media.copy([assetId], from, to, transfer);
    return [];
  }
  const extract = () => askEngine('extractPages', { assetId, pages });
  const { bytes } = await withFiles([assetId], async () => pdf, extract);
  const shorter = await media.put(to, { ...pdf, bytes, pageCount: pages.length }, transfer);
  return shown.map(({ data, ...element }): Page => ({
    ...element,
    data: { ...data, assetId: shorter, page: pages.indexOf(data.page) + 1 },
  }));
}

/**
 * Gives another board the files that these elements show, and returns the elements to add there:
 * none if it was cancelled. The other pages of a PDF stay behind, since they may be the mark scheme.
 */
export async function carryFiles(elements: readonly BoardElement[], journey: Journey) {
  const assetIds = assetIdsOf(elements);
  if (assetIds.length === 0) return elements;
  const carried = new Map(elements.map((element) => [element.id, element]));
  const pages = elements.filter((element) => element.kind === 'pdfPage');
  const { signal, report, end } = announcePaste(journey.to);
  try {
    for (const [index, assetId] of assetIds.entries()) {
      const shown = pages.filter(({ data }) => data.assetId === assetId);
      const onProgress = (fraction: number) => report((index + fraction) / assetIds.length);
      const moved = await carryFile(journey, assetId, shown, { signal, onProgress });
      for (const page of moved) carried.set(page.id, page);
    }
  } catch (error) {
    if (!signal.aborted) throw error;
  } finally {
    end();
  }
  return signal.aborted ? [] : [...carried.values()];
}
