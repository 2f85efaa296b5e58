import type { PDFDocumentProxy } from 'pdfjs-dist';
import { assertWithinPageLimit } from '@/domain/documents/asset';
import { isPdf } from '@/domain/documents/fileType';
import type { Size } from '@/domain/documents/pages';
import { AppError } from '@/domain/errors';
import { readPdf } from './pdfjs';

export interface Named {
  assetId: string;
}

const pdfs = new Map<string, PDFDocumentProxy>();
const images = new Map<string, Uint8Array>();

export function failAsDamaged(cause?: unknown): never {
  throw new AppError('pdfDamaged', {}, { cause });
}

export const pdfNamed = (assetId: string) => pdfs.get(assetId) ?? failAsDamaged();

export function imageNamed(assetId: string): Uint8Array {
  const bytes = images.get(assetId);
  if (!bytes) throw new AppError('imageDamaged');
  return bytes;
}

export async function open(file: Named & { bytes: Uint8Array; password?: string }) {
  const { assetId, bytes, password } = file;
  if (isPdf(bytes)) pdfs.set(assetId, await readPdf(bytes, password));
  else images.set(assetId, bytes);
  return {};
}

export async function close({ assetId }: Named) {
  const pdf = pdfs.get(assetId);
  pdfs.delete(assetId);
  images.delete(assetId);
  await pdf?.destroy();
  return {};
}

/** Each page's size in points, as a viewer shows it: cropped and turned. */
export async function measure({ assetId }: Named): Promise<{ sizes: Size[] }> {
  const pdf = pdfNamed(assetId);
  const pages = pdf.numPages;
  if (pages < 1) failAsDamaged();
  assertWithinPageLimit(pages);
  const measuring = Array.from({ length: pages }, async (_, index) => {
    const { width, height } = (await pdf.getPage(index + 1)).getViewport({ scale: 1 });
    return { width, height };
  });
  return { sizes: await Promise.all(measuring).catch(failAsDamaged) };
}
