import { boundsOf, type BoardElement, type Box, type ElementOf } from '../board';

export type PageElement = ElementOf<'pdfPage'>;

export interface Size {
  width: number;
  height: number;
}

export const isPage = (element: BoardElement): element is PageElement => element.kind === 'pdfPage';

/** Each inserted PDF's pages in their own order. A file that was inserted twice counts twice. */
export function documentsAmong(elements: readonly BoardElement[]): PageElement[][] {
  const copiesSeen = new Map<string, number>();
  const documents = new Map<string, PageElement[]>();
  for (const element of elements.filter(isPage)) {
    const { assetId, page } = element.data;
    const copy = (copiesSeen.get(`${assetId}/${page}`) ?? 0) + 1;
    copiesSeen.set(`${assetId}/${page}`, copy);
    const pages = documents.get(`${assetId}/${copy}`) ?? [];
    pages.push(element);
    documents.set(`${assetId}/${copy}`, pages);
  }
  return [...documents.values()].map((pages) => pages.sort((a, b) => a.data.page - b.data.page));
}

/** How far apart two boxes are along each axis; negative where they overlap. */
const gapsBetween = (one: Box, other: Box) => ({
  across: Math.max(one.minX - other.maxX, other.minX - one.maxX),
  down: Math.max(one.minY - other.maxY, other.minY - one.maxY),
});

export function nearestPage(pages: readonly PageElement[], box: Box): PageElement | undefined {
  const distances = pages.map((page) => {
    const { across, down } = gapsBetween(boundsOf(page), box);
    return Math.hypot(Math.max(across, 0), Math.max(down, 0));
  });
  return pages[distances.indexOf(Math.min(...distances))];
}
