import type { PageElement } from '@/domain/documents/pages';
import { askEngine, storedIn, withFiles, type DocumentSource, type Load } from './engine';
import type { PictureRequest } from './page/render';

/** Characters of `data:` addresses, so that a page scrolled back to is not drawn again. */
const REMEMBERED_LENGTH = 8_000_000;
const PREVIEW_WIDTH = 256;

/** Oldest first. */
const remembered = new Map<string, string>();

const keyOf = ({ assetId, page, width, part }: PictureRequest) =>
  JSON.stringify([assetId, page, width, part]);

function remember(request: PictureRequest, url: string) {
  remembered.set(keyOf(request), url);
  let length = 0;
  for (const [key, kept] of [...remembered].reverse()) {
    length += kept.length;
    if (length > REMEMBERED_LENGTH) remembered.delete(key);
  }
}

/** Asked as each turn is given: the lowest goes first, and null means no longer wanted. */
type Rank = () => number | null;

const waiting = new Map<(wanted: boolean) => void, Rank>();
let drawing = false;

/** The engine draws one picture at a time, so pages that were scrolled past are never drawn. */
function giveNextTurn() {
  if (drawing) return;
  const ranked = [...waiting].map(([start, rank]) => ({ start, rank: rank() }));
  ranked.sort((one, other) => (one.rank ?? -Infinity) - (other.rank ?? -Infinity));
  for (const { start, rank } of ranked) {
    waiting.delete(start);
    drawing = rank !== null;
    start(drawing);
    if (drawing) return;
  }
}

async function drawInTurn(request: PictureRequest, rank: Rank): Promise<string | null> {
  const wanted = await new Promise<boolean>((start) => {
    waiting.set(start, rank);
    // After the others that were waiting for the same file have joined the queue.
    setTimeout(giveNextTurn);
  });
  if (!wanted) return null;
  try {
    const { url } = await askEngine('render', request);
    remember(request, url);
    return url;
  } finally {
    drawing = false;
    giveNextTurn();
  }
}

async function queuedPicture(load: Load, request: PictureRequest, rank: Rank) {
  const draw = () => drawInTurn(request, rank);
  return remembered.get(keyOf(request)) ?? withFiles([request.assetId], load, draw);
}

/** A page, or a part of one, for the screen. Null if it was no longer wanted when its turn came. */
export const screenPicture = (source: DocumentSource, request: PictureRequest, rank: Rank) =>
  queuedPicture(storedIn(source), request, rank);

/** A small picture of a document's page, by its position from 1. */
export type PagePreview = (position: number, isWanted: () => boolean) => Promise<string | null>;

export const previewOf =
  (load: Load, assetId: string): PagePreview =>
  (page, isWanted) =>
    queuedPicture(load, { assetId, page, width: PREVIEW_WIDTH }, () => (isWanted() ? 0 : null));

export const storedPreview =
  (source: DocumentSource, pages: readonly PageElement[]): PagePreview =>
  async (position, isWanted) => {
    const data = pages[position - 1]?.data;
    return data ? previewOf(storedIn(source), data.assetId)(data.page, isWanted) : null;
  };

/** A page or an image as a `data:` address, at most 4096 pixels a side. */
export function embeddedPicture(
  source: DocumentSource,
  { assetId, page }: Pick<PictureRequest, 'assetId' | 'page'>,
  width: number,
): Promise<string> {
  const draw = async () => (await askEngine('render', { assetId, page, width })).url;
  return withFiles([assetId], storedIn(source), draw);
}
