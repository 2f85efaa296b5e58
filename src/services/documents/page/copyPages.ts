import { ParseSpeeds, PDFDocument, PDFName, PDFObjectCopier, PDFPage } from 'pdf-lib';
import type { PDFPageLeaf } from 'pdf-lib';
import { failAsDamaged, pdfNamed, type Named } from './files';
import { objectsOf } from './pageObjects';
import { rewritten } from './pdfjs';

/** Pages look wrong without these: form fields lose their values, and hidden layers show. */
const SHARED_BY_PAGES = ['AcroForm', 'OCProperties'].map(PDFName.of);

// pdf-lib otherwise pauses with timers, which a browser slows to one a second in a hidden page.
const load = (bytes: Uint8Array) => PDFDocument.load(bytes, { parseSpeed: ParseSpeeds.Fastest });
export const save = async (document: PDFDocument) => ({
  bytes: await document.save({ objectsPerTick: Infinity }),
});

/** pdf-lib reads neither encrypted files nor all that viewers forgive; pdf.js rewrites those. */
async function editable(assetId: string): Promise<PDFDocument> {
  const pdf = pdfNamed(assetId);
  const asItIs = await load(await pdf.getData())
    .then((document) => document.getPageCount() === pdf.numPages && document)
    .catch(() => null);
  return asItIs || rewritten(pdf).then(load).catch(failAsDamaged);
}

/** A link or a shared list of images would otherwise bring the other pages along, unseen. */
function dropOtherPages(source: PDFDocument, kept: readonly PDFPage[]) {
  const others = source.getPages().filter((page) => !kept.includes(page));
  if (others.length === 0) return;
  const needed = new Set(kept.flatMap(objectsOf));
  for (const reference of others.flatMap(objectsOf)) {
    if (!needed.has(reference)) source.context.delete(reference);
  }
}

/** Adds pages of an open PDF to the end of `target`, and nothing of its other pages. */
export async function copyPages(target: PDFDocument, assetId: string, numbers: readonly number[]) {
  const source = await editable(assetId);
  const pages = numbers.map((number) => source.getPages()[number - 1] ?? failAsDamaged());
  dropOtherPages(source, pages);
  // Copying by reference, which pdf-lib's own `copyPages` does not, keeps links between pages.
  const copier = PDFObjectCopier.for(source.context, target.context);
  for (const name of SHARED_BY_PAGES) {
    const shared = source.catalog.get(name);
    if (shared && !target.catalog.has(name)) target.catalog.set(name, copier.copy(shared));
  }
  return pages.map((page) => {
    const copy = copier.copy(page.ref);
    return target.addPage(PDFPage.of(target.context.lookup(copy) as PDFPageLeaf, copy, target));
  });
}

/** A file of just these pages, which needs no password. */
export async function extractPages({ assetId, pages }: Named & { pages: readonly number[] }) {
  const extract = await PDFDocument.create({ updateMetadata: false });
  await copyPages(extract, assetId, pages);
  return save(extract);
}
