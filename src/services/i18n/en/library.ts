import type { LibraryErrorCode } from '@/domain/errors/library';

export const library = {} as const;

export const libraryErrors: Record<LibraryErrorCode, string> = {
  fileAccessDenied:
    'Chalkhour wasn’t allowed to read that file. Allow file access in your device’s settings, or copy the file onto this device, then try again.',
  fileNotSaved: 'The file couldn’t be written. Free some space on this device and try again.',
  boardFileCorrupt: "This file can't be opened",
  boardFileTooNew: 'This file was made by a newer version of Chalkhour. Update the app to open it.',
  boardFileTooLarge: 'This file is too large to open: it unpacks to more than {{megabytes}} MB.',
  boardTooLargeForFile:
    'This board is too large for one board file, which holds up to {{megabytes}} MB. Split it in two, or export a PDF.',
  nothingToExport: 'There is nothing on this board to export yet.',
};
