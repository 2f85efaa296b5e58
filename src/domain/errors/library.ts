export type LibraryErrorCode =
  | 'fileAccessDenied'
  | 'fileNotSaved'
  | 'boardFileCorrupt'
  | 'boardFileTooNew'
  | 'boardFileTooLarge'
  | 'boardTooLargeForFile'
  | 'nothingToExport';
