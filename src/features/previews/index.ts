import type { BoardExtension } from '@/features/editor';
import { useEditedDate } from './hooks/useEditedDate';
import { useThumbnail } from './hooks/useThumbnail';

/** Keeps the open board's card in the lists up to date. It adds no controls. */
export const previewsExtension: BoardExtension = {
  useParts({ board }) {
    useEditedDate(board);
    useThumbnail(board);
    return {};
  },
};
