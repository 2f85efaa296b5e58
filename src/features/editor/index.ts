export type BoardExtension = object;
