export type SharingErrorCode = never;
