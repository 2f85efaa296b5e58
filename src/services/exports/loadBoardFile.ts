import { loadOnce } from '../loadOnce';

/** The board file's reader and writer bring JSZip with them, so they load on first use. */
export const loadBoardFile = loadOnce(() => import('@/domain/library/boardFile'));
