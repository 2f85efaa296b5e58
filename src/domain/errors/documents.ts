export type DocumentErrorCode = never;
