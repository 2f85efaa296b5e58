import {
  getDocument,
  PDFWorker,
  VerbosityLevel,
  type PDFDocumentProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import { AppError } from '@/domain/errors';
import { embeddedFile, startEmbeddedWorker } from '../../engine/page/embedded';

class EmbeddedFiles {
  fetch = async ({ filename }: { filename: string }) => embeddedFile(filename);
}

class EmbeddedCharacterMaps {
  fetch = async ({ name }: { name: string }) => ({
    cMapData: embeddedFile(`${name}.bcmap`),
    isCompressed: true,
  });
}

const verbosity = VerbosityLevel.ERRORS;
const worker = PDFWorker.create({ port: startEmbeddedWorker(), verbosity });

/** Takes `data` over: its buffer is empty afterwards. */
export async function readPdf(data: Uint8Array, password?: string): Promise<PDFDocumentProxy> {
  const loading = getDocument({
    data,
    password,
    worker,
    verbosity,
    isEvalSupported: false,
    isImageDecoderSupported: true,
    CMapReaderFactory: EmbeddedCharacterMaps,
    StandardFontDataFactory: EmbeddedFiles,
    WasmFactory: EmbeddedFiles,
  });
  try {
    return await loading.promise;
  } catch (cause) {
    await loading.destroy();
    if ((cause as Error).name !== 'PasswordException') throw new AppError('pdfDamaged');
    throw new AppError(password ? 'pdfPasswordWrong' : 'pdfPasswordNeeded');
  }
}

/** The same pages in a well-formed file without encryption. */
export function rewritten(pdf: PDFDocumentProxy): Promise<Uint8Array> {
  // pdf.js keeps the encryption of a single source and drops it from a merger, so the whole
  // document (which it calls null) is merged with none of its own pages.
  const document = null as never;
  return pdf.extractPages([{ document }, { document, excludePages: [[0, pdf.numPages]] }]);
}
