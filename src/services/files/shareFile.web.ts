import { fileNameFor } from '@/domain/library/fileName';
import { FILE_TYPES, type OutgoingFile } from './types';

const TIME_TO_START_MS = 60_000;

export async function shareFile({ title, extension, content }: OutgoingFile): Promise<void> {
  const blob = new Blob([content as BlobPart], { type: FILE_TYPES[extension].mimeType });
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileNameFor(title, extension);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), TIME_TO_START_MS);
}
