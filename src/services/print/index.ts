import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareFile } from '../files';
import type { Printer } from './printer';

/** In points. iOS takes no margins from a page's own style. */
const margins = { top: 50, right: 50, bottom: 50, left: 50 };

const wasCancelled = (error: unknown) =>
  error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';

export const printer: Printer = {
  print: (html) =>
    printAsync({ html, margins }).catch((error: unknown) => {
      if (!wasCancelled(error)) throw error;
    }),

  async saveAsPdf(html, title) {
    const file = new File((await printToFileAsync({ html, margins })).uri);
    const content = await file.bytes();
    file.delete();
    await shareFile({ title, extension: 'pdf', content });
  },
};
