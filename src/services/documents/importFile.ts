import { assertWithinSizeLimit, type AssetKind } from '@/domain/documents/asset';
import { isPdf } from '@/domain/documents/fileType';
import type { Size } from '@/domain/documents/pages';
import { AppError, hasCode } from '@/domain/errors';
import type { PickedFile } from '../files';
import type { MediaFile } from '../media';
import { assetIdOf } from '../media/assetIdOf';
import { askEngine, withFiles } from './engine';
import { previewOf, type PagePreview } from './pictures';

/** A file as it is to be stored, with each page's size in points, or the image's in pixels. */
export interface Insertable {
  file: MediaFile;
  sizes: Size[];
}

/** What only the person can answer. */
export interface ImportQuestions {
  /** Resolves with what `attempt` gave for the password that worked. */
  password<Opened>(attempt: (password: string) => Promise<Opened>): Promise<Opened>;
  /** Resolves with page numbers in ascending order. */
  pages(pdf: PdfToChooseFrom): Promise<number[]>;
}

export interface PdfToChooseFrom {
  sizes: Size[];
  preview: PagePreview;
}

function claimedKind({ name, mimeType }: PickedFile): AssetKind | null {
  if (mimeType.startsWith('image/')) return 'image';
  return mimeType === 'application/pdf' || /\.pdf$/i.test(name) ? 'pdf' : null;
}

/** React keeps a dialog's props after it closes, so they reach the bytes only through this. */
interface Lent {
  bytes: Uint8Array;
}

async function openPdf(assetId: string, lent: Lent, password?: string) {
  const load = async () => ({ bytes: lent.bytes, password });
  const using = <Result>(work: () => Promise<Result>) => withFiles([assetId], load, work);
  const { sizes } = await using(() => askEngine('measure', { assetId }));
  return {
    sizes,
    preview: previewOf(load, assetId),
    /** The other pages may be the mark scheme, and nobody else is to be asked for the password. */
    async only(pages: number[]) {
      if (pages.length === sizes.length && !password) return lent.bytes;
      return (await using(() => askEngine('extractPages', { assetId, pages }))).bytes;
    },
  };
}

async function preparePdf(lent: Lent, ask: ImportQuestions): Promise<Insertable> {
  const assetId = await assetIdOf(lent.bytes);
  const pdf = await openPdf(assetId, lent).catch((error: unknown) => {
    if (!hasCode(error, 'pdfPasswordNeeded')) throw error;
    // Under a name of its own, so that the unlocked file serves nobody without the password.
    return ask.password((password) => openPdf(`${assetId}/${password}`, lent, password));
  });
  const pages = pdf.sizes.length > 1 ? await ask.pages(pdf) : [1];
  return {
    file: { bytes: await pdf.only(pages), mimeType: 'application/pdf', pageCount: pages.length },
    sizes: pdf.sizes.filter((_, index) => pages.includes(index + 1)),
  };
}

async function prepareImage(bytes: Uint8Array): Promise<Insertable> {
  assertWithinSizeLimit('image', bytes.length);
  const { size, ...file } = await askEngine('cleanImage', { bytes });
  return { file: { ...file, pageCount: null }, sizes: [size] };
}

/** Goes by what a file holds, whatever it is called. One that is too large is refused unread. */
export async function prepareFile(picked: PickedFile, ask: ImportQuestions): Promise<Insertable> {
  const claimed = claimedKind(picked);
  assertWithinSizeLimit(claimed ?? 'pdf', picked.size);
  const bytes = await picked.bytes();
  if (isPdf(bytes)) {
    const lent = { bytes };
    return preparePdf(lent, ask).finally(() => (lent.bytes = new Uint8Array()));
  }
  return prepareImage(bytes).catch((error: unknown) => {
    const mislabelled = claimed !== 'image' && hasCode(error, 'imageDamaged', 'imageTooLarge');
    throw mislabelled ? new AppError('notPdfOrImage') : error;
  });
}

/** Starts the engine while the person is still choosing a file. */
export const warmUpEngine = () => void askEngine('close', { assetId: '' }).catch(() => undefined);
