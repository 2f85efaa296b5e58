import type { BoardExtension, BoardParts, ExtensionProps } from '@/features/editor';
import { useEditedDate } from './hooks/useEditedDate';
import { useThumbnail } from './hooks/useThumbnail';

function useParts({ board }: ExtensionProps): BoardParts {
  // Both listen from a layout effect, as the pen does, or they would miss the very first mark.
  useEditedDate(board);
  useThumbnail(board);
  return {};
}

/** Keeps the open board's card in the lists up to date. It adds no controls. */
export const previewsExtension: BoardExtension = { useParts };
