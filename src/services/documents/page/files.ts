import type { PDFDocumentProxy } from 'pdfjs-dist';
import { assertWithinPageLimit } from '@/domain/documents/asset';
import { isPdf } from '@/domain/documents/fileType';
import type { Size } from '@/domain/documents/pages';
import { AppError } from '@/domain/errors';
import { readPdf } from './pdfjs';

export interface Named {
  assetId: string;
}

/** Open PDFs, and the bytes of images. */
const files = new Map<string, PDFDocumentProxy | Uint8Array>();

export function failAsDamaged(cause?: unknown): never {
  throw new AppError('pdfDamaged', {}, { cause });
}

function fileNamed(assetId: string) {
  const file = files.get(assetId);
  // The app opened it in an earlier life of this page.
  if (!file) throw new AppError('engineStopped');
  return file;
}

export function pdfNamed(assetId: string): PDFDocumentProxy {
  const file = fileNamed(assetId);
  return file instanceof Uint8Array ? failAsDamaged() : file;
}

export function imageNamed(assetId: string): Uint8Array {
  const file = fileNamed(assetId);
  if (file instanceof Uint8Array) return file;
  throw new AppError('imageDamaged');
}

export async function open(file: Named & { bytes: Uint8Array; password?: string }) {
  const { assetId, bytes, password } = file;
  files.set(assetId, isPdf(bytes) ? await readPdf(bytes, password) : bytes);
  return {};
}

export async function close({ assetId }: Named) {
  const file = files.get(assetId);
  files.delete(assetId);
  if (!(file instanceof Uint8Array)) await file?.destroy();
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
