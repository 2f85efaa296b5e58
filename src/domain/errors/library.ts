export type LibraryErrorCode = never;
