export type LibraryErrorCode =
  | 'fileAccessDenied'
  | 'fileNotSaved'
  | 'projectNotSaved'
  | 'boardInUse'
  | 'boardFileCorrupt'
  | 'boardFileTooNew'
  | 'boardFileTooLarge'
  | 'boardTooLargeForFile'
  | 'nothingToExport'
  | 'pngFailed'
  | 'templateEmpty';
