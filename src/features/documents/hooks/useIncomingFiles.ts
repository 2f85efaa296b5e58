import type { PickedFile } from '@/services/files';

/** Only a browser has files pasted or dropped on it. */
export const useIncomingFiles = (_take: ((files: PickedFile[]) => void) | null) => ({
  dragging: false,
});
