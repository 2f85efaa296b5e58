import type { BoardElement } from '@/domain/board';
import { layOutLoose, layOutPages, type Section } from '@/domain/documents/sheets';
import { AppError } from '@/domain/errors';
import { askEngine, storedIn, withFiles, type DocumentSource } from './engine';

function assetIdsIn({ assetId, sheets }: Section): string[] {
  const images = sheets.flatMap(({ shapes }) => shapes.filter((shape) => shape.type === 'picture'));
  return [...(assetId ? [assetId] : []), ...images.map((image) => image.assetId)];
}

async function compose(source: DocumentSource, sections: Section[]): Promise<Uint8Array> {
  if (sections.every(({ sheets }) => sheets.length === 0)) throw new AppError('nothingForPdf');
  const write = async () => (await askEngine('compose', { sections })).bytes;
  return withFiles(sections.flatMap(assetIdsIn), storedIn(source), write);
}

/** The PDF pages among the elements (bottom first), with what is on them and in their margins. */
export const annotatedPdf = (source: DocumentSource, elements: readonly BoardElement[]) =>
  compose(source, layOutPages(elements).sections);

/** The same, followed by all other work on plain pages. */
export function elementsAsPdf(source: DocumentSource, elements: readonly BoardElement[]) {
  const { sections, loose } = layOutPages(elements);
  return compose(source, [...sections, layOutLoose(loose)]);
}
